import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { flushChanges, startTestServer, waitForChange } from '../../../test/support/server.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const REQUESTS_PER_MINUTE = 10;
const server = await startTestServer({ settings: { REQUESTS_PER_MINUTE } });
after(server.stop);

/** Connects `user`, running `interrupt` after the handshake has read their session and teams. */
const connectWithInterruption = async (testContext, user, interrupt) => {
  const { db } = server.context;
  const observer = await server.signUp();
  const observerSocket = await server.connect(observer);
  const { queryRows } = db;
  const queryMock = testContext.mock.method(db, 'queryRows', async (statement) => {
    const rows = await queryRows(statement);
    if (statement.values.includes(user.id)) {
      queryMock.mock.restore();
      await interrupt();
      await flushChanges(server, observerSocket, observer);
    }
    return rows;
  });
  return server.connect(user);
};

test('a sign-out during the handshake disconnects the socket', async (testContext) => {
  const user = await server.signUp();
  const socket = await connectWithInterruption(testContext, user, () =>
    user.post('/auth/sign-out'),
  );
  await assert.doesNotReject(waitUntil(() => socket.disconnected));
});

test('a removal during the handshake stops the team changes', async (testContext) => {
  const { team, admin, member } = await server.createClub();
  const socket = await connectWithInterruption(testContext, member, () =>
    admin.delete(`/teams/${team.id}/members/${member.id}`),
  );
  const adminSocket = await server.connect(admin);
  await flushChanges(server, adminSocket, admin);
  server.context.live.notifyTeam(team.id, 'schedule', team.id);
  await waitForChange(adminSocket, 'schedule', team.id);
  await flushChanges(server, socket, member);
  assert.deepEqual(
    socket.receivedEvents.filter(([, { area }]) => area === 'schedule'),
    [],
  );
});

test('socket events count against the request limit', async () => {
  const user = await server.signUp();
  const socket = await server.connect(user);
  const acknowledgements = await Promise.all(
    Array.from({ length: REQUESTS_PER_MINUTE + 1 }, () => socket.emitWithAck('message:send', {})),
  );
  assert.equal(acknowledgements.at(-1).error.code, 'tooManyRequests');
});
