import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { toZonedDay, toZonedInstant } from '../../platform/timeZone.js';

/** Builds the `zone` argument of the rules in core/schedule. */
export const createZone = (timeZone) => ({
  toDay: (instant) => toZonedDay(instant, timeZone),
  toInstant: (day) => toZonedInstant(day, timeZone),
  addDays: (instant, dayCount) => {
    const zonedDate = addDays(new TZDate(new Date(instant), timeZone), dayCount);
    return new Date(zonedDate.getTime()).toISOString();
  },
});
