import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { buildAttendanceTable } from '@takkyu/core/attendanceTable/table.js';
import { createClubWithPractice, PRACTICE } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
const startTime = server.clock.now().toISOString();
beforeEach(() => server.clock.set(startTime));
after(server.stop);

const createClub = async () => {
  const club = await createClubWithPractice(server);
  const path = `/teams/${club.team.id}/attendance`;
  const { calendarId } = club.team;
  return {
    ...club,
    path,
    getTable: async () =>
      buildAttendanceTable(await club.member.get(`${path}?month=2027-01-01`), server.clock.now()),
    createEvent: (overrides) =>
      club.admin.post('/events', {
        ...PRACTICE,
        calendarId,
        attendanceEnabled: true,
        ...overrides,
      }),
  };
};

const AFTER_PRACTICE = '2027-01-12T12:00:00+09:00';
const AFTER_CAMP = '2027-02-02T00:00:00+09:00';
const CAMP = { title: 'Camp', allDay: true, start: '2027-01-30', end: '2027-02-02' };

test("a column's totals equal the event's tally", async () => {
  const { admin, member, treasurer, eventPath, getAnswerPath, getTable } = await createClub();
  await member.put(getAnswerPath(member), { answer: 'yes' });
  await admin.put(getAnswerPath(treasurer), { answer: 'maybe' });
  assert.deepEqual((await getTable()).events[0].tally, (await admin.get(eventPath)).tally);
});

test('an event belongs to the month of its start in TIME_ZONE', async () => {
  const { createEvent, getTable } = await createClub();
  await createEvent(CAMP);
  await createEvent({
    title: 'First',
    start: '2027-01-01T00:00+09:00',
    end: '2027-01-01T01:00+09:00',
  });
  await createEvent({
    title: 'Next',
    start: '2027-02-01T00:00+09:00',
    end: '2027-02-01T01:00+09:00',
  });
  assert.deepEqual(
    (await getTable()).events.map(({ title }) => title),
    ['First', 'Practice', 'Camp'],
  );
});

test('cancelled events and events without attendance have no column', async () => {
  const { admin, eventPath, createEvent, getTable } = await createClub();
  await createEvent({ attendanceEnabled: false });
  await admin.put(`${eventPath}/cancellation`, {});
  assert.deepEqual((await getTable()).events, []);
});

test('the rate excludes upcoming events', async () => {
  const { member, getAnswerPath, createEvent, getTable } = await createClub();
  await createEvent(CAMP);
  await member.put(getAnswerPath(member), { answer: 'yes' });
  server.clock.set(AFTER_PRACTICE);
  const { rows } = await getTable();
  assert.equal(rows.find(({ userId }) => userId === member.id).ratePercent, 100);
});

test('there is no rate until an event has ended', async () => {
  const { getTable } = await createClub();
  assert.equal((await getTable()).rows[0].ratePercent, null);
});

test('the rate excludes events that ended before the member joined', async () => {
  const { join, createEvent, getTable } = await createClub();
  const camp = await createEvent(CAMP);
  server.clock.set(AFTER_PRACTICE);
  const newcomer = await join('Haru Sano');
  await newcomer.put(`/events/${camp.id}/attendance/${newcomer.id}`, { answer: 'yes' });
  server.clock.set(AFTER_CAMP);
  const { cells, ratePercent } = (await getTable()).rows.at(-1);
  assert.deepEqual({ cells, ratePercent }, { cells: [null, 'yes'], ratePercent: 100 });
});

test('the CSV has symbols, rates and totals, and no formula', async () => {
  const { member, path, getAnswerPath, createEvent } = await createClub();
  await createEvent(CAMP);
  await member.put(getAnswerPath(member), { answer: 'yes' });
  await member.patch('/me', { displayName: '=1+1', language: 'ja' });
  server.clock.set(AFTER_PRACTICE);
  const csv = await member.get(`${path}.csv?month=2027-01-01`);
  assert.deepEqual(csv.trim().split('\r\n'), [
    '"名前","2027-01-09 19:00 Practice","2027-01-30 Camp","参加回数","開催済みの回数","参加率（%）"',
    `"'=1+1","○",,1,1,100`,
    '"Aoi Mori",,,0,1,0',
    '"Kenji Ono",,,0,1,0',
    '"参加",1,0,,,',
    '"不参加",0,0,,,',
    '"未定",0,0,,,',
    '"未回答",2,3,,,',
  ]);
});

test('the CSV is in the requested language', async () => {
  const { member, path } = await createClub();
  assert.match(await member.get(`${path}.csv?month=2027-01-01&language=en`), /"No reply"/);
});

test('an outsider gets 404 for both formats', async () => {
  const { path } = await createClub();
  const outsider = await server.signUp();
  await assert.rejects(outsider.get(`${path}?month=2027-01-01`), { status: 404 });
  await assert.rejects(outsider.get(`${path}.csv?month=2027-01-01`), { status: 404 });
});

test('an invalid month is rejected', async () => {
  const { admin, path } = await createClub();
  await assert.rejects(admin.get(`${path}?month=2027-13-01`), { code: 'invalidInput' });
});
