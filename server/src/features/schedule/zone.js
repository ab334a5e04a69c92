import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { toZonedDay, toZonedInstant } from '../../platform/timeZone.js';

/** Builds the `zone` argument of the rules in core/schedule. */
export const createZone = ({ TIME_ZONE }) => ({
  toDay: (instant) => toZonedDay(instant, TIME_ZONE),
  toInstant: (day) => toZonedInstant(day, TIME_ZONE),
  addDays: (instant, dayCount) => {
    const zonedDate = addDays(new TZDate(new Date(instant), TIME_ZONE), dayCount);
    return new Date(zonedDate.getTime()).toISOString();
  },
});
