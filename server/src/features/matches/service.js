import { commonErrors, requireFound } from '@takkyu/core/common/errors.js';
import {
  applyMatchChanges,
  assertMatchReferences,
  buildMatch,
  canEditMatch,
} from '@takkyu/core/matches/matches.js';
import { removeDuplicatePlayers } from '@takkyu/core/matches/players.js';
import { matchSortKeySchema } from '@takkyu/core/matches/schemas.js';
import { isMember } from '@takkyu/core/teams/roles.js';
import { createOnce } from '../../platform/createOnce.js';
import { decodeCursor, toPage, toSinglePage } from '../../platform/pagination.js';
import { lockAccountHolder } from '../profile/access.js';
import { lockTeamAs, requireRole } from '../teams/access.js';
import { listMembers } from '../teams/queries.js';
import * as queries from './queries.js';
import { serializeMatch } from './serializeMatch.js';

/** Serializes the match writes of `teamId`, or without one the personal writes of `userId`. */
const lockScope = (tx, userId, teamId) =>
  teamId ? lockTeamAs(tx, userId, teamId, isMember) : lockAccountHolder(tx, userId);

const lockEditableMatch = async (tx, userId, matchId) => {
  const { teamId } = requireFound(await queries.findMatch(tx, userId, matchId));
  await lockScope(tx, userId, teamId);
  // Another write may have committed before the lock was granted.
  const match = requireFound(await queries.findMatch(tx, userId, matchId));
  if (!canEditMatch(match, userId)) throw commonErrors.forbidden();
  return match;
};

const listMemberIds = async (tx, { teamId, recordedBy }) =>
  teamId ? (await listMembers(tx, teamId)).map(({ userId }) => userId) : [recordedBy];

const checkAndSaveMatch = async (tx, match, stored) => {
  const memberIds = await listMemberIds(tx, match);
  const isEventInCalendar = match.eventId && (await queries.lockMatchEvent(tx, match));
  assertMatchReferences(match, { memberIds, isEventInCalendar, stored });
  await queries.saveMatch(tx, match);
};

const notifyMatchChange = ({ live }, { id, teamId, recordedBy }) =>
  teamId ? live.notifyTeam(teamId, 'matches', id) : live.notifyUser(recordedBy, 'matches', id);

export const listMatches = async ({ db }, userId, query) => {
  const sortKey = decodeCursor(query.cursor, matchSortKeySchema);
  if (query.teamId) await requireRole(db, userId, query.teamId, isMember);
  const rows = await queries.listMatches(db, userId, query, sortKey);
  const { items, next } = toPage(rows, query.limit, matchSortKeySchema);
  return { items: items.map(serializeMatch), next };
};

export const listRecentPlayers = async ({ db }, userId, { teamId }) => {
  if (teamId) await requireRole(db, userId, teamId, isMember);
  return toSinglePage(removeDuplicatePlayers(await queries.listRecentPlayers(db, userId, teamId)));
};

export const getMatch = async ({ db }, userId, matchId) =>
  serializeMatch(requireFound(await queries.findMatch(db, userId, matchId)));

export const createMatch = async (context, userId, input) => {
  const matchId = await createOnce(context.db, input.id, async (tx, id) => {
    await lockScope(tx, userId, input.teamId);
    await checkAndSaveMatch(tx, buildMatch({ ...input, id }, { userId, now: context.clock.now() }));
  });
  const match = await getMatch(context, userId, matchId);
  notifyMatchChange(context, match);
  return match;
};

export const updateMatch = async (context, userId, matchId, changes) => {
  const match = await context.db.runTransaction(async (tx) => {
    const stored = await lockEditableMatch(tx, userId, matchId);
    await checkAndSaveMatch(tx, applyMatchChanges(stored, changes, context.clock.now()), stored);
    return getMatch({ db: tx }, userId, matchId);
  });
  notifyMatchChange(context, match);
  return match;
};

export const deleteMatch = async (context, userId, matchId) => {
  const match = await context.db.runTransaction(async (tx) => {
    const stored = await lockEditableMatch(tx, userId, matchId);
    await queries.deleteMatch(tx, matchId);
    return stored;
  });
  notifyMatchChange(context, match);
};
