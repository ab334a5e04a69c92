import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@takkyu/core/common/dates.js';
import sql from 'sql-template-tag';
import { sendMessage } from '../../../../test/support/messages.js';
import { confirmEmail, listNotices } from '../../../../test/support/notifications.js';
import { createClubWithPractice } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { queueDigests } from './digest.js';

const server = await startTestServer();
after(server.stop);

const createConfirmedClub = async () => {
  const club = await createClubWithPractice(server);
  await confirmEmail(server, club.member);
  return club;
};

const isQueueEmpty = async () =>
  (await server.context.db.execute(sql`SELECT FROM graphile_worker.jobs`)) === 0;

/** Advances the clock, runs the jobs, and resolves to every mail that `user` has received. */
const listMailsAfter = async (minutes, user) => {
  server.clock.advance(minutes * MINUTE_MS);
  await queueDigests(server.context);
  await waitUntil(isQueueEmpty);
  return server.inbox.filter(({ to }) => to === user.email);
};

test('a notice is mailed once, after ten minutes', async () => {
  const { member } = await createConfirmedClub();
  assert.equal((await listMailsAfter(9, member)).length, 0);
  assert.equal((await listMailsAfter(1, member)).length, 1);
  assert.equal((await listMailsAfter(10, member)).length, 1);
});

test("one mail has notices and senders in the user's language, and no message text", async () => {
  const { admin, member } = await createConfirmedClub();
  await member.patch('/me', { language: 'ja' });
  await sendMessage(await server.connect(admin), member, 'Private text');
  const [{ text }] = await listMailsAfter(10, member);
  assert.match(text, /「Practice」の出欠をお知らせください\s+1月9日\(土\) 19:00〜21:00/);
  assert.match(text, /Aoi Moriさんからメッセージが1件/);
  assert.doesNotMatch(text, /Private text/);
});

test('a conversation that stays unread is mailed once', async () => {
  const { admin, member } = await createConfirmedClub();
  const socket = await server.connect(admin);
  await sendMessage(socket, member);
  await listMailsAfter(10, member);
  await sendMessage(socket, member);
  assert.equal((await listMailsAfter(10, member)).length, 1);
});

test('a read notice is not mailed', async () => {
  const { member } = await createConfirmedClub();
  const [{ key }] = await listNotices(member);
  await member.post('/notices/read', { keys: [key] });
  assert.deepEqual(await listMailsAfter(10, member), []);
});

test('an unconfirmed address receives no mail', async () => {
  const { member } = await createClubWithPractice(server);
  assert.deepEqual(await listMailsAfter(10, member), []);
});

for (const setting of ['emailEnabled', 'pushEnabled']) {
  test(`no mail is sent while ${setting} is false`, async () => {
    const { member } = await createConfirmedClub();
    await member.patch('/me/notification-settings', { [setting]: false });
    assert.deepEqual(await listMailsAfter(10, member), []);
  });
}
