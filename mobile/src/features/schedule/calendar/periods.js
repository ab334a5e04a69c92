import {
  addDays,
  countDaysBetween,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  listDays,
} from '@takkyu/core/common/dates.js';

export const DAYS_PER_WEEK = 7;
// At the end of a month, the list must still show the next practices.
const LOOKAHEAD_DAYS = 14;

const listDaysThrough = (firstDay, lastDay) =>
  listDays(firstDay, countDaysBetween(firstDay, lastDay) + 1);

const getAgendaEnd = (day) => addDays(getMonthEnd(day), LOOKAHEAD_DAYS);

export const getDayOfMonth = (day) => Number(day.slice(8));

export const listWeekDays = (day) => listDays(getWeekStart(day), DAYS_PER_WEEK);

export const listMonthDays = (day) => listDaysThrough(getMonthStart(day), getMonthEnd(day));

/** Returns the whole weeks that cover the month of `day`. */
export const listGridDays = (day) =>
  listDaysThrough(getWeekStart(getMonthStart(day)), listWeekDays(getMonthEnd(day)).at(-1));

export const countGridWeeks = (day) => listGridDays(day).length / DAYS_PER_WEEK;

/** Returns the days that the list shows while `day` is selected. */
export const listAgendaDays = (day) => listDaysThrough(day, getAgendaEnd(day));

/**
 * Returns the instants to request for every view of a day in `month`. A day of margin at each end
 * keeps the cached response complete in any time zone.
 */
export const getRequestRange = (month) => ({
  from: new Date(addDays(getWeekStart(month), -1)).toISOString(),
  to: new Date(addDays(getAgendaEnd(month), 2)).toISOString(),
});

/** Returns the day to select `offset` periods from `day`. `unit` is "month", "week" or "day". */
export const shiftPeriod = ({ day, unit, today }, offset) => {
  if (unit === 'day') return addDays(day, offset);
  const getPeriodStart = unit === 'week' ? getWeekStart : getMonthStart;
  const periodStart =
    unit === 'week'
      ? getWeekStart(addDays(day, offset * DAYS_PER_WEEK))
      : getMonthStart(day, offset);
  return periodStart === getPeriodStart(today) ? today : periodStart;
};
