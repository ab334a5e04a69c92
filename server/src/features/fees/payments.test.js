import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { GYM_FEE, createClubWithPractice } from '../../../../test/support/practices.js';
import { startTestServer, waitForChange } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const PAID = { status: 'paid' };

const createPracticeWithFee = () => createClubWithPractice(server, { expense: GYM_FEE });

const listLogEntries = async (user) => {
  const rows = await server.context.db.queryRows(sql`
    SELECT action, status, amount FROM payment_log WHERE user_id = ${user.id} ORDER BY id`);
  return rows.map(({ action, status, amount }) => `${action} ${status} ${amount}`);
};

test('an expense is unpaid until every line is paid', async () => {
  const { admin, treasurer, member, getPaymentPath } = await createPracticeWithFee();
  const states = [];
  for (const payer of [admin, member, treasurer]) {
    await treasurer.put(getPaymentPath(payer), PAID);
    const [{ paidCount, totalCount, unpaid }] = (await treasurer.get('/expenses')).items;
    states.push([paidCount, totalCount, unpaid]);
  }
  assert.deepEqual(states, [
    [1, 3, true],
    [2, 3, true],
    [3, 3, false],
  ]);
});

test('a plain member receives only their own line', async () => {
  const { member, join, eventPath, expensePath } = await createPracticeWithFee();
  await join('Late joiner');
  const expense = await member.get(expensePath);
  assert.deepEqual(
    expense.payments.map(({ userId }) => userId),
    [member.id],
  );
  assert.deepEqual(expense.membersWithoutLine, []);
  assert.deepEqual((await member.get(eventPath)).expense, expense);
});

test("a plain member's counts and totals come from their own lines", async () => {
  const { treasurer, member, getPaymentPath } = await createPracticeWithFee();
  await treasurer.put(getPaymentPath(member), PAID);
  const { items, summary } = await member.get('/expenses');
  assert.deepEqual([items[0].paidCount, items[0].totalCount, items[0].unpaid], [1, 1, false]);
  assert.deepEqual(summary, { collected: 1000, outstanding: 0, unpaidCount: 0, upcoming: 0 });
});

test('marking a paid line paid again keeps its date and marker', async () => {
  const { admin, treasurer, member, getPaymentPath } = await createPracticeWithFee();
  const payment = await treasurer.put(getPaymentPath(member), PAID);
  server.clock.advance(1000);
  assert.equal(payment.markedByName, treasurer.displayName);
  assert.deepEqual(await admin.put(getPaymentPath(member), PAID), payment);
});

test('two concurrent marks of one line record one payment', async () => {
  const { admin, treasurer, member, getPaymentPath } = await createPracticeWithFee();
  const [first, second] = await Promise.all(
    [admin, treasurer].map((user) => user.put(getPaymentPath(member), PAID)),
  );
  assert.deepEqual(first, second);
  assert.deepEqual(await listLogEntries(member), ['created unpaid 1000', 'updated paid 1000']);
});

test('a note alone keeps the status', async () => {
  const { admin, member, getPaymentPath } = await createPracticeWithFee();
  const payment = await admin.put(getPaymentPath(member), PAID);
  assert.deepEqual(await admin.put(getPaymentPath(member), { note: '現金 "🏓"' }), {
    ...payment,
    note: '現金 "🏓"',
  });
});

test('a status alone keeps the note', async () => {
  const { admin, member, getPaymentPath } = await createPracticeWithFee();
  await admin.put(getPaymentPath(member), { note: 'Next week' });
  assert.equal((await admin.put(getPaymentPath(member), PAID)).note, 'Next week');
});

test('a new amount applies to unpaid lines only', async () => {
  const { treasurer, member, expensePath, getPaymentPath } = await createPracticeWithFee();
  await treasurer.put(getPaymentPath(member), PAID);
  const { collected, outstanding } = await treasurer.patch(expensePath, { amount: 1500 });
  assert.deepEqual({ collected, outstanding }, { collected: 1000, outstanding: 3000 });
});

test('a late joiner has no line until an admin adds one', async () => {
  const { admin, join, expensePath } = await createPracticeWithFee();
  const lateJoiner = await join('Late joiner');
  const { membersWithoutLine } = await admin.get(expensePath);
  assert.deepEqual(
    membersWithoutLine.map(({ userId }) => userId),
    [lateJoiner.id],
  );
  assert.deepEqual((await lateJoiner.get('/expenses')).items, []);
  await admin.post(`${expensePath}/payments`, { userId: lateJoiner.id });
  assert.equal((await lateJoiner.get('/expenses')).summary.outstanding, 1000);
});

test('adding an existing line does not reset it', async () => {
  const { admin, member, expensePath, getPaymentPath } = await createPracticeWithFee();
  const payment = await admin.put(getPaymentPath(member), PAID);
  assert.deepEqual(await admin.post(`${expensePath}/payments`, { userId: member.id }), payment);
});

test("a removed member's line can still be marked paid", async () => {
  const { admin, member, team, getPaymentPath } = await createPracticeWithFee();
  await admin.delete(`/teams/${team.id}/members/${member.id}`);
  assert.equal((await admin.put(getPaymentPath(member), PAID)).status, 'paid');
});

test('the log records every change and outlives the event', async () => {
  const { admin, member, eventPath, expensePath, getPaymentPath } = await createPracticeWithFee();
  await admin.patch(expensePath, { amount: 1500 });
  await admin.put(getPaymentPath(member), PAID);
  await admin.delete(`${eventPath}?confirm=true`);
  assert.deepEqual(await listLogEntries(member), [
    'created unpaid 1000',
    'repriced unpaid 1500',
    'updated paid 1500',
    'deleted paid 1500',
  ]);
});

test('the log rejects updates and deletes', async () => {
  await createPracticeWithFee();
  const { db } = server.context;
  await assert.rejects(db.execute(sql`UPDATE payment_log SET amount = 1`), /append-only/);
  await assert.rejects(db.execute(sql`DELETE FROM payment_log`), /append-only/);
});

test('deleting a team deletes its log', async () => {
  const { admin, member, team } = await createPracticeWithFee();
  await admin.delete(`/teams/${team.id}`, { name: team.name });
  assert.deepEqual(await listLogEntries(member), []);
});

test("a mark is broadcast to teammates' sockets", async () => {
  const { admin, member, team } = await server.createClub();
  const socket = await server.connect(member);
  const { id } = await admin.post('/expenses', {
    ...GYM_FEE,
    teamId: team.id,
    dueDate: '2027-01-31',
  });
  await waitForChange(socket, 'fees', id);
  socket.receivedEvents.length = 0;
  await admin.put(`/expenses/${id}/payments/${member.id}`, PAID);
  assert.ok(await waitForChange(socket, 'fees', id));
});
