import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { GYM_FEE, createClubWithPractice } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const createExpense = (user, team, overrides) =>
  user.post('/expenses', { ...GYM_FEE, teamId: team.id, dueDate: '2027-01-31', ...overrides });

test('a period includes both end dates', async () => {
  const { treasurer, team } = await server.createClub();
  for (const dueDate of ['2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01']) {
    await createExpense(treasurer, team, { dueDate });
  }
  const { items } = await treasurer.get('/expenses?from=2027-02-01&to=2027-02-28');
  assert.deepEqual(
    items.map(({ dueDate }) => dueDate),
    ['2027-02-28', '2027-02-01'],
  );
});

test('pages return each expense once when due dates are equal', async () => {
  const { treasurer, team } = await server.createClub();
  for (const label of ['A', 'B', 'C']) await createExpense(treasurer, team, { label });
  const firstPage = await treasurer.get('/expenses?limit=2');
  const lastPage = await treasurer.get(`/expenses?limit=2&cursor=${firstPage.next}`);
  const labels = [...firstPage.items, ...lastPage.items].map(({ label }) => label);
  assert.deepEqual(labels.sort(), ['A', 'B', 'C']);
  assert.equal(lastPage.next, null);
});

test('the summary covers the whole period, not the page', async () => {
  const { treasurer, team } = await server.createClub();
  for (const dueDate of ['2026-12-31', '2027-01-01', '2027-01-02']) {
    await createExpense(treasurer, team, { dueDate });
  }
  const { summary } = await treasurer.get('/expenses?from=2027-01-01&limit=1');
  assert.deepEqual(summary, { collected: 0, outstanding: 6000, unpaidCount: 6, upcoming: 0 });
});

test("the list covers all the caller's teams unless teamId is given, by their role in each", async () => {
  const { admin, member, team } = await server.createClub();
  const otherTeam = await member.post('/teams', { name: 'Omiya TTC' });
  await createExpense(admin, team);
  await createExpense(member, otherTeam, { amount: 50 });
  assert.equal((await member.get('/expenses')).summary.outstanding, 1050);
  assert.equal((await member.get(`/expenses?teamId=${otherTeam.id}`)).summary.outstanding, 50);
});

test('a list row equals the detail without its lines', async () => {
  const { admin, member, expensePath, getPaymentPath } = await createClubWithPractice(server, {
    expense: GYM_FEE,
  });
  await admin.put(getPaymentPath(member), { status: 'paid' });
  const { payments, attendeeIds, membersWithoutLine, ...expected } = await admin.get(expensePath);
  assert.deepEqual((await admin.get('/expenses')).items, [expected]);
});

test("an expense carries its event's title and date", async () => {
  const { event } = await createClubWithPractice(server, { expense: GYM_FEE });
  assert.deepEqual([event.expense.eventTitle, event.expense.eventDate], ['Practice', '2027-01-09']);
});

test('a removed member gets no line on a new expense', async () => {
  const { admin, member, team } = await server.createClub();
  await admin.delete(`/teams/${team.id}/members/${member.id}`);
  assert.equal((await createExpense(admin, team)).totalCount, 2);
});

test('a repeated create returns the first result', async () => {
  const { admin, team } = await server.createClub();
  const expense = await createExpense(admin, team, { id: randomUUID() });
  assert.deepEqual(await createExpense(admin, team, { id: expense.id, amount: 5 }), expense);
});

test('a repeated create does not restore a deleted expense', async () => {
  const { admin, team } = await server.createClub();
  const { id } = await createExpense(admin, team, { id: randomUUID() });
  await admin.delete(`/expenses/${id}`);
  await assert.rejects(createExpense(admin, team, { id }), { status: 404 });
});
