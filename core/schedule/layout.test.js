import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { listDays } from '../common/dates.js';
import { getEventDays, layOutAllDayEvents, layOutTimedEvents, listAgendaRows } from './layout.js';

const WEEK = listDays('2027-01-03', 7);

const buildTimed = (id, start, end) => ({
  id,
  allDay: false,
  start: new Date(`2027-${start}`).toISOString(),
  end: new Date(`2027-${end}`).toISOString(),
});
const buildAllDay = (id, start, end) => ({ id, allDay: true, start, end });

const formatBlock = ({ event, from, to, lane, laneCount }) =>
  `${event.id} ${from}-${to} ${lane}/${laneCount}`;
const listBlocks = (events, days) =>
  layOutTimedEvents(events, days).map(({ blocks }) => blocks.map(formatBlock));

beforeEach(() => {
  process.env.TZ = 'Asia/Tokyo';
});

test('overlapping events share the width and reuse a free lane', () => {
  const events = [
    buildTimed('a', '01-07T09:00', '01-07T11:00'),
    buildTimed('b', '01-07T10:00', '01-07T12:00'),
    buildTimed('c', '01-07T11:00', '01-07T13:00'),
  ];
  assert.deepEqual(listBlocks(events, ['2027-01-07']), [
    ['a 540-660 0/2', 'b 600-720 1/2', 'c 660-780 0/2'],
  ]);
});

test('consecutive events each take the full width', () => {
  const events = [
    buildTimed('a', '01-07T09:00', '01-07T10:00'),
    buildTimed('b', '01-07T10:00', '01-07T11:00'),
  ];
  assert.deepEqual(listBlocks(events, ['2027-01-07']), [['a 540-600 0/1', 'b 600-660 0/1']]);
});

test('an event across midnight has a block on both days', () => {
  const events = [buildTimed('a', '01-07T22:00', '01-08T02:00')];
  assert.deepEqual(listBlocks(events, listDays('2027-01-07', 2)), [
    ['a 1320-1440 0/1'],
    ['a 0-120 0/1'],
  ]);
});

test('an event that ends at midnight is absent from the next day', () => {
  const events = [buildTimed('a', '01-07T22:00', '01-08T00:00')];
  assert.deepEqual(listBlocks(events, listDays('2027-01-07', 2)), [['a 1320-1440 0/1'], []]);
});

test('a short event gets a readable block inside its day', () => {
  const events = [buildTimed('a', '01-07T23:50', '01-07T23:55')];
  assert.deepEqual(listBlocks(events, ['2027-01-07']), [['a 1410-1440 0/1']]);
});

test('blocks follow the wall clock on a daylight saving transition', () => {
  process.env.TZ = 'America/Los_Angeles';
  const events = [buildTimed('a', '03-14T09:00', '03-14T10:00')];
  assert.deepEqual(listBlocks(events, ['2027-03-14']), [['a 540-600 0/1']]);
});

test('all-day events are clipped to the week and stacked', () => {
  const events = [
    buildAllDay('break', '2026-12-29', '2027-01-05'),
    buildAllDay('camp', '2027-01-04', '2027-01-20'),
    buildAllDay('earlier', '2027-01-02', '2027-01-03'),
  ];
  assert.deepEqual(layOutAllDayEvents(events, WEEK).map(formatBlock), [
    'break 0-2 0/2',
    'camp 1-7 1/2',
  ]);
});

for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`an all-day event keeps its date in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    assert.deepEqual(getEventDays(buildAllDay('cup', '2027-01-24', '2027-01-25')), {
      firstDay: '2027-01-24',
      lastDay: '2027-01-24',
    });
  });
}

test('the agenda lists an event of several days once', () => {
  const rows = listAgendaRows([buildAllDay('break', '2026-12-29', '2027-01-06')], WEEK);
  assert.deepEqual(
    rows.map(({ day }) => day),
    ['2027-01-03'],
  );
});

test('the agenda puts all-day events before timed ones', () => {
  const events = [
    buildTimed('drills', '01-07T06:00', '01-07T07:00'),
    buildAllDay('cup', '2027-01-07', '2027-01-08'),
  ];
  assert.deepEqual(
    listAgendaRows(events, WEEK).map(({ event }) => event.id),
    ['cup', 'drills'],
  );
});
