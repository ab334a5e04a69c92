import { countPairings } from '@takkyu/core/leagues/orderOfPlay.js';
import { findResult, getPlayerOutcome } from '@takkyu/core/leagues/results.js';
import { listStandings } from '@takkyu/core/leagues/standings.js';
import { countGamesWon } from '@takkyu/core/matches/games.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { formatScore } from '../matches/figures';

export const useLeagueLabels = (league) => {
  const { t } = useTranslation();
  const { formatDay, formatName, joinParts } = useFormat();
  const groupName = league.label && t('leagues.labelled', { label: league.label });
  // The group comes first, because a header truncates a long name.
  const title = joinParts(groupName, league.name) || t('leagues.title');
  const subtitle = joinParts(formatDay(league.date, 'weekdayMonthDay'), league.eventTitle);
  const progress = t('leagues.progress', {
    played: league.results.length,
    total: countPairings(league.players.length),
  });
  const getPlayerName = (playerIndex) => formatName(league.players[playerIndex].displayName);

  const formatPairing = ({ indexA, indexB }) =>
    t('matches.lineUp', { a: getPlayerName(indexA), b: getPlayerName(indexB) });

  /** The game score of `result` as `playerIndex` reads it, or the word for a forfeit. */
  const formatOutcome = (result, playerIndex) => {
    const { isWin, isForfeit, games } = getPlayerOutcome(result, playerIndex);
    if (isForfeit) return isWin ? t('leagues.forfeit.won') : t('leagues.forfeit.lost');
    const { A, B } = countGamesWon(games);
    return formatScore(A, B);
  };

  const formatForfeit = ({ indexB }) =>
    t('leagues.forfeit.summary', { name: getPlayerName(indexB) });

  const describeResult = (pairing) => {
    const result = findResult(league.results, pairing);
    if (!result) return t('leagues.notPlayed');
    return joinParts(
      result.games ? formatOutcome(result, pairing.indexA) : formatForfeit(result),
      result.outboxItem && t('common.pending'),
    );
  };

  const describePairing = (pairing) =>
    t('common.labelWithValue', { label: formatPairing(pairing), value: describeResult(pairing) });

  const formatTieBreak = ({ criterion, won, lost }) =>
    t(`leagues.tieBreaks.${criterion}`, { won, lost });

  const formatStanding = ({ playerIndex, tieBreak, ...standing }) =>
    joinParts(
      t('leagues.shareLine', { ...standing, name: getPlayerName(playerIndex) }),
      tieBreak && formatTieBreak(tieBreak),
    );

  const formatShareText = () =>
    [
      [title, subtitle, progress],
      listStandings(league).map(formatStanding),
      league.results.map(describePairing),
    ]
      .map((lines) => lines.join('\n'))
      .join('\n\n');

  return {
    title,
    subtitle,
    progress,
    getPlayerName,
    formatPairing,
    formatOutcome,
    formatForfeit,
    describePairing,
    formatTieBreak,
    formatShareText,
  };
};
