import { EventEmitter } from 'node:events';

/** An in-process chat connection that forwards the events of `fakeApi` for `getUserId()`. */
export const createFakeChat = ({ fakeApi, network, getUserId }) => {
  const events = new EventEmitter();
  let isConnected = false;

  const subscribe = (event, listener) => {
    events.on(event, listener);
    return () => {
      events.off(event, listener);
    };
  };

  fakeApi.subscribe(({ userId, event, payload }) => {
    if (isConnected && userId === getUserId()) events.emit(event, payload);
  });

  return {
    subscribe,
    onSessionExpired: (listener) => subscribe('sessionExpired', listener),
    connect: () => {
      if (isConnected || !network.isOnline()) return;
      isConnected = true;
      events.emit('connect');
    },
    disconnect: () => {
      isConnected = false;
    },
  };
};
