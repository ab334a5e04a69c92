import {
  notificationsSlice,
  selectIsNoticeShown,
  unpaidReminderScheduled,
} from './notificationsSlice';

const REMINDER = { key: 'unpaidFees/2027-01-11', at: 100 };
const SCHEDULE_ACTION = unpaidReminderScheduled({ reminder: REMINDER, now: 0 });

const isShownAfter = (actions, now) => {
  const notifications = [SCHEDULE_ACTION, ...actions].reduce(notificationsSlice.reducer, undefined);
  return selectIsNoticeShown({ notifications }, REMINDER.key, now);
};

test("the server's Monday notice counts as shown once the device's reminder is due", () => {
  expect(isShownAfter([], 99)).toBe(false);
  expect(isShownAfter([], 100)).toBe(true);
});

test('a reminder that was due stays shown after replanning', () => {
  expect(isShownAfter([unpaidReminderScheduled({ now: 150 })], 200)).toBe(true);
});

test('a reminder cancelled before it was due does not count as shown', () => {
  expect(isShownAfter([unpaidReminderScheduled({ now: 50 })], 200)).toBe(false);
});
