import { getMonthEnd, getMonthStart } from '../common/dates.js';

/** A fiscal year is numbered by the calendar year in which it starts. `startMonth` is 1 to 12. */
export const getFiscalYear = (day, startMonth) => {
  const [year, month] = day.split('-').map(Number);
  return month >= startMonth ? year : year - 1;
};

export const getFiscalYearRange = (year, startMonth) => {
  const from = getMonthStart(`${year}-01-01`, startMonth - 1);
  return { from, to: getMonthEnd(from, 11) };
};
