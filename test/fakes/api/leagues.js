/** The league routes that screen tests use. Deletions are tested on the real server. */
import { randomUUID } from 'node:crypto';
import { requireFound } from '@takkyu/core/common/errors.js';
import { buildLeagues, getPairingMatch } from '@takkyu/core/leagues/leagues.js';
import { assertPairingOpen } from '@takkyu/core/leagues/results.js';
import * as schemas from '@takkyu/core/leagues/schemas.js';
import { isMember } from '@takkyu/core/teams/roles.js';
import { createMatch } from './matches.js';
import { serializePlayer } from './matchRows.js';
import { findRole, requireTeam } from './memberships.js';
import { createOnce, listRows, paginateRows } from './store.js';

const getLeague = ({ store }, { userId, params }) => {
  const { forfeits, ...league } = requireFound(store.leagues.get(params.id));
  const matches = listRows(store.matches).filter(({ leagueId }) => leagueId === league.id);
  return {
    ...league,
    role: requireFound(findRole(store, userId, league.teamId)),
    eventTitle: store.events.get(league.eventId)?.title ?? null,
    players: league.players.map((player) => serializePlayer(store, player)),
    results: [...matches, ...forfeits],
  };
};

const filterLeagues = (context, userId, predicate) =>
  listRows(context.store.leagues)
    .filter(predicate)
    .map(({ id }) => getLeague(context, { userId, params: { id } }));

const listLeagues = (context, { userId, query }) => {
  requireTeam(context.store, userId, query.teamId, isMember);
  const isListed = ({ teamId, eventId }) =>
    teamId === query.teamId && (!query.eventId || eventId === query.eventId);
  return paginateRows(filterLeagues(context, userId, isListed), query);
};

const createLeagues = (context, { userId, body }) => {
  const { store, live } = context;
  requireTeam(store, userId, body.teamId, isMember);
  const batchId = createOnce(store, body.id, (id) => {
    for (const league of buildLeagues(body, { batchId: id, userId, createId: randomUUID })) {
      store.leagues.set(league.id, { ...league, forfeits: [] });
      live.notifyTeam(body.teamId, 'leagues', league.id);
    }
  });
  return {
    items: filterLeagues(context, userId, (league) => league.batchId === batchId),
    next: null,
  };
};

const createLeagueMatch = (context, request) => {
  const { userId, body } = request;
  const league = getLeague(context, request);
  if (!context.store.usedIds.has(body.id)) assertPairingOpen(league, body);
  const match = { ...body, ...getPairingMatch(league, body), leagueId: league.id };
  return createMatch(context, { userId, body: match });
};

const createForfeit = (context, request) => {
  const { store, live } = context;
  const { userId, body } = request;
  const league = getLeague(context, request);
  createOnce(store, body.id, (id) => {
    assertPairingOpen(league, body);
    store.leagues.get(league.id).forfeits.push({ ...body, id, games: null, recordedBy: userId });
    live.notifyTeam(league.teamId, 'leagues', league.id);
  });
  return getLeague(context, request);
};

export const leaguesRoutes = {
  'GET /leagues': { handle: listLeagues, querySchema: schemas.leagueQuerySchema },
  'POST /leagues': { handle: createLeagues, bodySchema: schemas.newLeaguesSchema, status: 201 },
  'GET /leagues/:id': { handle: getLeague },
  'POST /leagues/:id/matches': {
    handle: createLeagueMatch,
    bodySchema: schemas.newLeagueMatchSchema,
    status: 201,
  },
  'POST /leagues/:id/forfeits': {
    handle: createForfeit,
    bodySchema: schemas.newForfeitSchema,
    status: 201,
  },
};
