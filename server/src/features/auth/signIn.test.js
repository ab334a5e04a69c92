import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@takkyu/core/common/dates.js';
import sql from 'sql-template-tag';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { PASSWORD } from '../../../../test/support/users.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const signUp = (email, password = PASSWORD) =>
  server.anonymous.post('/auth/sign-up', { email, password });

test('an address is the same whatever its case, width and surrounding spaces', async () => {
  const { user } = await signUp('　Ａｏｉ＠Example.COM ');
  assert.equal(user.email, 'aoi@example.com');
  assert.equal((await server.signIn({ email: 'AOI@example.com', password: PASSWORD })).id, user.id);
  await assert.rejects(signUp('aoi@example.com'), { status: 409, code: 'emailTaken' });
});

test('a password has 10 to 128 characters, and an emoji is one', async () => {
  await assert.rejects(signUp('short@example.com', '🏓'.repeat(9)), {
    fields: { password: { code: 'tooShort', min: 10 } },
  });
  await assert.rejects(signUp('long@example.com', 'x'.repeat(129)), {
    fields: { password: { code: 'tooLong', max: 128 } },
  });
  assert.ok((await signUp('emoji@example.com', '🏓'.repeat(128))).token);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.signUp();
  const expectedError = { status: 401, code: 'wrongCredentials' };
  await assert.rejects(server.signIn({ email, password: 'not-the-password' }), expectedError);
  await assert.rejects(
    server.signIn({ email: 'nobody@example.com', password: PASSWORD }),
    expectedError,
  );
});

test('neither the password nor the token is stored readable', async () => {
  const person = await server.signUp();
  const stored = await server.context.db.queryRow(sql`
    SELECT password_hash AS password, token_hash AS token
    FROM accounts JOIN sessions USING (user_id) WHERE user_id = ${person.id}`);
  assert.match(stored.password, /^\$argon2id\$/);
  assert.notEqual(stored.token.toString('base64url'), person.token);
  assert.notEqual(stored.token.toString(), person.token);
});

test('only ten wrong passwords are tried, even when they come at once', async () => {
  const person = await server.signUp();
  const guess = () =>
    server.signIn({ ...person, password: 'a-wrong-guess' }).catch((e) => e.status);
  const statuses = await Promise.all(Array.from({ length: 14 }, guess));
  assert.deepEqual(statuses.toSorted(), [...Array(10).fill(401), ...Array(4).fill(429)]);
  await assert.rejects(server.signIn(person), { code: 'tooManyPasswords' });
});

test('right passwords do not count towards that limit', async () => {
  const person = await server.signUp();
  for (let time = 0; time < 12; time += 1) assert.ok((await server.signIn(person)).token);
});

test('a session lasts 180 days from its last use', async () => {
  const person = await server.signUp();
  for (const idleDays of [179, 179]) {
    server.clock.advance(idleDays * DAY_MS);
    assert.equal((await person.get('/me')).id, person.id);
  }
  server.clock.advance(181 * DAY_MS);
  await assert.rejects(person.get('/me'), { status: 401, code: 'signedOut' });
});

test('signing out ends that session and its socket, and no other', async () => {
  const phone = await server.signUp();
  const tablet = await server.signIn(phone);
  const [phoneSocket, tabletSocket] = await Promise.all([phone, tablet].map(server.connect));

  await phone.post('/auth/sign-out');

  await waitUntil(() => phoneSocket.disconnected);
  await assert.rejects(phone.get('/me'), { code: 'signedOut' });
  await assert.rejects(server.connect(phone), ({ data }) => data.code === 'signedOut');
  assert.equal(tabletSocket.connected, true);
  assert.equal((await tablet.get('/me')).id, phone.id);
});
