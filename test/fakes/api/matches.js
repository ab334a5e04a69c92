import { commonErrors, requireFound } from '@takkyu/core/common/errors.js';
import { GUEST_APPEARANCE_COUNT, RECENT_MATCH_COUNT } from '@takkyu/core/matches/limits.js';
import * as rules from '@takkyu/core/matches/matches.js';
import { isGuest, listPlayers, removeDuplicatePlayers } from '@takkyu/core/matches/players.js';
import * as schemas from '@takkyu/core/matches/schemas.js';
import { isMember } from '@takkyu/core/teams/roles.js';
import { serializeMatch } from '../../../server/src/features/matches/serializeMatch.js';
import { decodeCursor, toPage, toSinglePage } from '../../../server/src/platform/pagination.js';
import { listCalendars } from './eventRows.js';
import { listVisibleMatches } from './matchRows.js';
import { getRankings, getRecord } from './matchStatistics.js';
import { listMembers, requireTeam } from './memberships.js';
import { createOnce } from './store.js';

const listScopeMatches = (store, userId, teamId = null) => {
  if (teamId) requireTeam(store, userId, teamId, isMember);
  return listVisibleMatches(store, userId).filter((match) => match.teamId === teamId);
};

const requireMatch = (store, userId, matchId) =>
  requireFound(listVisibleMatches(store, userId).find(({ id }) => id === matchId));

const requireEditableMatch = (store, userId, matchId) => {
  const match = requireMatch(store, userId, matchId);
  if (!rules.canEditMatch(match, userId)) throw commonErrors.forbidden();
  return match;
};

const isOlderThan = (match, { date, seq }) =>
  match.date === date ? match.seq < seq : match.date < date;

const listMatches = ({ store }, { userId, query }) => {
  const sortKey = decodeCursor(query.cursor, schemas.matchSortKeySchema);
  const rows = listScopeMatches(store, userId, query.teamId).filter(
    (match) => !sortKey || isOlderThan(match, sortKey),
  );
  const { items, next } = toPage(rows, query.limit, schemas.matchSortKeySchema);
  return { items: items.map(serializeMatch), next };
};

const listRecentPlayers = ({ store }, { userId, query }) => {
  const lineUps = listScopeMatches(store, userId, query.teamId).map(listPlayers);
  const isCaller = (player) => player.userId === userId;
  const ownLineUps = lineUps.filter((players) => players.some(isCaller));
  const recent = ownLineUps
    .slice(0, RECENT_MATCH_COUNT)
    .flat()
    .filter((player) => !isCaller(player));
  const guests = lineUps.flat().filter(isGuest).slice(0, GUEST_APPEARANCE_COUNT);
  return toSinglePage(removeDuplicatePlayers([...recent, ...guests]));
};

const getMatch = ({ store }, { userId, params }) =>
  serializeMatch(requireMatch(store, userId, params.id));

const notifyMatchChange = ({ live }, { id, teamId, recordedBy }) =>
  teamId ? live.notifyTeam(teamId, 'matches', id) : live.notifyUser(recordedBy, 'matches', id);

const saveMatch = (context, userId, match, stored) => {
  const { store } = context;
  const members = match.teamId ? listMembers(store, match.teamId) : [{ userId }];
  const calendar = listCalendars(store, userId).find(({ teamId }) => teamId === match.teamId);
  rules.assertMatchReferences(match, {
    memberIds: members.map((member) => member.userId),
    isEventInCalendar: store.events.get(match.eventId)?.calendarId === calendar.id,
    stored,
  });
  store.matches.set(match.id, match);
  notifyMatchChange(context, match);
};

export const createMatch = (context, { userId, body }) => {
  const { store, clock } = context;
  const matchId = createOnce(store, body.id, (id) => {
    if (body.teamId) requireTeam(store, userId, body.teamId, isMember);
    const input = { ...body, id, seq: store.usedIds.size };
    saveMatch(context, userId, rules.buildMatch(input, { userId, now: clock.now() }));
  });
  return serializeMatch(requireMatch(store, userId, matchId));
};

const updateMatch = (context, { userId, params, body }) => {
  const stored = requireEditableMatch(context.store, userId, params.id);
  saveMatch(context, userId, rules.applyMatchChanges(stored, body, context.clock.now()), stored);
  return getMatch(context, { userId, params });
};

const deleteMatch = (context, { userId, params }) => {
  const stored = requireEditableMatch(context.store, userId, params.id);
  context.store.matches.delete(stored.id);
  notifyMatchChange(context, stored);
};

export const matchesRoutes = {
  'GET /matches': { handle: listMatches, querySchema: schemas.matchQuerySchema },
  'GET /matches/:id': { handle: getMatch },
  'PATCH /matches/:id': { handle: updateMatch, bodySchema: schemas.matchChangesSchema },
  'DELETE /matches/:id': { handle: deleteMatch },
  'GET /recent-players': { handle: listRecentPlayers, querySchema: schemas.teamQuerySchema },
  'GET /teams/:id/rankings': { handle: getRankings, querySchema: schemas.rankingQuerySchema },
  'GET /players/:userId/record': { handle: getRecord, querySchema: schemas.teamQuerySchema },
};
