import { useOutboxItems } from '../../services/context';

/** The payloads of `outboxItems` other than deletions, each with its `outboxItem`. */
export const listQueuedResults = (outboxItems) =>
  outboxItems
    .filter(({ payload }) => !payload.isDeleted)
    .map((outboxItem) => ({ ...outboxItem.payload, outboxItem }));

/** Omits those of `storedResults` that a pending one of `outboxItems` replaces or deletes. */
export const omitReplacedResults = (storedResults, outboxItems) => {
  const pendingIds = new Set(
    outboxItems.filter(({ status }) => status === 'pending').map(({ key }) => key),
  );
  return storedResults.filter(({ id }) => !pendingIds.has(id));
};

/**
 * Returns `storedMatches` preceded by the queued ones, each with its `outboxItem`. A refused match
 * is listed under every team, since the user may have left its own. A refused edit has the same
 * `id` as its stored match.
 */
export const useWithQueuedMatches = (teamId, storedMatches = []) => {
  const outboxItems = useOutboxItems('match');
  const queuedMatches = listQueuedResults(outboxItems).filter(
    (match) => match.outboxItem.status === 'failed' || match.teamId === teamId,
  );
  return [...queuedMatches.reverse(), ...omitReplacedResults(storedMatches, outboxItems)];
};
