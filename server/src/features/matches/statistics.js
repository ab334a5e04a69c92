import { requireFound } from '@takkyu/core/common/errors.js';
import { buildRankings } from '@takkyu/core/matches/rankings.js';
import { listRatingTrends } from '@takkyu/core/matches/ratings.js';
import {
  buildRecord,
  getRecordScope,
  listRecordMonths,
  sumPracticeByMonth,
} from '@takkyu/core/matches/records.js';
import { isMember } from '@takkyu/core/teams/roles.js';
import { toZonedDay } from '../../platform/timeZone.js';
import { requireRole } from '../teams/access.js';
import { listMembers } from '../teams/queries.js';
import { listRatedTeams } from './ratingQueries.js';
import * as queries from './statisticsQueries.js';

export const getRankings = async ({ db }, userId, teamId, query) => {
  await requireRole(db, userId, teamId, isMember);
  const [members, results, [ratedTeam]] = await Promise.all([
    listMembers(db, teamId),
    queries.sumTeamResults(db, teamId, query),
    query.order === 'rating' ? listRatedTeams(db, [teamId], query.to) : [],
  ]);
  return buildRankings(members, { ...results, ...ratedTeam }, query);
};

export const getRecord = async ({ db, clock, settings }, userId, playerId, { teamId }) => {
  const { sharedTeamIds, ...player } = requireFound(await queries.findPlayer(db, userId, playerId));
  const scope = getRecordScope({ userId, playerId, sharedTeamIds, teamId });
  const now = clock.now();
  const timeZone = settings.TIME_ZONE;
  const months = listRecordMonths(toZonedDay(now, timeZone));
  const [results, ratedTeams, practices] = await Promise.all([
    queries.listResults(db, playerId, scope),
    listRatedTeams(db, scope.teamIds),
    scope.ownerId && queries.listPractices(db, userId, { firstDay: months[0], now, timeZone }),
  ]);
  return {
    player,
    ...buildRecord(results, months),
    ratings: listRatingTrends(ratedTeams, playerId),
    practice: practices && sumPracticeByMonth(practices, months),
  };
};
