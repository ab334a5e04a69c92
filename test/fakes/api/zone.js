import { toZonedDay, toZonedInstant } from '../../../server/src/platform/timeZone.js';

export const TIME_ZONE = 'Asia/Tokyo';

/** The `zone` argument of the rules in core/schedule, for the server's default TIME_ZONE. */
export const zone = {
  toDay: (instant) => toZonedDay(instant, TIME_ZONE),
  toInstant: (day) => toZonedInstant(day, TIME_ZONE),
};
