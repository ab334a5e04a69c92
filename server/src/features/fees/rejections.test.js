import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { GYM_FEE, createClubWithPractice } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const { admin, member, team, join, event, expensePath, getPaymentPath } =
  await createClubWithPractice(server, { expense: GYM_FEE });
const { admin: outsider, team: otherTeam } = await server.createClub('Omiya TTC');
const removedMember = await join('Removed');
await admin.delete(`/teams/${team.id}/members/${removedMember.id}`);

const NEW_EXPENSE = { ...GYM_FEE, teamId: team.id, dueDate: '2027-01-31' };
const WRITES = {
  'creating an expense': (user) => user.post('/expenses', NEW_EXPENSE),
  'editing an expense': (user) => user.patch(expensePath, { amount: 1 }),
  'deleting an expense': (user) => user.delete(expensePath),
  'adding a line': (user) => user.post(`${expensePath}/payments`, { userId: member.id }),
  'marking a line': (user) => user.put(getPaymentPath(member), { status: 'paid' }),
};
const READS = {
  'reading an expense': (user) => user.get(expensePath),
  "listing the team's expenses": (user) => user.get(`/expenses?teamId=${team.id}`),
};

for (const [description, sendRequest] of Object.entries(WRITES)) {
  test(`${description} gets 403 for a plain member`, async () => {
    await assert.rejects(sendRequest(member), { status: 403 });
  });
}

for (const [description, sendRequest] of Object.entries({ ...WRITES, ...READS })) {
  test(`${description} gets 404 for an outsider or a removed member`, async () => {
    await assert.rejects(sendRequest(outsider), { status: 404 });
    await assert.rejects(sendRequest(removedMember), { status: 404 });
  });
}

test("an expense cannot be attached to another team's event", async () => {
  await assert.rejects(
    outsider.post('/expenses', { ...GYM_FEE, teamId: otherTeam.id, eventId: event.id }),
    { status: 404 },
  );
});

test("a create with the id of another team's expense leaves that expense unchanged", async () => {
  const input = { ...NEW_EXPENSE, id: event.expenseId, teamId: otherTeam.id, amount: 5 };
  await assert.rejects(outsider.post('/expenses', input), { status: 404 });
  assert.deepEqual(await admin.get(expensePath), event.expense);
});

test('a line cannot be added for an outsider', async () => {
  await assert.rejects(admin.post(`${expensePath}/payments`, { userId: outsider.id }), {
    status: 404,
  });
});

test('a standalone expense needs a due date', async () => {
  await assert.rejects(admin.post('/expenses', { ...GYM_FEE, teamId: team.id }), {
    fields: { dueDate: { code: 'required' } },
  });
});

for (const values of [
  { amount: 0 },
  { amount: 1_000_001 },
  { amount: 10.5 },
  { amount: '1000' },
  { amount: null },
  { label: ' ' },
  { dueDate: '2027-02-30' },
  { dueDate: '0000-01-01' },
  { kind: 'fine' },
]) {
  test(`a create or an edit with ${JSON.stringify(values)} gets 400`, async () => {
    await assert.rejects(admin.post('/expenses', { ...NEW_EXPENSE, ...values }), { status: 400 });
    await assert.rejects(admin.patch(expensePath, values), { status: 400 });
  });
}

for (const body of [
  {},
  { status: 'toggle' },
  { status: 'paid', paidAt: '2027-01-07' },
  { note: '\0' },
]) {
  test(`the payment change ${JSON.stringify(body)} gets 400`, async () => {
    await assert.rejects(admin.put(getPaymentPath(member), body), { status: 400 });
  });
}

for (const query of [
  'from=2027-02-01&to=2027-01-31',
  'from=today',
  'teamId=1',
  'limit=201',
  'cursor=abc',
]) {
  test(`the list query ${query} gets 400`, async () => {
    await assert.rejects(admin.get(`/expenses?${query}`), { status: 400 });
  });
}
