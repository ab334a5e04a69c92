import { ApiError } from '@takkyu/core/common/ApiError.js';
import { commonErrors } from '@takkyu/core/common/errors.js';
import { io } from 'socket.io-client';
import { createEmitter } from '../utils/createEmitter';

const ACK_TIMEOUT_MS = 10_000;
const HANDSHAKE_RETRY_MS = 5000;

/** The app's single Socket.IO connection, which carries messages and change events. */
export const createChatConnection = ({ serverUrl, tokenStore }) => {
  const sessionExpiry = createEmitter();
  // Socket.IO would interpret a path in the URL as a namespace.
  const [, origin, basePath] = /^(\w+:\/\/[^/]+)(.*)$/.exec(serverUrl);
  const socket = io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    autoConnect: false,
    auth: (sendAuth) => sendAuth({ token: tokenStore.getToken() }),
  });
  let retryTimer;

  const disconnect = () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };

  // Disconnecting also cancels Socket.IO's reconnection backoff.
  const reconnect = () => {
    disconnect();
    socket.connect();
  };

  const connect = () => {
    if (!socket.connected) reconnect();
  };

  // Socket.IO does not reconnect after the server closes the socket or rejects the handshake.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') retryTimer = setTimeout(connect);
  });
  socket.on('connect_error', (error) => {
    if (error.data?.code === 'signedOut') sessionExpiry.emit();
    else if (!socket.active) retryTimer = setTimeout(connect, HANDSHAKE_RETRY_MS);
  });

  return {
    connect,
    disconnect,
    onSessionExpired: sessionExpiry.subscribe,
    subscribe: (event, listener) => {
      socket.on(event, listener);
      return () => {
        socket.off(event, listener);
      };
    },
    /** Resolves to the acknowledgement, or rejects with an ApiError. */
    emitWithAck: async (event, payload) => {
      // Socket.IO would buffer the event and send it after the caller has given up.
      if (!socket.connected) throw commonErrors.offline();
      const acknowledgement = await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(event, payload)
        .catch(() => {
          if (!socket.connected) throw commonErrors.offline();
          // After a change of network, a dead socket reports "connected" until its ping timeout.
          reconnect();
          throw commonErrors.timeout();
        });
      if (acknowledgement.error) throw new ApiError(acknowledgement.error);
      return acknowledgement;
    },
  };
};
