import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createFakeApi } from '../fakes/api/index.js';
import { createTestClock } from '../support/clock.js';
import { takeMail } from '../support/mail.js';
import { flushChanges, startTestServer } from '../support/server.js';
import { createUserFactory } from '../support/users.js';

/** Gives the fake the same test interface as `startTestServer`. */
const createFakeBackend = () => {
  const clock = createTestClock();
  const { adapter, connect, inbox } = createFakeApi({ clock });
  return {
    ...createUserFactory({ adapter }),
    clock,
    connect,
    takeMail: (address) => takeMail(inbox, address),
  };
};

const server = await startTestServer();
const startTime = server.clock.now().toISOString();
after(server.stop);

/** Resets the clock. Its sockets omit changes still batched from a test's setup, as the fake's do. */
const createServerBackend = () => {
  server.clock.set(startTime);
  const connect = async (user) => {
    const socket = await server.connect(user);
    await flushChanges(server, socket, user);
    socket.receivedEvents = [];
    return socket;
  };
  return { ...server, connect };
};

/** Registers `run(backend)` twice: against the fake and against the real server. */
export const testContract = (title, run) => {
  test(`fake: ${title}`, () => run(createFakeBackend()));
  test(`server: ${title}`, () => run(createServerBackend()));
};

const maskIds = (value) =>
  JSON.parse(JSON.stringify(value).replace(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, '<id>'));

/** Asserts that `getResponse(backend)` resolves to equal values on both backends, ids aside. */
export const testParity = (title, getResponse) => {
  test(`fake equals server: ${title}`, async () => {
    const expected = maskIds(await getResponse(createServerBackend()));
    assert.deepEqual(maskIds(await getResponse(createFakeBackend())), expected);
  });
};
