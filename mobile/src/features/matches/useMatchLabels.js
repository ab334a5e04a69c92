import { SIDE_FIELDS } from '@takkyu/core/matches/players.js';
import { getSampleSize, getWinRate } from '@takkyu/core/matches/splits.js';
import { PLAY_STYLES } from '@takkyu/core/profile/schemas.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useProfileLabels } from '../profile/useProfileLabels';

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

export const useMatchLabels = () => {
  const { t } = useTranslation();
  const { formatPlayStyle } = useProfileLabels();
  const { formatName } = useFormat();
  const formatPlayers = (players) =>
    players.map(({ displayName }) => formatName(displayName)).join(t('matches.pairSeparator'));

  return {
    formatPlayers,
    formatSide: (match, side) => formatPlayers(match[SIDE_FIELDS[side]]),
    formatLineUp: ({ sideA, sideB }) =>
      t('matches.lineUp', { a: formatPlayers(sideA), b: formatPlayers(sideB) }),
    formatWinsAndLosses: ({ wins, losses }) => t('records.winsAndLosses', { wins, losses }),
    formatHours: (minutes) => t('records.hours', { hours: toHours(minutes) }),
    formatSplitName: ({ key }) =>
      PLAY_STYLES.includes(key)
        ? t('records.againstStyle', { style: formatPlayStyle(key) })
        : t(`records.splits.${key}`),
    formatSample: (split) =>
      t(split.key === 'deuce' ? 'records.gamesWon' : 'records.matchesWon', {
        wins: split.wins,
        count: getSampleSize(split),
      }),
  };
};
