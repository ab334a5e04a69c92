import { monthEnd, monthStart } from './dates.js';

export const PERIODS = ['all', 'thisMonth', 'lastMonth', 'range'];

const wholeMonth = (day, offset) => ({ from: monthStart(day, offset), to: monthEnd(day, offset) });

/** The days that a period filter covers, both ends included. "all" has no ends. */
export const daysOfPeriod = ({ kind, from, to }, today) =>
  ({
    all: {},
    thisMonth: wholeMonth(today, 0),
    lastMonth: wholeMonth(today, -1),
    range: { from, to },
  })[kind];

export const isWithinDays = (day, { from, to }) => (!from || day >= from) && (!to || day <= to);

export const isBackwards = ({ from, to }) => Boolean(from && to && from > to);
