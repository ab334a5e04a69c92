import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

/** Returns the day (YYYY-MM-DD) of `instant` in `timeZone`. */
export const toZonedDay = (instant, timeZone) =>
  lightFormat(new TZDate(new Date(instant), timeZone), 'yyyy-MM-dd');

/** Returns the ISO instant at which `day` reaches `hour` in `timeZone`. */
export const toZonedInstant = (day, timeZone, hour = 0) => {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, date, hour, timeZone).getTime()).toISOString();
};

/** Returns the HH:MM of `instant` in `timeZone`. */
export const toZonedTime = (instant, timeZone) =>
  lightFormat(new TZDate(new Date(instant), timeZone), 'HH:mm');

export const getToday = ({ clock, settings }) => toZonedDay(clock.now(), settings.TIME_ZONE);
