import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planReminders } from './reminders.js';
import { describeNotice } from './wording.js';

const SETTINGS = { pushEnabled: true, eventLeadMinutes: 60 };
const CAMP = {
  eventId: 'camp',
  title: 'Camp',
  allDay: true,
  start: '2027-03-01',
  end: '2027-03-03',
};

const planEvent = (event, pendingAnswers = {}) =>
  planReminders({ events: [event] }, SETTINGS, pendingAnswers);

test('an all-day event reminds at 19:00 on the day before', () => {
  assert.equal(planEvent(CAMP)[0].at, new Date(2027, 1, 28, 19).getTime());
});

test("an all-day event's reminder names its last day", () => {
  assert.equal(describeNotice(planEvent(CAMP)[0], 'ja').body, '3月1日(月)〜3月2日(火)');
});

test('an event answered No has no reminder', () => {
  assert.deepEqual(planEvent({ ...CAMP, myAnswer: 'no' }), []);
});

test('a pending Yes overrides a stored No', () => {
  assert.equal(planEvent({ ...CAMP, myAnswer: 'no' }, { camp: 'yes' }).length, 1);
});
