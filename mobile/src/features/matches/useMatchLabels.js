import { SIDE_FIELDS } from '@takkyu/core/matches/players.js';
import { getSampleSize } from '@takkyu/core/matches/splits.js';
import { PLAY_STYLES } from '@takkyu/core/profile/schemas.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useProfileLabels } from '../profile/useProfileLabels';

export const useMatchLabels = () => {
  const { t } = useTranslation();
  const { formatPlayStyle } = useProfileLabels();
  const { formatName } = useFormat();
  const listNames = (players) => players.map(({ displayName }) => formatName(displayName));
  const formatPlayers = (players) => listNames(players).join(t('matches.pairSeparator'));

  return {
    listNames,
    formatPlayers,
    formatSide: (match, side) => formatPlayers(match[SIDE_FIELDS[side]]),
    formatLineUp: ({ sideA, sideB }) =>
      t('matches.lineUp', { a: formatPlayers(sideA), b: formatPlayers(sideB) }),
    formatWinsAndLosses: ({ wins, losses }) => t('records.winsAndLosses', { wins, losses }),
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
