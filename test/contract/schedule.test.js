import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createClubWithPractice, GYM_FEE, PRACTICE } from '../support/practices.js';
import { waitForChange } from '../support/server.js';
import { testContract, testParity } from './testContract.js';

const createPractice = async (backend, overrides) => {
  const club = await createClubWithPractice(backend, { expense: GYM_FEE, ...overrides });
  return { ...club, answerPath: club.getAnswerPath(club.member) };
};

const getPersonalCalendarId = async (user) => (await user.get('/calendars')).items[0].id;

testParity('GET /calendars', async ({ createClub }) =>
  (await createClub()).member.get('/calendars'),
);

testParity('PATCH /calendars/:id', async ({ signUp }) => {
  const user = await signUp();
  return user.patch(`/calendars/${await getPersonalCalendarId(user)}`, { color: '#FF7EB0' });
});

testParity('POST /events', async (backend) => (await createPractice(backend)).event);

testParity('GET /events', async (backend) => {
  const { member, answerPath } = await createPractice(backend);
  const trip = { calendarId: await getPersonalCalendarId(member), title: 'Trip', allDay: true };
  await member.post('/events', { ...trip, start: '2026-12-20', end: '2027-01-01' });
  await member.post('/events', { ...trip, start: '2026-12-21', end: '2027-01-02' });
  await member.put(answerPath, { answer: 'maybe' });
  return member.get('/events?from=2026-12-31T15:00:00Z&to=2027-01-31T15:00:00Z');
});

testParity('GET /events/:id after an admin answered for the member', async (backend) => {
  const { admin, member, eventPath, answerPath } = await createPractice(backend);
  await admin.put(answerPath, { answer: 'no' });
  return member.get(eventPath);
});

for (const [description, changes] of [
  ['a new date', { allDay: true, start: '2027-02-06', end: '2027-02-07' }],
  ['a new amount', { expense: { ...GYM_FEE, amount: 800 } }],
  ['attendance and expense off', { attendanceEnabled: false, expense: null }],
]) {
  testParity(`PATCH /events/:id with ${description}`, async (backend) => {
    const { admin, eventPath } = await createPractice(backend);
    return admin.patch(eventPath, changes);
  });
}

testParity('GET /events/:id after a treasurer attached an expense', async (backend) => {
  const { team, treasurer, event, eventPath } = await createPractice(backend, { expense: null });
  await treasurer.post('/expenses', { ...GYM_FEE, teamId: team.id, eventId: event.id });
  return treasurer.get(eventPath);
});

testParity('PUT /events/:id/attendance/:userId out of order', async (backend) => {
  const { member, answerPath } = await createPractice(backend);
  const stamp = { outboxId: randomUUID(), queuedMs: 5000 };
  return [
    await member.put(answerPath, { answer: 'yes', stamp: { ...stamp, seq: 2 } }),
    await member.put(answerPath, { answer: 'no', stamp: { ...stamp, seq: 1 } }),
  ];
});

testContract('only admins edit team events', async (backend) => {
  const { treasurer, eventPath } = await createPractice(backend);
  await assert.rejects(treasurer.patch(eventPath, { title: 'Match' }), { status: 403 });
});

testContract('a non-member cannot read an event', async (backend) => {
  const { eventPath } = await createPractice(backend);
  await assert.rejects((await backend.signUp()).get(eventPath), { status: 404 });
});

testContract('a stale event edit is rejected', async (backend) => {
  const { admin, event, eventPath } = await createPractice(backend);
  await admin.patch(eventPath, { title: 'Match' });
  const staleChanges = { title: 'Drills', updatedAt: event.updatedAt };
  await assert.rejects(admin.patch(eventPath, staleChanges), { status: 409, code: 'staleEdit' });
});

testContract('an unconfirmed removal of paid lines changes nothing', async (backend) => {
  const { admin, event, eventPath } = await createPractice(backend);
  await admin.put(`/expenses/${event.expenseId}/payments/${admin.id}`, { status: 'paid' });
  const expected = await admin.get(eventPath);
  await assert.rejects(admin.patch(eventPath, { title: 'Match', expense: null }), {
    code: 'confirmationNeeded',
  });
  assert.deepEqual(await admin.get(eventPath), expected);
});

testContract('deleting an event deletes its expense', async (backend) => {
  const { admin, event, eventPath } = await createPractice(backend);
  await admin.delete(eventPath);
  await assert.rejects(admin.get(eventPath), { status: 404 });
  await assert.rejects(admin.get(`/expenses/${event.expenseId}`), { status: 404 });
});

testContract('answers close at the start', async (backend) => {
  const { member, answerPath } = await createPractice(backend);
  backend.clock.set(PRACTICE.start);
  await assert.rejects(member.put(answerPath, { answer: 'yes' }), { code: 'answersClosed' });
});

testContract('only admins answer for others', async (backend) => {
  const { treasurer, answerPath } = await createPractice(backend);
  await assert.rejects(treasurer.put(answerPath, { answer: 'yes' }), { status: 403 });
});

testContract('members are notified of an edit', async (backend) => {
  const { admin, member, event, eventPath } = await createPractice(backend);
  const socket = await backend.connect(member);
  await admin.patch(eventPath, { title: 'Match' });
  await assert.doesNotReject(waitForChange(socket, 'schedule', event.id));
});

testContract('members are notified of an answer', async (backend) => {
  const { admin, member, event, answerPath } = await createPractice(backend);
  const socket = await backend.connect(admin);
  await member.put(answerPath, { answer: 'yes' });
  await assert.doesNotReject(waitForChange(socket, 'attendance', event.id));
});
