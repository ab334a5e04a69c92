import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { GYM_FEE, PRACTICE } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';
import { sendMessage } from '../messages/service.js';

const server = await startTestServer();
after(server.stop);

const createClubWithRoster = async () => {
  const club = await server.createClub();
  const path = `/teams/${club.team.id}/members`;
  const input = { id: randomUUID(), names: ['山田 太郎'] };
  const [added] = (await club.admin.post(path, input)).items;
  const countMembers = async () => (await club.admin.get(path)).items.length;
  return { ...club, path, input, added, addedPath: `${path}/${added.userId}`, countMembers };
};

test('an added member is a plain member without an account', async () => {
  const { added } = await createClubWithRoster();
  assert.deepEqual(
    [added.displayName, added.role, added.hasAccount],
    ['山田 太郎', 'member', false],
  );
});

test('an added member counts in tallies and fees', async () => {
  const { admin, team } = await createClubWithRoster();
  const event = await admin.post('/events', {
    ...PRACTICE,
    calendarId: team.calendarId,
    attendanceEnabled: true,
    expense: GYM_FEE,
  });
  assert.equal(event.tally.noReply, 4);
  assert.equal((await admin.get(`/expenses/${event.expenseId}`)).payments.length, 4);
});

test('a repeat returns the same members', async () => {
  const { admin, path, input, added } = await createClubWithRoster();
  assert.deepEqual((await admin.post(path, input)).items, [added]);
});

test('concurrent requests without an id add a name once', async () => {
  const { admin, path, countMembers } = await createClubWithRoster();
  await Promise.all(
    [1, 2, 3].map(() => admin.post(path, { names: ['Jun', 'ＪＵＮ', 'aoi mori'] })),
  );
  assert.equal(await countMembers(), 5);
});

test('a late repeat does not restore a removed member', async () => {
  const { admin, path, input, addedPath, countMembers } = await createClubWithRoster();
  await admin.delete(addedPath);
  await admin.post(path, input);
  assert.equal(await countMembers(), 3);
});

test('a batch that exceeds the member limit adds nobody', async () => {
  const { admin, path, countMembers } = await createClubWithRoster();
  const names = Array.from({ length: 497 }, (_, index) => `Player ${index}`);
  await assert.rejects(admin.post(path, { names }), { code: 'teamFull' });
  assert.equal(await countMembers(), 4);
});

test('invalid names are rejected', async () => {
  const { admin, path } = await createClubWithRoster();
  for (const names of [undefined, 'Jun', [], ['　'], [null], [7], ['a'.repeat(31)], ['a\0']]) {
    await assert.rejects(admin.post(path, { names }), { code: 'invalidInput' });
  }
});

test('only an admin adds or renames, also with a used id', async () => {
  const { treasurer, path, input, addedPath } = await createClubWithRoster();
  await assert.rejects(treasurer.post(path, input), { status: 403 });
  await assert.rejects(treasurer.put(`${addedPath}/name`, { displayName: 'Jun' }), { status: 403 });
});

test('a member without an account cannot hold a role', async () => {
  const { admin, addedPath } = await createClubWithRoster();
  await assert.rejects(admin.patch(addedPath, { role: 'admin' }), { code: 'memberHasNoAccount' });
});

test('a member without an account cannot be messaged', async () => {
  const { admin, added } = await createClubWithRoster();
  const input = { id: randomUUID(), to: added.userId, text: 'Hello' };
  await assert.rejects(sendMessage(server.context, admin.id, input), {
    code: 'recipientHasNoAccount',
  });
});

test('an admin renames a member without an account', async () => {
  const { admin, path, added, addedPath } = await createClubWithRoster();
  await admin.put(`${addedPath}/name`, { displayName: '山田太郎' });
  const { items } = await admin.get(path);
  assert.equal(items.find(({ userId }) => userId === added.userId).displayName, '山田太郎');
});

test("a rename to another member's name is rejected", async () => {
  const { admin, addedPath } = await createClubWithRoster();
  await assert.rejects(admin.put(`${addedPath}/name`, { displayName: 'mei kudo' }), {
    code: 'memberNameTaken',
  });
});

test('an account holder cannot be renamed', async () => {
  const { admin, member, path } = await createClubWithRoster();
  await assert.rejects(admin.put(`${path}/${member.id}/name`, { displayName: 'Jun' }), {
    code: 'memberHasAccount',
  });
});

test('deleting the team erases only the names without an account', async () => {
  const { admin, team, added } = await createClubWithRoster();
  await admin.delete(`/teams/${team.id}`, { name: team.name });
  const rows = await server.context.db.queryRows(sql`
    SELECT display_name AS name FROM users WHERE id IN (${added.userId}, ${admin.id}) ORDER BY 1`);
  assert.deepEqual(rows, [{ name: '' }, { name: 'Aoi Mori' }]);
});
