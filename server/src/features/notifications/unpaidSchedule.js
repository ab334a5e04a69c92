import { addDays, getWeekStart } from '@takkyu/core/common/dates.js';
import { toZonedDay, toZonedInstant } from '../../platform/timeZone.js';

const REMINDER_HOUR = 9;

/** Returns the notice `{key, kind, at}` of the first Monday 09:00 at or after the Date `instant`. */
export const getNextUnpaidReminder = (instant, timeZone) => {
  const monday = addDays(getWeekStart(toZonedDay(instant, timeZone)), 1);
  return [monday, addDays(monday, 7)]
    .map((day) => ({
      key: `unpaidFees/${day}`,
      kind: 'unpaidFees',
      at: toZonedInstant(day, timeZone, REMINDER_HOUR),
    }))
    .find(({ at }) => new Date(at) >= instant);
};
