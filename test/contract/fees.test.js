import assert from 'node:assert/strict';
import { createClubWithPractice, createClubWithSeries, GYM_FEE } from '../support/practices.js';
import { waitForChange } from '../support/server.js';
import { testContract, testParity } from './testContract.js';

const DUES = { label: 'January dues', amount: 1000, dueDate: '2027-01-31', kind: 'membership' };

/** A club with one expense, which only the plain member has paid. */
const createDues = async ({ createClub }) => {
  const club = await createClub();
  const expense = await club.treasurer.post('/expenses', { ...DUES, teamId: club.team.id });
  const path = `/expenses/${expense.id}`;
  const paymentPath = `${path}/payments/${club.member.id}`;
  await club.treasurer.put(paymentPath, { status: 'paid' });
  return { ...club, expense, path, paymentPath };
};

testParity('POST /expenses', async (backend) => (await createDues(backend)).expense);

for (const role of ['treasurer', 'member']) {
  testParity(`GET /expenses as ${role}`, async (backend) => {
    const club = await createDues(backend);
    return club[role].get(`/expenses?teamId=${club.team.id}`);
  });

  testParity(`GET /expenses/:id as ${role}`, async (backend) => {
    const club = await createDues(backend);
    return club[role].get(club.path);
  });
}

testParity('GET /expenses with a period and a cursor', async (backend) => {
  const { team, admin } = await createDues(backend);
  for (const dueDate of ['2027-02-01', '2027-02-28', '2027-03-01']) {
    await admin.post('/expenses', { ...DUES, teamId: team.id, dueDate });
  }
  const url = '/expenses?from=2027-02-01&to=2027-02-28&limit=1';
  const { next } = await admin.get(url);
  return admin.get(`${url}&cursor=${next}`);
});

testParity('PATCH /expenses/:id', async (backend) => {
  const { admin, path } = await createDues(backend);
  return admin.patch(path, { amount: 1500 });
});

testParity('PUT /expenses/:id/payments/:userId on a paid line', async (backend) => {
  const { admin, paymentPath } = await createDues(backend);
  backend.clock.advance(1000);
  return admin.put(paymentPath, { status: 'paid', note: 'Cash' });
});

testParity('POST /expenses/:id/payments', async (backend) => {
  const { admin, join, path } = await createDues(backend);
  return admin.post(`${path}/payments`, { userId: (await join('Sora Ito')).id });
});

testContract('a plain member cannot change a payment', async (backend) => {
  const { member, paymentPath } = await createDues(backend);
  await assert.rejects(member.put(paymentPath, { status: 'unpaid' }), { status: 403 });
});

testContract('a non-member cannot read an expense', async (backend) => {
  const { path } = await createDues(backend);
  await assert.rejects((await backend.signUp()).get(path), { status: 404 });
});

testContract('a stale expense edit is rejected', async (backend) => {
  const { admin, expense, path } = await createDues(backend);
  await admin.patch(path, { amount: 1500 });
  const staleChanges = { amount: 2000, updatedAt: expense.updatedAt };
  await assert.rejects(admin.patch(path, staleChanges), { status: 409, code: 'staleEdit' });
});

testContract('deleting paid lines requires confirmation', async (backend) => {
  const { admin, path } = await createDues(backend);
  const details = { paidCount: 1, paidAmount: 1000 };
  await assert.rejects(admin.delete(path), { code: 'confirmationNeeded', details });
  await admin.delete(`${path}?confirm=true`);
  await assert.rejects(admin.get(path), { status: 404 });
});

testContract('a deletion with an outdated paidAmount is rejected', async (backend) => {
  const { admin, path } = await createDues(backend);
  await admin.put(`${path}/payments/${admin.id}`, { status: 'paid' });
  await assert.rejects(admin.delete(`${path}?confirm=true&refunded=true&paidAmount=1000`), {
    code: 'confirmationNeeded',
    details: { paidCount: 2, paidAmount: 2000 },
  });
});

testContract('paidAmount is the sum over all deleted events of a series', async (backend) => {
  const { admin, events, paths } = await createClubWithSeries(backend, { expense: GYM_FEE });
  for (const { expenseId } of events) {
    await admin.put(`/expenses/${expenseId}/payments/${admin.id}`, { status: 'paid' });
  }
  const url = `${paths[0]}?andLater=true&confirm=true`;
  await assert.rejects(admin.delete(`${url}&paidAmount=1000`), { code: 'confirmationNeeded' });
  await assert.doesNotReject(admin.delete(`${url}&paidAmount=3000`));
});

testContract('summary.upcoming excludes lines that are due today', async (backend) => {
  const { admin, team } = await createDues(backend);
  await admin.post('/expenses', { ...DUES, teamId: team.id, dueDate: '2027-01-07' });
  const { outstanding, upcoming } = (await admin.get('/expenses')).summary;
  assert.deepEqual({ outstanding, upcoming }, { outstanding: 5000, upcoming: 2000 });
});

testContract('arrearsOnly lists due expenses that have a visible unpaid line', async (backend) => {
  const { admin, member, team } = await backend.createClub();
  const createExpense = (dueDate) => admin.post('/expenses', { ...DUES, teamId: team.id, dueDate });
  const paidExpense = await createExpense('2027-01-06');
  await admin.put(`/expenses/${paidExpense.id}/payments/${member.id}`, { status: 'paid' });
  await createExpense('2027-01-07');
  await createExpense('2027-01-08');
  const { items } = await member.get('/expenses?arrearsOnly=true');
  assert.deepEqual(
    items.map(({ dueDate }) => dueDate),
    ['2027-01-07'],
  );
});

testContract("an expense reports its event's cancellation", async (backend) => {
  const { admin, eventPath } = await createClubWithPractice(backend, { expense: GYM_FEE });
  await admin.put(`${eventPath}/cancellation`, {});
  assert.equal((await admin.get('/expenses')).items[0].eventCancelled, true);
});

testContract('members are notified of a new expense', async ({ createClub, connect }) => {
  const { team, admin, member } = await createClub();
  const socket = await connect(member);
  const expense = await admin.post('/expenses', { ...DUES, teamId: team.id });
  await assert.doesNotReject(waitForChange(socket, 'fees', expense.id));
});
