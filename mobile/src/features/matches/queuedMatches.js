import { notifyManager } from '@tanstack/react-query';
import { createMatch } from '../../api/matches';
import { useOutboxItems } from '../../services/context';
import { invalidateAffectedQueries } from '../../services/invalidation';
import { addListedMatch } from './matchCache';

/** The outbox sender of a new match with its `id`. Its players also carry a `displayName`. */
export const createMatchSender = ({ api, queryClient }) => ({
  getKey: ({ id }) => id,
  getGroupKey: ({ teamId }) => teamId ?? 'personal',
  send: async (payload) => {
    const match = await createMatch(api, payload);
    addListedMatch(queryClient, match);
    invalidateAffectedQueries(queryClient, [{ area: 'matches', id: match.id }]);
    // Observers must get the stored match before the pending one is removed, or its card flickers.
    await new Promise((resolve) => notifyManager.schedule(resolve));
  },
});

/**
 * Returns `storedMatches` preceded by the queued ones, each with its `outboxItem`. A refused match
 * is listed under every team, since the user may have left its own.
 */
export const useWithQueuedMatches = (teamId, storedMatches = []) => {
  const queuedMatches = useOutboxItems('match')
    .filter(({ status, payload }) => status === 'failed' || payload.teamId === teamId)
    .filter(({ key }) => !storedMatches.some(({ id }) => id === key))
    .map((outboxItem) => ({ ...outboxItem.payload, outboxItem }));
  return [...queuedMatches.reverse(), ...storedMatches];
};
