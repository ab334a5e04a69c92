import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  PRACTICE,
  createClubWithPractice,
  listEvents,
} from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const { admin, treasurer, member, team, join, event, eventPath, getAnswerPath } =
  await createClubWithPractice(server, { responseDeadline: '2027-01-09T00:00:00Z' });
const outsider = await server.signUp();
const removedMember = await join('Removed');
await admin.delete(`/teams/${team.id}/members/${removedMember.id}`);

const NEW_EVENT = { ...PRACTICE, calendarId: team.calendarId };
const RESTRICTED_REQUESTS = {
  'creating an event': (user) => user.post('/events', NEW_EVENT),
  'editing an event': (user) => user.patch(eventPath, { title: 'Changed' }),
  'deleting an event': (user) => user.delete(eventPath),
  'answering for another member': (user) => user.put(getAnswerPath(admin), { answer: 'no' }),
  'recolouring the team calendar': (user) =>
    user.patch(`/calendars/${team.calendarId}`, { color: '#000000' }),
};
const MEMBER_REQUESTS = {
  'reading an event': (user) => user.get(eventPath),
  'repeating a create': (user) => user.post('/events', { ...NEW_EVENT, id: event.id }),
  'answering for oneself': (user) => user.put(getAnswerPath(user), { answer: 'no' }),
};

for (const [description, sendRequest] of Object.entries(RESTRICTED_REQUESTS)) {
  test(`${description} gets 403 for a treasurer or a member`, async () => {
    await assert.rejects(sendRequest(treasurer), { status: 403 });
    await assert.rejects(sendRequest(member), { status: 403 });
  });
}

for (const [description, sendRequest] of Object.entries({
  ...RESTRICTED_REQUESTS,
  ...MEMBER_REQUESTS,
})) {
  test(`${description} gets 404 for an outsider or a removed member`, async () => {
    await assert.rejects(sendRequest(outsider), { status: 404 });
    await assert.rejects(sendRequest(removedMember), { status: 404 });
  });
}

test("a removed member's list omits the team's events", async () => {
  assert.deepEqual(await listEvents(removedMember), []);
});

test('an admin cannot answer for a removed member', async () => {
  await assert.rejects(admin.put(getAnswerPath(removedMember), { answer: 'yes' }), { status: 404 });
});

test("an admin cannot reach a member's personal event", async () => {
  const [calendar] = (await member.get('/calendars')).items;
  const { id } = await member.post('/events', { ...PRACTICE, calendarId: calendar.id });
  await assert.rejects(admin.get(`/events/${id}`), { status: 404 });
  await assert.rejects(admin.delete(`/events/${id}`), { status: 404 });
});

for (const [description, values, fields] of [
  ['a blank title', { title: '　 ' }, { title: { code: 'required' } }],
  [
    'a title of 61 code points',
    { title: '🏓'.repeat(61) },
    { title: { code: 'tooLong', max: 60 } },
  ],
  ['NUL in the note', { note: 'a\0' }, { note: { code: 'unusableCharacter' } }],
  ['an end equal to the start', { end: PRACTICE.start }, { end: { code: 'endNotAfterStart' } }],
  ['a start without an offset', { start: '2027-01-09T19:00:00' }, { start: { code: 'invalid' } }],
  ['an end on 30 February', { end: '2027-02-30T00:00:00Z' }, { end: { code: 'invalid' } }],
  ['a null start', { start: null }, { start: { code: 'required' } }],
  [
    'allDay with instants',
    { allDay: true },
    { start: { code: 'invalid' }, end: { code: 'invalid' } },
  ],
  [
    'a deadline after the start',
    { attendanceEnabled: true, responseDeadline: PRACTICE.end },
    { responseDeadline: { code: 'deadlineAfterStart' } },
  ],
  [
    'an expense without an amount',
    { expense: { label: 'Gym' } },
    { 'expense.amount': { code: 'required' } },
  ],
]) {
  test(`a create or an edit with ${description} gets 400`, async () => {
    await assert.rejects(admin.post('/events', { ...NEW_EVENT, ...values }), {
      status: 400,
      fields,
    });
    await assert.rejects(admin.patch(eventPath, values), { status: 400, fields });
  });
}

test('a value of the wrong type in any event field gets 400', async () => {
  const fields = [
    ...Object.keys(NEW_EVENT),
    'allDay',
    'place',
    'note',
    'attendanceEnabled',
    'responseDeadline',
    'expense',
  ];
  for (const field of fields) {
    for (const value of [1.5, [], { toString: 1 }]) {
      await assert.rejects(admin.post('/events', { ...NEW_EVENT, [field]: value }), {
        status: 400,
      });
      await assert.rejects(admin.patch(eventPath, { [field]: value }), { status: 400 });
    }
  }
});

test('the start cannot move before the stored deadline', async () => {
  await assert.rejects(admin.patch(eventPath, { start: '2027-01-08T00:00:00Z' }), {
    fields: { responseDeadline: { code: 'deadlineAfterStart' } },
  });
});

test('an event cannot move to another calendar', async () => {
  const [calendar] = (await admin.get('/calendars')).items;
  await assert.rejects(admin.patch(eventPath, { calendarId: calendar.id }), {
    fields: { calendarId: { code: 'calendarImmutable' } },
  });
});

test('a range has at most 400 days', async () => {
  await assert.doesNotReject(listEvents(admin, '2027-01-01T00:00:00Z', '2028-02-05T00:00:00Z'));
  await assert.rejects(listEvents(admin, '2027-01-01T00:00:00Z', '2028-02-05T00:00:01Z'), {
    fields: { to: { code: 'rangeTooLong', max: 400 } },
  });
});

test('an inverted range gets 400', async () => {
  await assert.rejects(listEvents(admin, PRACTICE.end, PRACTICE.start), {
    fields: { to: { code: 'rangeInverted' } },
  });
});

for (const body of [{}, { answer: 'late' }, { answer: 'yes', stamp: { seq: 1 } }]) {
  test(`the answer ${JSON.stringify(body)} gets 400`, async () => {
    await assert.rejects(member.put(getAnswerPath(member), body), { status: 400 });
  });
}
