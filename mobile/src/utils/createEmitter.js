/** A single-event emitter. `subscribe` returns its unsubscribe function. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (payload) => Array.from(listeners).forEach((listener) => listener(payload)),
  };
};
