import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { listDays } from '@takkyu/core/common/dates.js';
import { listNotices } from '../support/notifications.js';
import {
  buildOccurrence,
  createClubWithSeries,
  GYM_FEE,
  listEvents,
} from '../support/practices.js';
import { testContract } from './testContract.js';

const listValues = async (user, field) => (await listEvents(user)).map((event) => event[field]);

const buildSeriesInput = (team, [firstDay, ...otherDays]) => ({
  id: randomUUID(),
  calendarId: team.calendarId,
  title: 'Practice',
  ...buildOccurrence(firstDay),
  otherOccurrences: otherDays.map(buildOccurrence),
});

testContract('each date of a series has its own fee, due on that date', async (backend) => {
  const { admin, paths } = await createClubWithSeries(backend, { expense: GYM_FEE });
  const details = await Promise.all(paths.map((path) => admin.get(path)));
  assert.deepEqual(
    details.map(({ expense }) => expense.dueDate),
    ['2027-01-09', '2027-01-13', '2027-01-23'],
  );
});

testContract('a series is announced in one notice', async (backend) => {
  const { member } = await createClubWithSeries(backend);
  const notices = await listNotices(member);
  assert.deepEqual(
    notices.map(({ kind, data }) => [kind, data.otherCount]),
    [['eventCreated', 2]],
  );
});

testContract('a repeated create revives no deleted date', async ({ createClub }) => {
  const { admin, team } = await createClub();
  const input = buildSeriesInput(team, ['2027-01-09', '2027-01-13']);
  await admin.post('/events', input);
  await admin.delete(`/events/${(await listEvents(admin))[1].id}`);
  await admin.post('/events', input);
  assert.deepEqual(await listValues(admin, 'id'), [input.id]);
});

testContract(
  'a series that would pass 200 events in a month is refused whole',
  async ({ createClub }) => {
    const { admin, team } = await createClub();
    for (let index = 0; index < 7; index += 1) {
      await admin.post('/events', buildSeriesInput(team, listDays('2027-02-01', 28)));
    }
    await assert.rejects(admin.post('/events', buildSeriesInput(team, listDays('2027-01-31', 6))), {
      code: 'monthFull',
    });
    assert.deepEqual(await listEvents(admin), []);
  },
);

for (const [name, otherOccurrences] of Object.entries({
  'an end before its start': [{ ...buildOccurrence('2027-01-13'), end: '2027-01-13T00:00:00Z' }],
  'a day instead of an instant': [{ start: '2027-01-13', end: '2027-01-14' }],
  'a duplicate start': [buildOccurrence('2027-01-09')],
  'a null occurrence': [null],
  '61 dates': listDays('2027-01-10', 60).map(buildOccurrence),
})) {
  testContract(`a series with ${name} is refused whole`, async ({ createClub }) => {
    const { admin, team } = await createClub();
    const input = { ...buildSeriesInput(team, ['2027-01-09']), otherOccurrences };
    await assert.rejects(admin.post('/events', input), { code: 'invalidInput' });
    assert.deepEqual(await listEvents(admin), []);
  });
}

testContract('editing one date leaves the others unchanged', async (backend) => {
  const { admin, events, paths } = await createClubWithSeries(backend);
  await admin.patch(paths[1], { title: 'Doubles', ...buildOccurrence('2027-01-14') });
  const [first, , last] = await listEvents(admin);
  assert.deepEqual([first, last], [events[0], events[2]]);
});

testContract('andLater applies a new time of day and keeps each later date', async (backend) => {
  const { admin, paths } = await createClubWithSeries(backend);
  await admin.patch(`${paths[1]}?andLater=true`, {
    ...buildOccurrence('2027-01-14'),
    start: '2027-01-14T18:00:00+09:00',
  });
  assert.deepEqual(await listValues(admin, 'start'), [
    '2027-01-09T10:00:00.000Z',
    '2027-01-14T09:00:00.000Z',
    '2027-01-23T09:00:00.000Z',
  ]);
});

testContract("andLater keeps each later date in the caller's timeZone", async (backend) => {
  const { admin, paths } = await createClubWithSeries(backend);
  // 16:00 in London is 01:00 on the next day in Tokyo.
  await admin.patch(`${paths[1]}?andLater=true&timeZone=Europe/London`, {
    start: '2027-01-13T16:00:00Z',
    end: '2027-01-13T18:00:00Z',
  });
  assert.equal((await admin.get(paths[2])).start, '2027-01-23T16:00:00.000Z');
});

for (const timeZone of ['Mars/Olympus', '']) {
  testContract(`andLater refuses the timeZone "${timeZone}"`, async (backend) => {
    const { admin, paths } = await createClubWithSeries(backend);
    const path = `${paths[1]}?andLater=true&timeZone=${timeZone}`;
    await assert.rejects(admin.patch(path, { title: 'Doubles' }), { code: 'invalidInput' });
  });
}

testContract('andLater sets each deadline relative to its own date', async (backend) => {
  const { admin, paths } = await createClubWithSeries(backend);
  await admin.patch(`${paths[1]}?andLater=true`, { responseDeadline: '2027-01-11T12:00:00Z' });
  assert.equal((await admin.get(paths[2])).responseDeadline, '2027-01-21T12:00:00.000Z');
});

testContract('andLater keeps the fields that were not edited', async (backend) => {
  const { admin, paths } = await createClubWithSeries(backend);
  await admin.patch(paths[2], { place: 'Civic Hall' });
  await admin.patch(`${paths[0]}?andLater=true`, { title: 'Doubles' });
  const { title, place } = await admin.get(paths[2]);
  assert.deepEqual([title, place], ['Doubles', 'Civic Hall']);
});

testContract('andLater skips a cancelled date', async (backend) => {
  const { admin, paths } = await createClubWithSeries(backend);
  const cancelled = await admin.put(`${paths[1]}/cancellation`, {});
  await admin.patch(`${paths[0]}?andLater=true`, { title: 'Doubles' });
  assert.deepEqual(await admin.get(paths[1]), cancelled);
});

testContract('deleting with andLater keeps earlier dates', async (backend) => {
  const { admin, events, paths } = await createClubWithSeries(backend);
  await admin.delete(`${paths[1]}?andLater=true`);
  assert.deepEqual(await listEvents(admin), [events[0]]);
});

testContract('deleting with andLater reports the paid lines of every date', async (backend) => {
  const { admin, member, events, paths } = await createClubWithSeries(backend, {
    expense: GYM_FEE,
  });
  for (const { expenseId } of events.slice(1)) {
    await admin.put(`/expenses/${expenseId}/payments/${member.id}`, { status: 'paid' });
  }
  await assert.rejects(admin.delete(`${paths[0]}?andLater=true`), {
    code: 'confirmationNeeded',
    details: { paidCount: 2, paidAmount: 2000 },
  });
  assert.equal((await listEvents(admin)).length, 3);
});
