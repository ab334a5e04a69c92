import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyAnswers, buildAttendanceTable } from './table.js';

const ATTENDANCE = {
  events: ['05', '12', '19'].map((day) => ({ id: day, endsAt: `2027-01-${day}T12:00:00Z` })),
  members: [{ userId: 'mei', joinedAt: '2026-04-01T00:00:00Z', answers: ['yes', 'maybe', 'yes'] }],
};

const getRateAt = (instant) =>
  buildAttendanceTable(ATTENDANCE, new Date(instant)).rows[0].ratePercent;

test('an event counts towards the rate from the instant that it ends', () => {
  assert.deepEqual(['2027-01-19T11:59:59Z', '2027-01-19T12:00:00Z'].map(getRateAt), [50, 67]);
});

test('a new answer replaces only its own cell', () => {
  const { members } = applyAnswers(ATTENDANCE, [{ eventId: '12', userId: 'mei', answer: 'no' }]);
  assert.deepEqual(members[0].answers, ['yes', 'no', 'yes']);
});
