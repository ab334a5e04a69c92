import { isShortResult } from '@takkyu/core/leagues/results.js';
import { countGamesWon } from '@takkyu/core/matches/games.js';
import { getGamesToWin } from '@takkyu/core/scoreboard/score.js';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useApi } from '../../../services/context';
import { getLeagueQuery } from '../leagueQuery';

/**
 * Returns a function that resolves to whether `games` may be saved. It asks first if they are too
 * few for the format of `leagueId`, and does not wait for a league that has not loaded.
 */
export const useResultConfirmation = (leagueId) => {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const bestOf = useQuery(getLeagueQuery(useApi(), leagueId)).data?.bestOf;

  return async (games) => {
    if (!bestOf || !isShortResult(games, bestOf)) return true;
    const { A: gamesA, B: gamesB } = countGamesWon(games);
    return confirmAction({
      title: t('matches.shortResult.title', { gamesA, gamesB }),
      message: t('matches.shortResult.message', { bestOf, gamesToWin: getGamesToWin(bestOf) }),
      confirmLabel: t('matches.shortResult.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  };
};
