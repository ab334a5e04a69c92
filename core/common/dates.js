/** A `day` is a calendar date without a time zone, as YYYY-MM-DD. Days sort lexicographically. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Day arithmetic uses UTC, which has no daylight saving transitions.
const toUtcDay = (timestamp) => new Date(timestamp).toISOString().slice(0, 10);

const padTwoDigits = (number) => String(number).padStart(2, '0');

export const isDay = (text) => {
  const timestamp = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(timestamp) && toUtcDay(timestamp) === text;
};

export const isTimeZone = (timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
};

export const addDays = (day, dayCount) => toUtcDay(Date.parse(day) + dayCount * DAY_MS);

export const countDaysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const listDays = (firstDay, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));

/** Returns 0 for Sunday through 6 for Saturday. */
export const getWeekday = (day) => new Date(day).getUTCDay();

/** Returns the Sunday on or before `day`. */
export const getWeekStart = (day) => addDays(day, -getWeekday(day));

/** Returns the first day of the month that is `monthOffset` months after the month of `day`. */
export const getMonthStart = (day, monthOffset = 0) => {
  const [year, month] = day.split('-').map(Number);
  return toUtcDay(Date.UTC(year, month - 1 + monthOffset));
};

export const getMonthEnd = (day, monthOffset = 0) =>
  addDays(getMonthStart(day, monthOffset + 1), -1);

/** Returns the day of `instant` in the device's time zone. The server uses TIME_ZONE instead. */
export const toLocalDay = (instant) => {
  const date = new Date(instant);
  const month = padTwoDigits(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${padTwoDigits(date.getDate())}`;
};

/** Returns the HH:MM of `instant` in the device's time zone. */
export const toLocalTime = (instant) => {
  const date = new Date(instant);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
};

/** Returns the Date for `day` at `time` (HH:MM) in the device's time zone. */
export const toLocalDate = (day, time = '00:00') => {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes);
};
