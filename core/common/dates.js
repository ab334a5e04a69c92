/** A "day" is a date with no zone, written YYYY-MM-DD. Days compare correctly as text. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Days are counted in UTC, where each is as long as the next.
const dayAt = (milliseconds) => new Date(milliseconds).toISOString().slice(0, 10);

const twoDigits = (number) => String(number).padStart(2, '0');

export const isDay = (text) => {
  const milliseconds = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(milliseconds) && dayAt(milliseconds) === text;
};

export const addDays = (day, count) => dayAt(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

/** The first day of the month that lies `offset` months from the one holding `day`. */
export const monthStart = (day, offset = 0) => {
  const [year, month] = day.split('-').map(Number);
  return dayAt(Date.UTC(year, month - 1 + offset));
};

export const monthEnd = (day, offset = 0) => addDays(monthStart(day, offset + 1), -1);

/** The day of an instant where this device is. The server uses its TIME_ZONE instead. */
export const localDay = (instant) => {
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
};

/** HH:MM where this device is. */
export const localTime = (instant) => {
  const date = new Date(instant);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
};

/** The Date at which this device's clock shows `time` on `day`. */
export const localDate = (day, time = '00:00') => {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes);
};
