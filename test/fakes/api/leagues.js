/** The league routes that screen tests use. Deleting a league is tested on the real server. */
import { randomUUID } from 'node:crypto';
import { commonErrors, requireFound } from '@takkyu/core/common/errors.js';
import * as rules from '@takkyu/core/leagues/leagues.js';
import { assertPairingOpen } from '@takkyu/core/leagues/results.js';
import * as schemas from '@takkyu/core/leagues/schemas.js';
import { isMember } from '@takkyu/core/teams/roles.js';
import { serializeLeagueWithStandings } from '../../../server/src/features/leagues/serializeLeague.js';
import { createMatch } from './matches.js';
import { serializePlayer } from './matchRows.js';
import { findRole, requireTeam } from './memberships.js';
import { createOnce, listRows, paginateRows } from './store.js';

const toResult = ({ id, indexA, indexB, games, recordedBy }) => ({
  id,
  indexA,
  indexB,
  games,
  recordedBy,
});

const requireLeague = (store, userId, leagueId) => {
  const { forfeits, batchId, ...league } = requireFound(store.leagues.get(leagueId));
  const matches = listRows(store.matches).filter((match) => match.leagueId === leagueId);
  return {
    ...league,
    role: requireFound(findRole(store, userId, league.teamId)),
    eventTitle: store.events.get(league.eventId)?.title ?? null,
    players: league.players.map((player) => serializePlayer(store, player, league.teamId)),
    results: [...matches, ...forfeits.values()].map(toResult),
  };
};

const getLeague = ({ store }, { userId, params }) =>
  serializeLeagueWithStandings(requireLeague(store, userId, params.id));

const filterLeagues = (store, userId, predicate) =>
  listRows(store.leagues)
    .filter(predicate)
    .map(({ id }) => requireLeague(store, userId, id));

const listLeagues = ({ store }, { userId, query }) => {
  requireTeam(store, userId, query.teamId, isMember);
  const isListed = ({ teamId, eventId }) =>
    teamId === query.teamId && (!query.eventId || eventId === query.eventId);
  return paginateRows(filterLeagues(store, userId, isListed), query);
};

const createLeagues = ({ store, live }, { userId, body }) => {
  requireTeam(store, userId, body.teamId, isMember);
  const input = { ...body, groups: body.groups ?? [body.players] };
  const batchId = createOnce(store, body.id, (id) => {
    const createId = body.players ? () => id : randomUUID;
    for (const league of rules.buildLeagues(input, { batchId: id, userId, createId })) {
      store.leagues.set(league.id, { ...league, forfeits: new Map() });
      live.notifyTeam(body.teamId, 'leagues', league.id);
    }
  });
  const items = filterLeagues(store, userId, (league) => league.batchId === batchId);
  return body.players ? serializeLeagueWithStandings(items[0]) : { items, next: null };
};

const recordMatch = (context, { userId, body }, league, pairing) => {
  if (!context.store.usedIds.has(body.id)) assertPairingOpen(league, pairing);
  const match = { ...body, ...pairing, ...rules.getPairingMatch(league, pairing) };
  return createMatch(context, { userId, body: { ...match, leagueId: league.id } });
};

const createMatchFromIndexes = (context, request) => {
  const { indexA, indexB } = request.body;
  const league = requireLeague(context.store, request.userId, request.params.id);
  return recordMatch(context, request, league, { indexA, indexB });
};

const createMatchFromSides = (context, request) => {
  const { userId, body } = request;
  if (!body.leagueId) return createMatch(context, request);
  const league = requireLeague(context.store, userId, body.leagueId);
  return recordMatch(context, request, league, rules.getMatchPairing(league, body));
};

const createForfeit = (context, request) => {
  const { store, live } = context;
  const { userId, params, body } = request;
  const league = requireLeague(store, userId, params.id);
  createOnce(store, body.id, (id) => {
    assertPairingOpen(league, body);
    store.leagues.get(league.id).forfeits.set(id, { ...body, id, games: null, recordedBy: userId });
    live.notifyTeam(league.teamId, 'leagues', league.id);
  });
  return getLeague(context, request);
};

const deleteForfeit = ({ store, live }, { userId, params }) => {
  const league = requireLeague(store, userId, params.id);
  const { forfeits } = store.leagues.get(league.id);
  const forfeit = requireFound(forfeits.get(params.forfeitId));
  if (!rules.canDeleteForfeit(league, forfeit, userId)) throw commonErrors.forbidden();
  forfeits.delete(forfeit.id);
  live.notifyTeam(league.teamId, 'leagues', league.id);
};

export const leaguesRoutes = {
  'GET /leagues': { handle: listLeagues, querySchema: schemas.leagueQuerySchema },
  'POST /leagues': { handle: createLeagues, bodySchema: schemas.leagueRequestSchema, status: 201 },
  'GET /leagues/:id': { handle: getLeague },
  'POST /matches': {
    handle: createMatchFromSides,
    bodySchema: schemas.matchRequestSchema,
    status: 201,
  },
  'POST /leagues/:id/matches': {
    handle: createMatchFromIndexes,
    bodySchema: schemas.newLeagueMatchSchema,
    status: 201,
  },
  'POST /leagues/:id/forfeits': {
    handle: createForfeit,
    bodySchema: schemas.newForfeitSchema,
    status: 201,
  },
  'DELETE /leagues/:id/forfeits/:forfeitId': { handle: deleteForfeit },
};
