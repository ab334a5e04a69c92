import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS } from '@takkyu/core/common/dates.js';
import sql from 'sql-template-tag';
import { requestResetCode } from '../../../../test/support/mail.js';
import { startTestServer } from '../../../../test/support/server.js';
import { PASSWORD } from '../../../../test/support/users.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { deleteExpiredSessions } from '../../platform/sessions.js';

const server = await startTestServer();
after(server.stop);

const listSessions = ({ id }) =>
  server.context.db.queryRows(sql`SELECT token_hash AS hash FROM sessions WHERE user_id = ${id}`);

const connectTwoSessions = async () => {
  const user = await server.signUp();
  const otherSocket = await server.connect(await server.signIn(user));
  return { user, ownSocket: await server.connect(user), otherSocket };
};

test('a token is stored as its SHA-256 hash', async () => {
  const user = await server.signUp();
  const hash = createHash('sha256').update(user.token).digest();
  assert.deepEqual(await listSessions(user), [{ hash }]);
});

test('each use extends a session', async () => {
  const user = await server.signUp();
  server.clock.advance(179 * DAY_MS);
  await user.get('/me');
  server.clock.advance(179 * DAY_MS);
  assert.equal((await user.get('/me')).id, user.id);
});

test('a session expires 180 days after its last use', async () => {
  const user = await server.signUp();
  server.clock.advance(180 * DAY_MS + 1);
  await assert.rejects(user.get('/me'), { status: 401, code: 'signedOut' });
});

test('the cleanup job deletes only expired sessions', async () => {
  const user = await server.signUp();
  server.clock.advance(181 * DAY_MS);
  const validSession = await server.signIn(user);
  await deleteExpiredSessions(server.context);
  assert.equal((await listSessions(user)).length, 1);
  assert.equal((await validSession.get('/me')).id, user.id);
});

test('a socket needs a valid token', async () => {
  for (const token of [undefined, 'unknown', { length: 1 }]) {
    await assert.rejects(server.connect({ token }), ({ data }) => data.code === 'signedOut');
  }
});

test("sign-out disconnects only that session's socket", async () => {
  const { user, ownSocket, otherSocket } = await connectTwoSessions();
  await user.post('/auth/sign-out');
  await waitUntil(() => ownSocket.disconnected);
  assert.equal(otherSocket.connected, true);
});

test("a password change disconnects only the other sessions' sockets", async () => {
  const { user, ownSocket, otherSocket } = await connectTwoSessions();
  await user.post('/auth/password', { currentPassword: PASSWORD, password: 'backhand-flick' });
  await waitUntil(() => otherSocket.disconnected);
  assert.equal(ownSocket.connected, true);
});

test('a password reset disconnects every socket', async () => {
  const { user, ownSocket, otherSocket } = await connectTwoSessions();
  const code = await requestResetCode(server, user.email);
  await server.anonymous.post('/auth/reset', { email: user.email, code, password: PASSWORD });
  await assert.doesNotReject(waitUntil(() => ownSocket.disconnected && otherSocket.disconnected));
});
