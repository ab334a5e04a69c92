import { findResult } from '@takkyu/core/leagues/results.js';
import { createForfeit, deleteForfeit } from '../../api/leagues';
import { useOutboxItems } from '../../services/context';
import { invalidateAffectedQueries } from '../../services/invalidation';
import { removeLeagueResult } from '../matches/matchCache';
import { listQueuedResults, omitReplacedResults } from '../matches/queuedMatches';
import { storeLeague } from './queries';

/**
 * The outbox sender of a forfeit, `{id, leagueId, indexA, indexB}`. A pending forfeit may already
 * be stored, so removing it replaces the payload with `{id, leagueId, isDeleted}`.
 */
export const createForfeitSender = ({ api, queryClient }) => ({
  getKey: ({ id }) => id,
  getGroupKey: ({ leagueId }) => leagueId,
  send: async (forfeit) => {
    try {
      if (forfeit.isDeleted) {
        await deleteForfeit(api, forfeit);
        removeLeagueResult(queryClient, forfeit);
      } else {
        storeLeague(queryClient, await createForfeit(api, forfeit));
      }
    } catch (error) {
      // The league was deleted or the forfeit was never stored, and the user can act on neither.
      if (error.code !== 'notFound') throw error;
    }
    invalidateAffectedQueries(queryClient, [{ area: 'leagues', id: forfeit.leagueId }]);
  },
});

/**
 * Returns `league` with this phone's pending results among its `results`, and its
 * `refusedResults`. Each queued result has its `outboxItem`.
 */
export const useWithQueuedResults = (league) => {
  const outboxItems = [...useOutboxItems('match'), ...useOutboxItems('forfeit')].filter(
    ({ payload }) => payload.leagueId === league.id,
  );
  const storedResults = omitReplacedResults(league.results, outboxItems);
  const queuedResults = listQueuedResults(outboxItems);
  const pendingResults = queuedResults.filter(
    (result) => result.outboxItem.status === 'pending' && !findResult(storedResults, result),
  );
  return {
    ...league,
    results: [...storedResults, ...pendingResults],
    refusedResults: queuedResults.filter(({ outboxItem }) => outboxItem.status === 'failed'),
  };
};
