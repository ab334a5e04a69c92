import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listNoticeKinds, listNotices } from '../../../../test/support/notifications.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

/** Adds 佐藤 和子 without an account, and then `newcomer` joins as `accountName`. */
const createClub = async (accountName = '佐藤和子') => {
  const club = await server.createClub();
  const membersPath = `/teams/${club.team.id}/members`;
  const { items } = await club.admin.post(membersPath, { names: ['佐藤 和子'] });
  const newcomer = await club.join(accountName);
  return { ...club, membersPath, memberId: items[0].userId, newcomer };
};

test('joining under a listed name notifies the admin', async () => {
  const { admin, team, memberId, newcomer } = await createClub();
  const [{ kind, data }] = await listNotices(admin);
  assert.equal(kind, 'memberNameMatched');
  assert.deepEqual(data, {
    teamId: team.id,
    memberId,
    displayName: '佐藤 和子',
    accountUserId: newcomer.id,
  });
});

test('joining under a listed name notifies no other role', async () => {
  const { treasurer, member, newcomer } = await createClub();
  for (const user of [treasurer, member, newcomer]) assert.deepEqual(await listNotices(user), []);
});

test('joining under a listed name links nothing', async () => {
  const { admin, membersPath, memberId } = await createClub();
  const { items } = await admin.get(membersPath);
  assert.equal(items.find(({ userId }) => userId === memberId).hasAccount, false);
});

test('joining under another name adds no notice', async () => {
  const { admin } = await createClub('佐藤 和夫');
  assert.deepEqual(await listNotices(admin), []);
});

test('a repeated join adds no second notice', async () => {
  const { admin, newcomer, inviteCode } = await createClub();
  await newcomer.post('/teams/join', { code: inviteCode });
  assert.deepEqual(await listNoticeKinds(admin), ['memberNameMatched']);
});

test('linking deletes the notice', async () => {
  const { admin, membersPath, memberId, newcomer } = await createClub();
  await admin.post(`${membersPath}/${memberId}/link`, { accountUserId: newcomer.id });
  assert.deepEqual(await listNotices(admin), []);
});
