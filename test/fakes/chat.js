import { EventEmitter } from 'node:events';
import { ApiError } from '@takkyu/core/common/ApiError.js';
import { commonErrors } from '@takkyu/core/common/errors.js';

const ACK_TIMEOUT_MS = 10_000;

/**
 * An in-process chat connection to `fakeApi` for `getUserId()`. After `setReceiving(false)`, events
 * still reach the server, but its acknowledgements and broadcasts are lost.
 */
export const createFakeChat = ({ fakeApi, network, getUserId }) => {
  const events = new EventEmitter();
  let isConnected = false;
  let isReceiving = true;

  const subscribe = (event, listener) => {
    events.on(event, listener);
    return () => {
      events.off(event, listener);
    };
  };

  fakeApi.subscribe(({ userId, event, payload }) => {
    if (isConnected && isReceiving && userId === getUserId()) events.emit(event, payload);
  });

  return {
    subscribe,
    onSessionExpired: (listener) => subscribe('sessionExpired', listener),
    connect: () => {
      if (isConnected || !network.isOnline()) return;
      isConnected = true;
      events.emit('connect');
    },
    emitWithAck: async (event, payload) => {
      if (!isConnected) throw commonErrors.offline();
      const acknowledgement = fakeApi.handleSocketEvent(getUserId(), event, payload);
      if (!isReceiving) {
        await new Promise((resolve) => setTimeout(resolve, ACK_TIMEOUT_MS));
        throw commonErrors.timeout();
      }
      if (acknowledgement.error) throw new ApiError(acknowledgement.error);
      return acknowledgement;
    },
    setReceiving: (value) => {
      isReceiving = value;
    },
    disconnect: () => {
      isConnected = false;
    },
  };
};
