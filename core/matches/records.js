import { getMonthStart } from '../common/dates.js';
import { requireFound } from '../common/errors.js';
import { getPlayerKey } from './players.js';
import { analyzeResults, getSampleSize, groupResults, sumResults } from './splits.js';

const RECORD_MONTH_COUNT = 6;
const RECENT_FORM_LENGTH = 10;

/** Returns the first day of each month that a record charts, ending with the month of `today`. */
export const listRecordMonths = (today) =>
  Array.from({ length: RECORD_MONTH_COUNT }, (_, index) =>
    getMonthStart(today, index + 1 - RECORD_MONTH_COUNT),
  );

const filterByMonth = (rows, month) => {
  const nextMonth = getMonthStart(month, 1);
  return rows.filter(({ date }) => date >= month && date < nextMonth);
};

const listHeadToHead = (results) =>
  groupResults(
    results.flatMap((result) => result.opponents.map((opponent) => ({ ...result, opponent }))),
    ({ opponent }) => getPlayerKey(opponent),
  )
    .map((group) => ({ opponent: group[0].opponent, ...sumResults(group) }))
    .sort((left, right) => getSampleSize(right) - getSampleSize(left));

const addOpponentStyle = (result) => ({
  ...result,
  opponentStyle: result.format === 'singles' ? result.opponents[0].playStyle : null,
});

/** Builds one player's record from their `results`, newest first, each with its `opponents`. */
export const buildRecord = (results, months) => ({
  ...sumResults(results),
  ...analyzeResults(results.map(addOpponentStyle)),
  recentForm: results
    .slice(0, RECENT_FORM_LENGTH)
    .map(({ matchId, wins }) => ({ matchId, isWin: wins > 0 })),
  months: months.map((month) => ({ month, ...sumResults(filterByMonth(results, month)) })),
  headToHead: listHeadToHead(results),
});

/** Sums `practices`, each `{date, minutes}`, into `{month, minutes}` for each of `months`. */
export const sumPracticeByMonth = (practices, months) =>
  months.map((month) => ({
    month,
    minutes: filterByMonth(practices, month).reduce((sum, { minutes }) => sum + minutes, 0),
  }));

/**
 * Returns what `userId` may see of the record of `playerId`: the matches of `teamIds`, and the
 * personal matches and practices of `ownerId`, which is null except in one's own whole record.
 */
export const getRecordScope = ({ userId, playerId, sharedTeamIds, teamId }) => {
  const teamIds = teamId ? sharedTeamIds.filter((id) => id === teamId) : sharedTeamIds;
  const ownerId = playerId === userId && !teamId ? userId : null;
  requireFound(ownerId || teamIds.length > 0);
  return { teamIds, ownerId };
};
