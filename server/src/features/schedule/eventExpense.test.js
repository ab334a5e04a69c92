import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { GYM_FEE, createClubWithPractice, listEvents } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const createPracticeWithFee = () => createClubWithPractice(server, { expense: GYM_FEE });

// 15 January in UTC, and 16 January in TIME_ZONE.
const NEXT_WEEK = { start: '2027-01-16T07:00:00+09:00', end: '2027-01-16T08:00:00+09:00' };

test("the due date follows the event's date in TIME_ZONE", async () => {
  const { admin, eventPath } = await createPracticeWithFee();
  assert.equal((await admin.patch(eventPath, NEXT_WEEK)).expense.dueDate, '2027-01-16');
});

test('a due date that someone set stops following the event', async () => {
  const { admin, eventPath, expensePath } = await createPracticeWithFee();
  await admin.patch(expensePath, { dueDate: '2027-01-31' });
  assert.equal((await admin.patch(eventPath, NEXT_WEEK)).expense.dueDate, '2027-01-31');
});

test('a due date that a form resubmits unchanged keeps following the event', async () => {
  const { admin, eventPath, expensePath } = await createPracticeWithFee();
  await admin.patch(expensePath, { label: 'Balls', dueDate: '2027-01-09' });
  assert.equal((await admin.patch(eventPath, NEXT_WEEK)).expense.dueDate, '2027-01-16');
});

test("a treasurer attaches an expense, due on the event's date", async () => {
  const { treasurer, team, event, eventPath } = await createClubWithPractice(server);
  await treasurer.post('/expenses', { ...GYM_FEE, teamId: team.id, eventId: event.id });
  const { expense } = await treasurer.get(eventPath);
  assert.deepEqual(
    [expense.kind, expense.dueDate, expense.totalCount],
    ['participation', '2027-01-09', 3],
  );
});

test('of two expenses attached to an event concurrently, one is rejected', async () => {
  const { admin, treasurer, team, event } = await createClubWithPractice(server);
  const input = { ...GYM_FEE, teamId: team.id, eventId: event.id };
  const results = await Promise.allSettled([
    admin.post('/expenses', input),
    treasurer.post('/expenses', input),
  ]);
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.code ?? []),
    ['eventHasExpense'],
  );
});

test('editing the expense makes a copy of its event stale', async () => {
  const { admin, treasurer, event, eventPath, expensePath } = await createPracticeWithFee();
  await treasurer.patch(expensePath, { amount: 1200 });
  await assert.rejects(admin.patch(eventPath, { expense: GYM_FEE, updatedAt: event.updatedAt }), {
    code: 'staleEdit',
  });
});

test('editing the expense through its event makes a copy of the expense stale', async () => {
  const { admin, treasurer, event, eventPath, expensePath } = await createPracticeWithFee();
  await admin.patch(eventPath, { expense: { ...GYM_FEE, amount: 1200 } });
  await assert.rejects(
    treasurer.patch(expensePath, { amount: 900, updatedAt: event.expense.updatedAt }),
    { code: 'staleEdit' },
  );
});

test('a payment mark does not make a copy of the event stale', async () => {
  const { admin, member, event, eventPath, getPaymentPath } = await createPracticeWithFee();
  await admin.put(getPaymentPath(member), { status: 'paid' });
  await assert.doesNotReject(
    admin.patch(eventPath, { title: 'Drills', updatedAt: event.updatedAt }),
  );
});

test('an event stays unpaid for a member who has paid, until the last line is paid', async () => {
  const { admin, treasurer, member, getPaymentPath } = await createPracticeWithFee();
  const states = [];
  for (const payer of [admin, member, treasurer]) {
    await treasurer.put(getPaymentPath(payer), { status: 'paid' });
    const [{ unpaid, owes }] = await listEvents(member);
    states.push({ unpaid, owes });
  }
  assert.deepEqual(states, [
    { unpaid: true, owes: true },
    { unpaid: true, owes: false },
    { unpaid: false, owes: false },
  ]);
});

const DELETIONS = {
  'deleting the event': ({ admin, eventPath }, query = '') => admin.delete(eventPath + query),
  'deleting the expense': ({ admin, expensePath }, query = '') => admin.delete(expensePath + query),
  'switching the expense off': ({ admin, eventPath }, query = '') =>
    admin.patch(eventPath + query, { expense: null }),
};

for (const [description, sendDeletion] of Object.entries(DELETIONS)) {
  test(`${description} needs no confirmation without paid lines`, async () => {
    const practice = await createPracticeWithFee();
    await sendDeletion(practice);
    await assert.rejects(practice.admin.get(practice.expensePath), { status: 404 });
  });

  test(`${description} needs confirmation with paid lines`, async () => {
    const practice = await createPracticeWithFee();
    const { admin, member, expensePath, getPaymentPath } = practice;
    await admin.put(getPaymentPath(admin), { status: 'paid' });
    await admin.put(getPaymentPath(member), { status: 'paid' });
    await assert.rejects(sendDeletion(practice), {
      status: 409,
      code: 'confirmationNeeded',
      details: { paidCount: 2, paidAmount: 2000 },
    });
    await sendDeletion(practice, '?confirm=true');
    await assert.rejects(admin.get(expensePath), { status: 404 });
  });
}
