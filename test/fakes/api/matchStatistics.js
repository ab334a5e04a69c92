import { MINUTE_MS } from '@takkyu/core/common/dates.js';
import { requireFound } from '@takkyu/core/common/errors.js';
import { isDayInRange } from '@takkyu/core/common/periods.js';
import { OPPOSITE_SIDES, SIDE_FIELDS } from '@takkyu/core/matches/players.js';
import { buildRankings } from '@takkyu/core/matches/rankings.js';
import { listRatingTrends } from '@takkyu/core/matches/ratings.js';
import * as records from '@takkyu/core/matches/records.js';
import { listPlayerResults } from '@takkyu/core/matches/results.js';
import { isMember } from '@takkyu/core/teams/roles.js';
import { getEventDetail, listCalendars } from './eventRows.js';
import { listVisibleMatches } from './matchRows.js';
import { findRole, listMembers, listTeams, requireTeam } from './memberships.js';
import { listRows } from './store.js';
import { zone } from './zone.js';

const listRatedOutcomes = (store, teamId, to) =>
  listRows(store.matches)
    .filter((match) => match.teamId === teamId && isDayInRange(match.date, { to }))
    .sort((left, right) => left.date.localeCompare(right.date) || left.seq - right.seq)
    .flatMap(listPlayerResults)
    .filter(({ breakdown, wins }) => breakdown === 'styles' && wins === 1)
    .map(({ date, userId, opponentId }) => ({ date, winnerId: userId, loserId: opponentId }));

export const getRankings = ({ store }, { userId, params, query }) => {
  requireTeam(store, userId, params.id, isMember);
  const results = listRows(store.matches)
    .filter(({ teamId, date }) => teamId === params.id && isDayInRange(date, query))
    .filter(({ format }) => !query.format || format === query.format)
    .flatMap(listPlayerResults)
    .map((result) => ({
      ...result,
      playStyle: store.users.get(result.userId)?.playStyle,
      opponentStyle: store.users.get(result.opponentId)?.playStyle ?? result.opponentGuestStyle,
    }));
  const filterResults = (breakdown) => results.filter((result) => result.breakdown === breakdown);
  return buildRankings(
    listMembers(store, params.id),
    {
      players: results,
      outsiders: filterResults('outsiders'),
      styles: filterResults('styles'),
      pairs: filterResults('pairs'),
      outcomes: listRatedOutcomes(store, params.id, query.to),
    },
    query,
  );
};

const listPractices = ({ store, clock }, userId) => {
  const calendarIds = listCalendars(store, userId).map(({ id }) => id);
  return listRows(store.events)
    .filter(({ calendarId, isPractice }) => isPractice && calendarIds.includes(calendarId))
    .filter(
      ({ allDay, cancelledAt, end }) => !allDay && !cancelledAt && Date.parse(end) <= clock.now(),
    )
    .map(({ id }) => getEventDetail(store, userId, id))
    .filter(({ teamId, myAnswer }) => !teamId || myAnswer === 'yes')
    .map(({ start, end }) => ({
      date: zone.toDay(start),
      minutes: Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS),
    }));
};

const listResultsWithOpponents = (match) =>
  listPlayerResults(match).map((result) => ({
    ...result,
    opponents: match[SIDE_FIELDS[OPPOSITE_SIDES[result.side]]],
  }));

export const getRecord = (context, { userId, params: { userId: playerId }, query }) => {
  const { store, clock } = context;
  const { displayName, photoUrl, playStyle } = requireFound(store.users.get(playerId));
  const sharedTeamIds = listTeams(store, userId)
    .map(({ id }) => id)
    .filter((teamId) => findRole(store, playerId, teamId));
  const scope = records.getRecordScope({ userId, playerId, sharedTeamIds, teamId: query.teamId });
  const months = records.listRecordMonths(zone.toDay(clock.now()));
  const results = listVisibleMatches(store, userId)
    .filter(({ teamId }) => (teamId ? scope.teamIds.includes(teamId) : scope.ownerId))
    .flatMap(listResultsWithOpponents)
    .filter((result) => result.userId === playerId);
  const ratedTeams = scope.teamIds.map((teamId) => ({
    teamId,
    teamName: store.teams.get(teamId).name,
    outcomes: listRatedOutcomes(store, teamId),
  }));
  return {
    player: { userId: playerId, displayName, photoUrl, playStyle },
    ...records.buildRecord(results, months),
    ratings: listRatingTrends(ratedTeams, playerId),
    practice: scope.ownerId && records.sumPracticeByMonth(listPractices(context, userId), months),
  };
};
