import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  GYM_FEE,
  PRACTICE,
  createClubWithPractice,
  listEvents,
} from '../../../../test/support/practices.js';
import { startTestServer, waitForChange } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const signUpSoloPlayer = async () => {
  const user = await server.signUp();
  const [calendar] = (await user.get('/calendars')).items;
  const createEvent = (overrides) =>
    user.post('/events', { ...PRACTICE, calendarId: calendar.id, ...overrides });
  return { user, calendar, createEvent };
};

const listTitles = async (...args) => (await listEvents(...args)).map(({ title }) => title);

test('personal and team events are listed together, by start', async () => {
  const { member } = await createClubWithPractice(server);
  const [calendar] = (await member.get('/calendars')).items;
  await member.post('/events', {
    ...PRACTICE,
    calendarId: calendar.id,
    title: 'Lesson',
    start: '2027-01-09T10:00:00+09:00',
  });
  assert.deepEqual(await listTitles(member), ['Lesson', 'Practice']);
});

test("events carry their personal calendar's chosen colour", async () => {
  const { user, calendar, createEvent } = await signUpSoloPlayer();
  await user.patch(`/calendars/${calendar.id}`, { color: '#ff7eb0' });
  assert.equal((await createEvent()).calendarColor, '#FF7EB0');
});

test('a range is half-open', async () => {
  const { user, createEvent } = await signUpSoloPlayer();
  await createEvent();
  assert.deepEqual(await listTitles(user, PRACTICE.start, PRACTICE.end), ['Practice']);
  assert.deepEqual(await listTitles(user, '2027-01-01T00:00:00Z', PRACTICE.start), []);
  assert.deepEqual(await listTitles(user, PRACTICE.end, '2027-02-01T00:00:00Z'), []);
});

test('a range includes events that started before it, once each', async () => {
  const { user, createEvent } = await signUpSoloPlayer();
  const startDays = ['2020-01-01', '2026-12-24', '2026-12-25', '2026-12-26', '2026-12-31'];
  for (const start of startDays)
    await createEvent({ title: start, allDay: true, start, end: '2027-01-02' });
  assert.deepEqual(await listTitles(user), startDays);
});

for (const [city, offset] of [
  ['Los Angeles', '-08:00'],
  ['Auckland', '+13:00'],
]) {
  test(`an all-day event keeps its date in ${city}`, async () => {
    const { user, createEvent } = await signUpSoloPlayer();
    await createEvent({ allDay: true, start: '2027-02-01', end: '2027-02-02' });
    const [event] = await listEvents(
      user,
      `2027-02-01T00:00${offset}`,
      `2027-02-02T00:00${offset}`,
    );
    assert.deepEqual([event.start, event.end], ['2027-02-01', '2027-02-02']);
  });
}

test('a personal event has no attendance or expense', async () => {
  const { createEvent } = await signUpSoloPlayer();
  await assert.rejects(createEvent({ attendanceEnabled: true, expense: GYM_FEE }), {
    fields: { attendanceEnabled: { code: 'teamOnly' }, expense: { code: 'teamOnly' } },
  });
});

test('a repeated create returns the first result', async () => {
  const { createEvent } = await signUpSoloPlayer();
  const event = await createEvent({ id: randomUUID() });
  assert.deepEqual(await createEvent({ id: event.id, title: 'Other' }), event);
});

test('a repeated create does not restore a deleted event', async () => {
  const { user, createEvent } = await signUpSoloPlayer();
  const { id } = await createEvent({ id: randomUUID() });
  await user.delete(`/events/${id}`);
  await assert.rejects(createEvent({ id }), { status: 404 });
});

test('an edit keeps the fields that it omits', async () => {
  const { admin, event, eventPath } = await createClubWithPractice(server, {
    place: 'Gym',
    note: 'Bring balls',
    responseDeadline: '2027-01-08T00:00:00Z',
    expense: GYM_FEE,
  });
  const updated = await admin.patch(eventPath, { end: '2027-01-09T13:00:00Z' });
  assert.deepEqual(updated, {
    ...event,
    end: '2027-01-09T13:00:00.000Z',
    updatedAt: updated.updatedAt,
  });
});

test('an edit from a stale copy is rejected', async () => {
  const { admin, event, eventPath } = await createClubWithPractice(server);
  const { updatedAt } = event;
  await admin.patch(eventPath, { title: 'First', updatedAt });
  await assert.rejects(admin.patch(eventPath, { title: 'Second', updatedAt }), {
    status: 409,
    code: 'staleEdit',
  });
});

test('of concurrent creates in a month with 199 events, one succeeds', async () => {
  const { user, createEvent } = await signUpSoloPlayer();
  for (let index = 0; index < 199; index += 1) await createEvent();
  const results = await Promise.allSettled([createEvent(), createEvent(), createEvent()]);
  const errorCodes = results.flatMap(({ reason }) => reason?.code ?? []);
  assert.deepEqual(errorCodes, ['monthFull', 'monthFull']);
  assert.equal((await listEvents(user)).length, 200);
});

test('a team calendar with 200 events in January', async (context) => {
  const { admin, team, eventPath } = await createClubWithPractice(server);
  const createEvent = (overrides) =>
    admin.post('/events', { ...PRACTICE, calendarId: team.calendarId, ...overrides });
  for (let index = 1; index < 200; index += 1) await createEvent();

  await context.test('accepts an event that starts in February in TIME_ZONE', async () => {
    await assert.doesNotReject(
      createEvent({ start: '2027-01-31T15:00:00Z', end: '2027-01-31T16:00:00Z' }),
    );
  });

  await context.test('rejects a move into January', async () => {
    const { id } = await createEvent({
      start: '2027-03-01T10:00:00Z',
      end: '2027-03-01T11:00:00Z',
    });
    await assert.rejects(admin.patch(`/events/${id}`, PRACTICE), {
      status: 409,
      code: 'monthFull',
      details: { max: 200 },
    });
  });

  await context.test('accepts a move within January', async () => {
    await assert.doesNotReject(admin.patch(eventPath, { start: '2027-01-08T10:00:00Z' }));
  });
});

test("an event edit is broadcast to teammates' sockets", async () => {
  const { admin, member, event, eventPath } = await createClubWithPractice(server);
  const socket = await server.connect(member);
  await admin.patch(eventPath, { title: 'Match day' });
  assert.ok(await waitForChange(socket, 'schedule', event.id));
});

test("a personal event is broadcast to its owner's sockets", async () => {
  const { user, createEvent } = await signUpSoloPlayer();
  const socket = await server.connect(user);
  const event = await createEvent();
  assert.ok(await waitForChange(socket, 'schedule', event.id));
});
