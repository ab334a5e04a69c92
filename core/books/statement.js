import { getMonthStart } from '../common/dates.js';
import { sumAmounts } from '../fees/payments.js';
import { getDirection, STATEMENT_KINDS } from './kinds.js';

const sumByKind = (totals, direction) => {
  const kinds = STATEMENT_KINDS[direction]
    .map((kind) => ({ kind, amount: sumAmounts(totals.filter((row) => row.kind === kind)) }))
    .filter(({ amount }) => amount > 0);
  return { total: sumAmounts(kinds), kinds };
};

const sumByMonth = (totals, { from, to }) => {
  const months = new Map();
  for (let month = getMonthStart(from); month <= to; month = getMonthStart(month, 1)) {
    months.set(month, { month, income: 0, spending: 0 });
  }
  for (const { month, kind, amount } of totals) months.get(month)[getDirection(kind)] += amount;
  return [...months.values()];
};

const sumNetIncome = (totals) =>
  sumByKind(totals, 'income').total - sumByKind(totals, 'spending').total;

/**
 * Builds the statement for `range`. `totals` is a list of `{month, kind, amount}`, where `month` is
 * the month's first day, or null for everything before the range.
 */
export const buildStatement = ({ range, openingBalance, totals, arrears }) => {
  const earlierTotals = totals.filter(({ month }) => month === null);
  const rangeTotals = totals.filter(({ month }) => month !== null);
  const opening = openingBalance + sumNetIncome(earlierTotals);
  return {
    ...range,
    opening,
    income: sumByKind(rangeTotals, 'income'),
    spending: sumByKind(rangeTotals, 'spending'),
    closing: opening + sumNetIncome(rangeTotals),
    arrears,
    months: sumByMonth(rangeTotals, range),
  };
};
