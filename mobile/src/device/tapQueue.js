/** Delivers the payloads of notification taps, and buffers them while there is no listener. */
export const createTapQueue = () => {
  const listeners = new Set();
  const pendingPayloads = [];

  const flushPayloads = () => {
    while (listeners.size > 0 && pendingPayloads.length > 0) {
      const payload = pendingPayloads.shift();
      Array.from(listeners).forEach((listener) => listener(payload));
    }
  };

  return {
    emit: (payload) => {
      pendingPayloads.push(payload);
      flushPayloads();
    },
    subscribe: (listener) => {
      listeners.add(listener);
      flushPayloads();
      return () => {
        listeners.delete(listener);
      };
    },
    clear: () => {
      pendingPayloads.length = 0;
    },
  };
};
