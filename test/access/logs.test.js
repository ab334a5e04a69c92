import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { raw } from 'sql-template-tag';
import { openDatabase } from '../../server/src/platform/database.js';
import { parseMailedCode, takeMail } from '../support/mail.js';
import { sendMessage } from '../support/messages.js';
import { waitUntil } from '../support/waitUntil.js';
import { startMonitoredServer } from './support/monitoredServer.js';

const MESSAGE_TEXT = 'The locker key is under the mat';

const inbox = [];

/** Makes every mail job fail, with a `rejectionText` that identifies its line in the log. */
const rejectMail = (mail) => {
  const rejectionText = `Mailbox full ${randomUUID()}`;
  inbox.push({ ...mail, rejectionText });
  throw new Error(rejectionText);
};

const server = await startMonitoredServer(rejectMail);
const db = openDatabase(server.databaseUrl);
after(async () => {
  await db.close();
  await server.stop();
});

const { admin, member, inviteCode } = await server.createClub();
const socket = await server.connect(admin);

const countLogLines = (text) => server.getLog().split(text).length - 1;

const assertNotLogged = async (secrets) => {
  // The log is ordered, so the line of this request follows those of the earlier ones.
  const previousCount = countLogLines('/calendars');
  await admin.get('/calendars');
  await waitUntil(() => countLogLines('/calendars') > previousCount);
  assert.deepEqual(
    secrets.filter((secret) => server.getLog().includes(secret)),
    [],
  );
};

/** Makes writes to `table` evaluate `condition` until the end of the test. */
const addFailingCheck = async (t, table, condition) => {
  await db.execute(
    raw(`ALTER TABLE ${table} ADD CONSTRAINT failing CHECK (${condition}) NOT VALID`),
  );
  t.after(() => db.execute(raw(`ALTER TABLE ${table} DROP CONSTRAINT failing`)));
};

test('successful requests log no password, token, invite code or message text', async () => {
  await sendMessage(socket, member, MESSAGE_TEXT);
  await assertNotLogged([admin.password, admin.token, inviteCode, MESSAGE_TEXT]);
});

test('a feed request logs its route and not its secret', async () => {
  const { pathname } = new URL((await member.post('/me/feed')).url);
  await server.anonymous.get(pathname);
  await assertNotLogged([pathname.split('/')[2]]);
  assert.ok(server.getLog().includes('/feeds/:secret/calendar.ics'));
});

test('malformed JSON does not log its password', async () => {
  const body = Buffer.from('{"password":backspin}');
  const headers = { 'content-type': 'application/json' };
  assert.equal((await server.anonymous.http.post('/auth/sign-in', body, { headers })).status, 400);
  await assertNotLogged(['backspin']);
});

test('a mistyped feed URL does not log its secret', async () => {
  const { pathname } = new URL((await member.post('/me/feed')).url);
  await assert.rejects(server.anonymous.get(`${pathname}x`), { status: 404 });
  await assert.rejects(server.anonymous.get(`${pathname}%`), { status: 400 });
  await assertNotLogged([pathname.split('/')[2]]);
});

for (const [description, condition, sqlState] of [
  ['a constraint violation', 'false', '23514'],
  ['a failed cast', 'text::integer > 0', '22P02'],
]) {
  test(`${description} logs its SQLSTATE and not the message text`, async (t) => {
    await addFailingCheck(t, 'messages', condition);
    assert.equal((await sendMessage(socket, member, MESSAGE_TEXT)).error.code, 'serverFault');
    await assertNotLogged([MESSAGE_TEXT]);
    assert.ok(server.getLog().includes(`"code":"${sqlState}"`));
  });
}

test('a failed sign-up logs neither the password nor its hash', async (t) => {
  await addFailingCheck(t, 'accounts', 'false');
  await assert.rejects(server.signUp(), { status: 500 });
  await assertNotLogged([admin.password, '$argon2']);
});

test("a job's failed statement does not log the hash of a code", async (t) => {
  await addFailingCheck(t, 'mailed_codes', 'false');
  await admin.post('/auth/confirm-code');
  await waitUntil(() => server.getLog().includes('mailed_codes'));
  await assertNotLogged(['$argon2']);
});

test('a rejected mail does not log its code', async () => {
  await server.anonymous.post('/auth/reset-code', { email: member.email });
  const mail = await takeMail(inbox, member.email);
  await waitUntil(() => server.getLog().includes(mail.rejectionText));
  await assertNotLogged([parseMailedCode(mail)]);
});

test('a rejected report mail does not log the reported messages', async () => {
  await sendMessage(socket, member, MESSAGE_TEXT);
  await member.post('/reports', { userId: admin.id, reason: 'spam' });
  await waitUntil(() => server.getLog().includes('mailReport'));
  await assertNotLogged([MESSAGE_TEXT]);
});
