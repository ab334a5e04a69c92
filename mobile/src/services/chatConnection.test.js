/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';

// Real sockets need real I/O scheduling, while the tests advance the timeouts themselves.
jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });

// Socket.IO captures process.nextTick when it loads, so an import would keep the fake one.
const { Server } = require('socket.io');
const { createChatConnection } = require('./chatConnection');

const TOKEN = 'session-token';

let io;
let chat;
let handshakeErrorCode;

beforeEach(async () => {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  handshakeErrorCode = null;
  io = new Server(httpServer, { path: '/api/socket.io', serveClient: false });
  io.use((_socket, next) =>
    next(
      handshakeErrorCode &&
        Object.assign(new Error('Refused'), { data: { code: handshakeErrorCode } }),
    ),
  );
  chat = createChatConnection({
    serverUrl: `http://127.0.0.1:${httpServer.address().port}/api`,
    tokenStore: { getToken: () => TOKEN },
  });
});

afterEach(async () => {
  chat.disconnect();
  await io.close();
});

const waitForEvent = (event) => new Promise((resolve) => chat.subscribe(event, resolve));

/** Resolves to the server's end of the connection. */
const connectChat = async () => {
  chat.connect();
  await waitForEvent('connect');
  return Array.from(io.sockets.sockets.values()).at(-1);
};

test('the handshake carries the session token', async () => {
  expect((await connectChat()).handshake.auth).toEqual({ token: TOKEN });
});

test('emitWithAck resolves to the acknowledgement', async () => {
  (await connectChat()).on('send', (text, acknowledge) => acknowledge({ text }));
  await expect(chat.emitWithAck('send', 'Hello')).resolves.toEqual({ text: 'Hello' });
});

test('an error acknowledgement rejects with its code', async () => {
  (await connectChat()).on('send', (_text, acknowledge) =>
    acknowledge({ error: { code: 'notFound' } }),
  );
  await expect(chat.emitWithAck('send', 'Hello')).rejects.toMatchObject({ code: 'notFound' });
});

test('an emit while disconnected rejects as offline', async () => {
  await expect(chat.emitWithAck('send', 'Hello')).rejects.toMatchObject({ code: 'offline' });
});

test('a connection lost before the acknowledgement rejects as offline', async () => {
  const socket = await connectChat();
  socket.on('send', () => socket.conn.close());
  await expect(chat.emitWithAck('send', 'Hello')).rejects.toMatchObject({ code: 'offline' });
});

test('ten seconds without an acknowledgement rejects as a timeout', async () => {
  await connectChat();
  const acknowledgement = chat.emitWithAck('send', 'Hello');
  jest.advanceTimersByTime(10_000);
  await expect(acknowledgement).rejects.toMatchObject({ code: 'timeout' });
});

test('an acknowledgement timeout replaces the connection', async () => {
  const firstSocket = await connectChat();
  const handleDisconnect = jest.fn();
  chat.subscribe('disconnect', handleDisconnect);
  const acknowledgement = chat.emitWithAck('send', 'Hello');
  jest.advanceTimersByTime(10_000);
  await Promise.allSettled([acknowledgement]);
  expect(handleDisconnect).toHaveBeenCalledTimes(1);

  const [secondSocket] = await once(io, 'connection');
  expect(secondSocket.conn).not.toBe(firstSocket.conn);
});

test('a disconnect by the server is followed by a new connection', async () => {
  (await connectChat()).disconnect(true);
  await waitForEvent('connect');
  expect(io.sockets.sockets.size).toBe(1);
});

test('a disconnect for an ended session reports the expiry', async () => {
  const socket = await connectChat();
  handshakeErrorCode = 'signedOut';
  socket.disconnect(true);
  await expect(new Promise(chat.onSessionExpired)).resolves.toBeUndefined();
});

test('a handshake refused for another reason is retried', async () => {
  handshakeErrorCode = 'unavailable';
  chat.connect();
  await waitForEvent('connect_error');
  handshakeErrorCode = null;
  jest.advanceTimersByTime(5000);
  await waitForEvent('connect');
  expect(io.sockets.sockets.size).toBe(1);
});
