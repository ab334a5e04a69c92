import { notifyManager } from '@tanstack/react-query';
import { createLeagueMatch } from '../../api/leagues';
import { createMatch, updateMatch } from '../../api/matches';
import { useOutboxItems } from '../../services/context';
import { invalidateAffectedQueries } from '../../services/invalidation';
import { addLeagueResult, addListedMatch } from './matchCache';

const sendMatch = async (api, payload) => {
  const match = await (payload.leagueId ? createLeagueMatch : createMatch)(api, payload);
  if (!payload.isEdited) return match;
  // The version before the edit may have reached the server, which then ignores a second create.
  return updateMatch(api, payload.leagueId ? { id: match.id, games: payload.games } : payload);
};

/** The outbox sender of a new match with its `id`. Its players also carry a `displayName`. */
export const createMatchSender = ({ api, queryClient }) => ({
  getKey: ({ id }) => id,
  getGroupKey: ({ teamId }) => teamId ?? 'personal',
  send: async (payload) => {
    const match = await sendMatch(api, payload);
    addListedMatch(queryClient, match);
    if (match.leagueId) addLeagueResult(queryClient, match, payload);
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
