import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { waitForBlockedStatement } from '../../../../test/support/locks.js';
import { requestResetCode } from '../../../../test/support/mail.js';
import { startTestServer } from '../../../../test/support/server.js';
import { PASSWORD } from '../../../../test/support/users.js';
import { updatePassword } from './queries.js';
import { hashSecret } from './secrets.js';

const server = await startTestServer();
after(server.stop);

/** Resolves to the sorted response statuses. */
const postConcurrently = async (path, body, requestCount) => {
  const requests = Array.from({ length: requestCount }, () =>
    server.anonymous.http.post(path, body),
  );
  return (await Promise.all(requests)).map(({ status }) => status).toSorted();
};

const postWrongPasswords = ({ email }, requestCount) =>
  postConcurrently('/auth/sign-in', { email, password: 'not-the-password' }, requestCount);

test('passwords and mailed codes are stored as Argon2id hashes', async () => {
  const user = await server.signUp();
  await requestResetCode(server, user.email);
  const stored = await server.context.db.queryRow(sql`
    SELECT password_hash AS "passwordHash", code_hash AS "codeHash"
    FROM accounts JOIN mailed_codes USING (user_id) WHERE user_id = ${user.id}`);
  assert.match(stored.passwordHash, /^\$argon2id\$/);
  assert.match(stored.codeHash, /^\$argon2id\$/);
});

test('only 10 concurrent wrong passwords are checked', async () => {
  const statuses = await postWrongPasswords(await server.signUp(), 14);
  assert.deepEqual(statuses, [...Array(10).fill(401), ...Array(4).fill(429)]);
});

test('the correct password is rejected after 10 wrong ones', async () => {
  const user = await server.signUp();
  await postWrongPasswords(user, 10);
  await assert.rejects(server.signIn(user), { status: 429, code: 'tooManyPasswords' });
});

test('correct passwords do not count towards the limit', async () => {
  const user = await server.signUp();
  for (let attempt = 0; attempt < 12; attempt += 1) {
    assert.equal((await server.signIn(user)).id, user.id);
  }
});

test('a reset clears the wrong password count', async () => {
  const user = await server.signUp();
  await postWrongPasswords(user, 10);
  const code = await requestResetCode(server, user.email);
  await server.anonymous.post('/auth/reset', { email: user.email, code, password: PASSWORD });
  assert.equal((await server.signIn(user)).id, user.id);
});

test('only one of several concurrent resets redeems a code', async () => {
  const { email } = await server.signUp();
  const body = { email, code: await requestResetCode(server, email), password: PASSWORD };
  assert.deepEqual(await postConcurrently('/auth/reset', body, 3), [204, 400, 400]);
});

test('at most 5 codes an hour can be requested for one email', async () => {
  const statuses = await postConcurrently('/auth/reset-code', { email: 'nobody@example.com' }, 6);
  assert.deepEqual(statuses, [...Array(5).fill(204), 429]);
});

test("the reset mail is in the account's language", async () => {
  const { email } = await server.signUp('森 葵', { language: 'ja' });
  await server.anonymous.post('/auth/reset-code', { email });
  assert.equal((await server.takeMail(email)).subject, '【卓球日和】パスワード再設定の確認コード');
});

test('a password reset revokes the calendar feed', async () => {
  const user = await server.signUp();
  const { pathname } = new URL((await user.post('/me/feed')).url);
  const code = await requestResetCode(server, user.email);
  await server.anonymous.post('/auth/reset', {
    email: user.email,
    code,
    password: 'backhand-flick',
  });
  await assert.rejects(server.anonymous.get(pathname), { status: 404 });
});

test('a password change does not overwrite a concurrent reset', async () => {
  const { db } = server.context;
  const user = await server.signUp();
  let changeRequest;
  await db.runTransaction(async (tx) => {
    await updatePassword(tx, user.id, await hashSecret('set-by-the-reset'));
    changeRequest = user.http.post('/auth/password', {
      currentPassword: PASSWORD,
      password: 'set-by-the-change',
    });
    await waitForBlockedStatement(db);
  });
  assert.equal((await changeRequest).status, 401);
});
