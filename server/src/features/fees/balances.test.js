import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { listNotices } from '../../../../test/support/notifications.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set('2027-01-07T12:00:00+09:00'));

/** Every member owes 500 that is overdue, 300 that is due today and 2,000 that is due tomorrow. */
const createClubWithArrears = async () => {
  const club = await server.createClub();
  const teamPath = `/teams/${club.team.id}`;
  const createExpense = (amount, dueDate) =>
    club.admin.post('/expenses', { teamId: club.team.id, label: 'Fee', amount, dueDate });
  await createExpense(500, '2026-12-31');
  await createExpense(300, '2027-01-07');
  await createExpense(2000, '2027-01-08');
  const getBalance = () => club.member.get(`${teamPath}/balances/${club.member.id}`);
  const settleLines = (user, lines, method = 'cash') =>
    user.post(`${teamPath}/settlements`, { lines, method });
  return { ...club, ...(await getBalance()), teamPath, createExpense, getBalance, settleLines };
};

const listAmounts = (lines) => lines.map(({ amount }) => amount);

test('lines that are not yet due are upcoming, not arrears', async () => {
  const { admin, teamPath } = await createClubWithArrears();
  const [{ arrears, arrearsCount, upcoming }] = (await admin.get(`${teamPath}/balances`)).members;
  assert.deepEqual([arrears, arrearsCount, upcoming], [800, 2, 2000]);
});

test('two treasurers settling the same person at once count the money once', async () => {
  const { admin, treasurer, teamPath, due, settleLines } = await createClubWithArrears();
  const results = await Promise.all([settleLines(admin, due), settleLines(treasurer, due)]);
  assert.deepEqual(results.map(({ payments }) => payments.length).sort(), [0, 2]);
  assert.equal((await admin.get(`${teamPath}/books`)).statement.income.total, 800);
});

test('a settlement skips a line that was added after the screen loaded', async () => {
  const { admin, due, createExpense, getBalance, settleLines } = await createClubWithArrears();
  await createExpense(700, '2027-01-01');
  await settleLines(admin, due);
  assert.deepEqual(listAmounts((await getBalance()).due), [700]);
});

test('a settlement skips a line that was repriced after the screen loaded', async () => {
  const { admin, due, settleLines } = await createClubWithArrears();
  await admin.patch(`/expenses/${due[0].expenseId}`, { amount: 900 });
  assert.deepEqual(listAmounts((await settleLines(admin, due)).payments), [300]);
});

test("a settlement cannot mark another team's lines", async () => {
  const { due } = await createClubWithArrears();
  const { admin, settleLines } = await createClubWithArrears();
  assert.deepEqual(await settleLines(admin, due), { payments: [] });
});

test("undo leaves another treasurer's mark", async () => {
  const { admin, treasurer, teamPath, due, getBalance, settleLines } =
    await createClubWithArrears();
  await settleLines(treasurer, [due[0]]);
  const [{ paidAt }] = (await settleLines(admin, due)).payments;
  await admin.post(`${teamPath}/settlements/undo`, { lines: due, paidAt });
  assert.deepEqual(listAmounts((await getBalance()).due), [300]);
});

test("today's total by method starts at midnight in the server's zone", async () => {
  const { admin, teamPath, due, upcoming, settleLines } = await createClubWithArrears();
  await settleLines(admin, upcoming, 'transfer');
  server.clock.set('2027-01-08T00:00:00+09:00');
  await settleLines(admin, [due[0]], 'cash');
  await settleLines(admin, [due[1]], 'paypay');
  const { collectedToday } = await admin.get(`${teamPath}/balances`);
  assert.deepEqual(collectedToday, { cash: 500, paypay: 300, transfer: 0 });
});

test('a reminder reaches only those in arrears', async () => {
  const { admin, treasurer, member, teamPath, due, settleLines } = await createClubWithArrears();
  await settleLines(admin, due);
  await admin.post(`${teamPath}/payment-reminders`);
  const [{ kind, data }] = await listNotices(treasurer);
  assert.deepEqual([kind, data.amount, data.otherCount], ['unpaidFees', 500, 1]);
  assert.deepEqual(await listNotices(member), []);
});

test('a person is reminded at most once a day', async () => {
  const { admin, teamPath } = await createClubWithArrears();
  const sendReminders = () => admin.post(`${teamPath}/payment-reminders`);
  assert.deepEqual(await sendReminders(), { remindedCount: 2 });
  assert.deepEqual(await sendReminders(), { remindedCount: 0 });
  server.clock.set('2027-01-08T09:00:00+09:00');
  assert.deepEqual(await sendReminders(), { remindedCount: 2 });
});

test("a member reads the team's note on how to pay", async () => {
  const { treasurer, teamPath, getBalance } = await createClubWithArrears();
  await treasurer.put(`${teamPath}/payment-note`, { paymentNote: 'Cash at practice' });
  assert.equal((await getBalance()).paymentNote, 'Cash at practice');
});

test("a plain member cannot read another member's balance", async () => {
  const { admin, member, teamPath } = await createClubWithArrears();
  await assert.rejects(member.get(`${teamPath}/balances/${admin.id}`), { status: 403 });
});
