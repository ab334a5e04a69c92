import { findResult } from '@takkyu/core/leagues/results.js';
import { useOutboxItems } from '../../services/context';
import { listQueuedResults, omitReplacedResults } from '../matches/queuedMatches';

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
