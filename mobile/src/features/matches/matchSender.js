import { listPlayers } from '@takkyu/core/matches/players.js';
import { createLeagueMatch } from '../../api/leagues';
import { createMatch, deleteMatch, updateMatch } from '../../api/matches';
import { invalidateAffectedQueries } from '../../services/invalidation';
import {
  addLeagueResult,
  addListedMatch,
  removeLeagueResult,
  removeListedMatch,
} from './matchCache';

const serializeValues = (match) =>
  JSON.stringify([
    match.teamId,
    match.eventId,
    match.date,
    match.games.map(({ a, b }) => [a, b]),
    listPlayers(match).map(({ userId, guestName, playStyle }) => userId ?? [guestName, playStyle]),
  ]);

/** The server ignores a second create, so `stored` may be a version from before the edit. */
const sendEdit = (api, stored, payload) => {
  const changes = payload.leagueId ? { id: stored.id, games: payload.games } : payload;
  if (serializeValues({ ...stored, ...changes }) === serializeValues(stored)) return stored;
  // `updatedAt` is the same in every retry, so a change made in between gives `staleEdit`.
  return updateMatch(api, { ...changes, updatedAt: payload.updatedAt ?? stored.createdAt });
};

const sendMatch = async ({ api, queryClient }, payload) => {
  let match = await (payload.leagueId ? createLeagueMatch : createMatch)(api, payload);
  addListedMatch(queryClient, match);
  if (payload.isEdited) {
    match = await sendEdit(api, match, payload);
    addListedMatch(queryClient, match);
  }
  if (match.leagueId) addLeagueResult(queryClient, match, payload);
};

const sendDeletion = async ({ api, queryClient }, payload) => {
  try {
    await deleteMatch(api, payload);
  } catch (error) {
    if (error.code !== 'notFound') throw error;
  }
  removeListedMatch(queryClient, payload);
  if (payload.leagueId) removeLeagueResult(queryClient, payload);
};

/**
 * The outbox sender of a new match with its `id`. Its players also carry a `displayName`.
 * A pending match may already be stored, with the response lost, so a later payload replaces it:
 * - `isEdited`, with the `updatedAt` of the stored match if the app had it at the time of the edit.
 * - `isDeleted`, with only `id`, `teamId` and `leagueId`.
 */
export const createMatchSender = (context) => ({
  getKey: ({ id }) => id,
  getGroupKey: ({ teamId }) => teamId ?? 'personal',
  send: async (payload) => {
    await (payload.isDeleted ? sendDeletion : sendMatch)(context, payload);
    invalidateAffectedQueries(context.queryClient, [{ area: 'matches', id: payload.id }]);
  },
});
