import { io } from 'socket.io-client';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30_000;

/** Resolves to a connected socket, whose `receivedEvents` lists each `[event, payload]`. */
export const connectSocket = (url, token) =>
  new Promise((resolve, reject) => {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
    });
    socket.receivedEvents = [];
    socket.onAny((event, payload) => socket.receivedEvents.push([event, payload]));
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
