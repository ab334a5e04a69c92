import { getWinRate } from '@takkyu/core/matches/splits.js';

export const NO_VALUE = '–';

export const formatScore = (first, second) => `${first}–${second}`;

/** Returns the win rate as a whole percentage, or null for an empty sample. */
export const getWinPercent = (totals) =>
  getWinRate(totals) === null ? null : Math.round(100 * getWinRate(totals));

export const formatWinRate = (totals) =>
  getWinPercent(totals) === null ? NO_VALUE : `${getWinPercent(totals)}%`;

const roundToTenths = (value) => Number(value.toFixed(1));

/**
 * The figure that a ranking `row` is ordered by. It has a `rating` only in that order. A win rate
 * keeps one decimal place, or 64.7% and 64.5% would read as a tie.
 */
export const formatRankFigure = (row) =>
  String(row.rating ?? `${roundToTenths(100 * getWinRate(row))}%`);

export const formatDifference = (difference) => {
  if (difference === 0) return '±0';
  return difference > 0 ? `+${difference}` : `−${-difference}`;
};

export const toHours = (minutes) => roundToTenths(minutes / 60);
