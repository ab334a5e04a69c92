import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { startTestServer } from '../../../../test/support/server.js';
import { billMonthlyDues } from './monthlyDues.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set('2027-01-07T12:00:00+09:00'));

const DUES = { label: 'Dues', amount: 2000, dueDay: 31 };

const createClubWithDues = async (overrides) => {
  const club = await server.createClub();
  const listPath = `/teams/${club.team.id}/monthly-dues`;
  const dues = await club.treasurer.post(listPath, { ...DUES, ...overrides });
  const listExpenseValues = async (field) =>
    (await club.member.get('/expenses')).items.map((expense) => expense[field]).reverse();
  return { ...club, dues, listPath, duesPath: `${listPath}/${dues.id}`, listExpenseValues };
};

const runJobOn = (day) => {
  server.clock.set(`${day}T00:00:00+09:00`);
  return billMonthlyDues(server.context);
};

test('dues for the 31st fall on 28 February and then on 31 March, even after downtime', async () => {
  const { listExpenseValues } = await createClubWithDues();
  await runJobOn('2027-03-01');
  assert.deepEqual(await listExpenseValues('dueDate'), ['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('concurrent and repeated runs create one expense a month', async () => {
  const { listExpenseValues } = await createClubWithDues({ start: 'nextMonth' });
  await Promise.all([runJobOn('2027-02-01'), runJobOn('2027-02-01')]);
  await runJobOn('2027-02-28');
  assert.deepEqual(await listExpenseValues('label'), ['Dues (Feb 2027)']);
});

test("a month's deleted expense is not created again", async () => {
  const { admin, listExpenseValues } = await createClubWithDues();
  const [expenseId] = await listExpenseValues('id');
  await admin.delete(`/expenses/${expenseId}`);
  await runJobOn('2027-01-20');
  assert.deepEqual(await listExpenseValues('id'), []);
});

test('a new amount applies from the next month', async () => {
  const { admin, duesPath, listExpenseValues } = await createClubWithDues();
  await admin.put(duesPath, { ...DUES, amount: 2500 });
  await runJobOn('2027-02-01');
  assert.deepEqual(await listExpenseValues('amount'), [2000, 2500]);
});

test('stopped dues keep their expenses and create no more', async () => {
  const { admin, duesPath, listExpenseValues } = await createClubWithDues();
  await admin.delete(duesPath);
  await runJobOn('2027-02-01');
  assert.deepEqual(await listExpenseValues('dueDate'), ['2027-01-31']);
});

test('a plain member cannot read monthly dues by repeating their create', async () => {
  const { member, dues, listPath } = await createClubWithDues();
  await assert.rejects(member.post(listPath, { ...DUES, id: dues.id }), { status: 403 });
});
