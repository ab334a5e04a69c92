import { findResult } from '@takkyu/core/leagues/results.js';
import { createForfeit } from '../../api/leagues';
import { useOutboxItems } from '../../services/context';
import { invalidateAffectedQueries } from '../../services/invalidation';
import { storeLeague } from './queries';

/** The outbox sender of a forfeit, `{id, leagueId, indexA, indexB}`. */
export const createForfeitSender = ({ api, queryClient }) => ({
  getKey: ({ id }) => id,
  getGroupKey: ({ leagueId }) => leagueId,
  send: async (forfeit) => {
    try {
      storeLeague(queryClient, await createForfeit(api, forfeit));
    } catch (error) {
      // A deleted league has no screen on which to discard its refused forfeit.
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
  const queuedResults = [...useOutboxItems('match'), ...useOutboxItems('forfeit')]
    .filter(({ payload }) => payload.leagueId === league.id)
    .map((outboxItem) => ({ ...outboxItem.payload, outboxItem }));
  const pendingResults = queuedResults.filter(
    (result) => result.outboxItem.status === 'pending' && !findResult(league.results, result),
  );
  return {
    ...league,
    results: [...league.results, ...pendingResults],
    refusedResults: queuedResults.filter(({ outboxItem }) => outboxItem.status === 'failed'),
  };
};
