import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { raceOperations } from '../../../../test/support/locks.js';
import { listNotices } from '../../../../test/support/notifications.js';
import { startTestServer } from '../../../../test/support/server.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { remindUnpaid } from './reminders.js';
import { getNextUnpaidReminder } from './unpaidSchedule.js';

const MONDAY_TICK = '2027-01-04T00:00:00.000Z';

const server = await startTestServer();
after(server.stop);

const runTick = (ts) => remindUnpaid(server.context, { _cron: { ts } });

const createClubWithDues = async () => {
  const club = await server.createClub();
  const addExpense = (label, dueDate) =>
    club.admin.post('/expenses', { teamId: club.team.id, label, amount: 1500, dueDate });
  return { ...club, addExpense, expense: await addExpense('January dues', '2027-01-31') };
};

test('the reminder names the unpaid expense that is due first', async () => {
  const { member, addExpense } = await createClubWithDues();
  await addExpense('December dues', '2026-12-31');
  await runTick(MONDAY_TICK);
  const [{ data }] = await listNotices(member);
  assert.deepEqual([data.label, data.otherCount], ['December dues', 1]);
});

test('concurrent runs add one notice a week', async () => {
  const { member } = await createClubWithDues();
  await Promise.all([runTick(MONDAY_TICK), runTick(MONDAY_TICK)]);
  await runTick('2027-01-11T00:00:00.000Z');
  const keys = (await listNotices(member)).map(({ key }) => key);
  assert.deepEqual(keys, ['unpaidFees/2027-01-11', 'unpaidFees/2027-01-04']);
});

test('a tick that is 09:00 in another zone adds nothing', async () => {
  const { member } = await createClubWithDues();
  await runTick('2027-01-04T09:00:00.000Z');
  assert.deepEqual(await listNotices(member), []);
});

test('a member who paid is not reminded', async () => {
  const { admin, member, expense } = await createClubWithDues();
  await admin.put(`/expenses/${expense.id}/payments/${member.id}`, { status: 'paid' });
  await runTick(MONDAY_TICK);
  assert.deepEqual(await listNotices(member), []);
});

test('a member who turned the reminder off is not reminded', async () => {
  const { member } = await createClubWithDues();
  await member.patch('/me/notification-settings', { unpaidReminder: false });
  await runTick(MONDAY_TICK);
  assert.deepEqual(await listNotices(member), []);
});

const DELETIONS = {
  'an account': ({ member }) => sql`DELETE FROM accounts WHERE user_id = ${member.id}`,
  'a team': ({ team }) => sql`DELETE FROM teams WHERE id = ${team.id}`,
};

for (const [description, buildDeletion] of Object.entries(DELETIONS)) {
  test(`a concurrent deletion of ${description} does not stop other reminders`, async () => {
    const deletion = buildDeletion(await createClubWithDues());
    const { member } = await createClubWithDues();
    await raceOperations(server.context.db, (tx) => tx.execute(deletion), [
      () => runTick(MONDAY_TICK),
    ]);
    assert.equal((await listNotices(member)).length, 1);
  });
}

test('the reminder stays at 09:00 across a daylight saving transition', () => {
  const { at } = getNextUnpaidReminder(new Date('2027-03-10T00:00:00Z'), 'America/New_York');
  assert.equal(at, '2027-03-15T13:00:00.000Z');
});

test('a Monday that was missed runs at the next start', async () => {
  const { member } = await createClubWithDues();
  // Cron uses the system clock, so its own record is the only way to simulate downtime.
  await server.context.db.execute(sql`
    UPDATE graphile_worker._private_known_crontabs
    SET known_since = now() - interval '8 days', last_execution = NULL`);
  await server.addInstance();
  const notice = await waitUntil(async () => (await listNotices(member))[0]);
  assert.equal(notice.kind, 'unpaidFees');
});
