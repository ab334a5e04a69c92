import { randomUUID } from 'node:crypto';
import { commonErrors, requireFound } from '@takkyu/core/common/errors.js';
import * as rules from '@takkyu/core/leagues/leagues.js';
import { assertPairingOpen } from '@takkyu/core/leagues/results.js';
import { buildMatch } from '@takkyu/core/matches/matches.js';
import { matchSortKeySchema } from '@takkyu/core/matches/schemas.js';
import { isMember } from '@takkyu/core/teams/roles.js';
import { createOnce, reserveIds } from '../../platform/createOnce.js';
import { decodeCursor, toPage, toSinglePage } from '../../platform/pagination.js';
import { lockMatchEvent, saveMatch } from '../matches/queries.js';
import { getMatch } from '../matches/service.js';
import { lockTeamAs, requireRole } from '../teams/access.js';
import { listMembers } from '../teams/queries.js';
import * as queries from './queries.js';
import { serializeLeague, serializeLeagueWithStandings } from './serializeLeague.js';

const requireLeague = async (db, userId, leagueId) =>
  requireFound(await queries.findLeague(db, userId, leagueId));

export const getLeague = async ({ db }, userId, leagueId) =>
  serializeLeagueWithStandings(await requireLeague(db, userId, leagueId));

const lockLeague = async (tx, userId, leagueId) => {
  const { teamId } = await requireLeague(tx, userId, leagueId);
  await lockTeamAs(tx, userId, teamId, isMember);
  // Another write may have committed before the lock was granted.
  return requireLeague(tx, userId, leagueId);
};

export const listLeagues = async ({ db }, userId, query) => {
  const sortKey = decodeCursor(query.cursor, matchSortKeySchema);
  await requireRole(db, userId, query.teamId, isMember);
  const rows = await queries.listLeagues(db, userId, query, sortKey);
  const { items, next } = toPage(rows, query.limit, matchSortKeySchema);
  return { items: items.map(serializeLeague), next };
};

const lockAndCheckReferences = async (tx, userId, input) => {
  await lockTeamAs(tx, userId, input.teamId, isMember);
  rules.assertLeagueReferences(input, {
    memberIds: (await listMembers(tx, input.teamId)).map((member) => member.userId),
    isEventInCalendar: input.eventId && (await lockMatchEvent(tx, input)),
  });
};

/** Creates one league of `input.players`. */
export const createLeague = async (context, userId, input) => {
  const values = { ...input, groups: [input.players] };
  const leagueId = await createOnce(context.db, input.id, async (tx, id) => {
    await lockAndCheckReferences(tx, userId, values);
    const leagues = rules.buildLeagues(values, { batchId: id, userId, createId: () => id });
    await queries.insertLeagues(tx, leagues);
  });
  const league = await getLeague(context, userId, leagueId);
  context.live.notifyTeam(league.teamId, 'leagues', leagueId);
  return league;
};

/** Creates one league for each of `input.groups`. */
export const createLeagues = async ({ db, live }, userId, input) => {
  const batchId = await createOnce(db, input.id, async (tx, id) => {
    await lockAndCheckReferences(tx, userId, input);
    const newLeagues = rules.buildLeagues(input, { batchId: id, userId, createId: randomUUID });
    await reserveIds(tx, newLeagues);
    await queries.insertLeagues(tx, newLeagues);
  });
  const leagues = await queries.listBatchLeagues(db, userId, batchId);
  const { id, teamId } = requireFound(leagues[0]);
  live.notifyTeam(teamId, 'leagues', id);
  return toSinglePage(leagues.map(serializeLeague));
};

export const deleteLeague = async ({ db, live }, userId, leagueId) => {
  const { teamId } = await db.runTransaction(async (tx) => {
    const league = await lockLeague(tx, userId, leagueId);
    if (!rules.canDeleteLeague(league, userId)) throw commonErrors.forbidden();
    await queries.deleteLeague(tx, leagueId);
    return league;
  });
  live.notifyTeam(teamId, 'leagues', leagueId);
};

const recordMatch = async (context, userId, leagueId, input, getPairing) => {
  const matchId = await createOnce(context.db, input.id, async (tx, id) => {
    const league = await lockLeague(tx, userId, leagueId);
    const pairing = getPairing(league, input);
    assertPairingOpen(league, pairing);
    const values = { ...input, ...rules.getPairingMatch(league, pairing), id };
    await saveMatch(tx, buildMatch(values, { userId, now: context.clock.now() }));
    await queries.insertResult(tx, leagueId, { ...pairing, id, matchId: id, recordedBy: userId });
  });
  const match = await getMatch(context, userId, matchId);
  context.live.notifyTeam(match.teamId, 'matches', matchId);
  return match;
};

/** `input` identifies the players by `indexA` and `indexB`. */
export const createLeagueMatch = (context, userId, leagueId, { indexA, indexB, ...input }) =>
  recordMatch(context, userId, leagueId, input, () => ({ indexA, indexB }));

/** `input` identifies the players by `sideA` and `sideB`. */
export const createLeagueMatchFromSides = (context, userId, { leagueId, ...input }) =>
  recordMatch(context, userId, leagueId, input, rules.getMatchPairing);

export const createForfeit = async (context, userId, leagueId, input) => {
  await createOnce(context.db, input.id, async (tx, id) => {
    assertPairingOpen(await lockLeague(tx, userId, leagueId), input);
    await queries.insertResult(tx, leagueId, { ...input, id, matchId: null, recordedBy: userId });
  });
  const league = await getLeague(context, userId, leagueId);
  context.live.notifyTeam(league.teamId, 'leagues', leagueId);
  return league;
};

export const deleteForfeit = async ({ db, live }, userId, leagueId, forfeitId) => {
  const { teamId } = await db.runTransaction(async (tx) => {
    const league = await lockLeague(tx, userId, leagueId);
    const forfeit = requireFound(
      league.results.find(({ id, games }) => id === forfeitId && !games),
    );
    if (!rules.canDeleteForfeit(league, forfeit, userId)) throw commonErrors.forbidden();
    await queries.deleteResult(tx, forfeitId);
    return league;
  });
  live.notifyTeam(teamId, 'leagues', leagueId);
};
