import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applySeriesChanges } from '@takkyu/core/schedule/series.js';
import { createZone } from './zone.js';

// Daylight saving time starts on 14 March 2027, between the two events.
const zone = createZone('America/Los_Angeles');
const SCOPE = {
  calendar: { id: 'calendar', teamId: 'team' },
  actor: { now: new Date('2027-03-01') },
  zone,
  callerZone: zone,
};

const toInstant = (text) => new Date(text).toISOString();

const buildPractice = (day, offset) => ({
  calendarId: 'calendar',
  title: 'Practice',
  allDay: false,
  attendanceEnabled: true,
  start: toInstant(`${day}T19:00${offset}`),
  end: toInstant(`${day}T21:00${offset}`),
  responseDeadline: toInstant(`${day}T12:00${offset}`),
  updatedAt: toInstant('2027-02-01'),
});

const FIRST_EVENT = buildPractice('2027-03-10', '-08:00');
const LATER_EVENT = buildPractice('2027-03-17', '-07:00');

const getLaterEventAfter = (changes) =>
  applySeriesChanges([FIRST_EVENT, LATER_EVENT], changes, SCOPE)[1].after;

test('a new start keeps its time of day across a daylight saving transition', () => {
  const { start } = getLaterEventAfter({ start: '2027-03-10T18:00-08:00' });
  assert.equal(start, toInstant('2027-03-17T18:00-07:00'));
});

test('a new deadline keeps its time of day across a daylight saving transition', () => {
  const { responseDeadline } = getLaterEventAfter({ responseDeadline: '2027-03-09T20:00-08:00' });
  assert.equal(responseDeadline, toInstant('2027-03-16T20:00-07:00'));
});

test("a new date with the same deadline leaves a later event's deadline unchanged", () => {
  const { start, end } = buildPractice('2027-03-12', '-08:00');
  assert.equal(getLaterEventAfter({ start, end }).responseDeadline, LATER_EVENT.responseDeadline);
});
