/** Reads of matches, as the API serializes them for one user. */
import { findRole, getMemberPhotoUrl } from './memberships.js';
import { listRows } from './store.js';

export const serializePlayer = (store, { userId, guestName, playStyle }, teamId) => {
  if (!userId) return { userId, guestName, displayName: guestName, photoUrl: null, playStyle };
  const user = store.users.get(userId);
  const { displayName } = user;
  const photoUrl = getMemberPhotoUrl(store, userId, teamId);
  return { userId, guestName, displayName, photoUrl, playStyle: user.playStyle };
};

const toMatchRow = (store, userId, match) => {
  const event = store.events.get(match.eventId);
  return {
    ...match,
    role: findRole(store, userId, match.teamId) ?? null,
    teamName: store.teams.get(match.teamId)?.name ?? null,
    eventId: event?.id ?? null,
    eventTitle: event?.title ?? null,
    leagueId: match.leagueId ?? null,
    recordedByName: store.users.get(match.recordedBy).displayName,
    sideA: match.sideA.map((player) => serializePlayer(store, player, match.teamId)),
    sideB: match.sideB.map((player) => serializePlayer(store, player, match.teamId)),
  };
};

/** Returns the matches that `userId` may see, newest first. */
export const listVisibleMatches = (store, userId) =>
  listRows(store.matches)
    .filter(({ teamId, recordedBy }) =>
      teamId ? findRole(store, userId, teamId) : recordedBy === userId,
    )
    .sort((left, right) => right.date.localeCompare(left.date) || right.seq - left.seq)
    .map((match) => toMatchRow(store, userId, match));
