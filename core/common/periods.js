import { getMonthEnd, getMonthStart } from './dates.js';

export const PERIOD_KINDS = ['all', 'thisMonth', 'lastMonth', 'range'];

export const getMonthRange = (day, monthOffset = 0) => ({
  from: getMonthStart(day, monthOffset),
  to: getMonthEnd(day, monthOffset),
});

/** Returns the inclusive `{from, to}` of a period filter. Kind "all" has neither bound. */
export const getPeriodRange = ({ kind, from, to }, today) => {
  if (kind === 'thisMonth') return getMonthRange(today);
  if (kind === 'lastMonth') return getMonthRange(today, -1);
  return kind === 'range' ? { from, to } : {};
};

export const isDayInRange = (day, { from, to }) => (!from || day >= from) && (!to || day <= to);

export const isRangeInverted = ({ from, to }) => Boolean(from && to && from > to);
