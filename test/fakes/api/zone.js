import { DAY_MS, HOUR_MS } from '@takkyu/core/common/dates.js';

export const TIME_ZONE = 'Asia/Tokyo';
const UTC_OFFSET_MS = 9 * HOUR_MS;

const shiftInstant = (instant, offsetMs) =>
  new Date(new Date(instant).getTime() + offsetMs).toISOString();

/**
 * The `zone` argument of the rules in core/schedule, for the server's default TIME_ZONE. The
 * server's own uses a subclass of Date, which falls back to the host's zone under Jest's fake timers.
 */
export const zone = {
  toDay: (instant) => shiftInstant(instant, UTC_OFFSET_MS).slice(0, 'YYYY-MM-DD'.length),
  toInstant: (day) => shiftInstant(day, -UTC_OFFSET_MS),
  addDays: (instant, dayCount) => shiftInstant(instant, dayCount * DAY_MS),
};
