import { calculateRatings } from './ratings.js';
import {
  analyzeResults,
  getSampleSize,
  getWinRate,
  groupResults,
  hasEnoughSamples,
  sumResults,
} from './splits.js';

export const RANKING_ORDERS = ['winRate', 'rating'];
const MAX_PAIR_COUNT = 5;

const compareTotals = (left, right) =>
  getWinRate(right) - getWinRate(left) || right.gameDifference - left.gameDifference;

const compareLargeSamplesFirst = (left, right) =>
  hasEnoughSamples(right) - hasEnoughSamples(left) || compareTotals(left, right);

/** Level rows share a rank and keep their order. The next rank skips. */
const rankRows = (rows, compareRows) => {
  const sortedRows = [...rows].sort(compareRows);
  let rank = 1;
  return sortedRows.map((row, index) => {
    if (index > 0 && compareRows(sortedRows[index - 1], row) !== 0) rank = index + 1;
    return { ...row, rank };
  });
};

const rankByRating = (rows, { outcomes, checkpoint }) => {
  const ratingsById = calculateRatings(outcomes, checkpoint);
  const ratedRows = rows
    .filter(({ userId }) => ratingsById.has(userId))
    .map((row) => ({ ...row, rating: ratingsById.get(row.userId) }));
  return rankRows(ratedRows, (left, right) => right.rating - left.rating);
};

const rankPlayers = (results, playersById, { minMatches, order }) => {
  const groups = groupResults(results.players, ({ userId }) => userId);
  const resultsById = new Map(groups.map((group) => [group[0].userId, group]));
  const rows = Array.from(playersById.values())
    .map((player) => ({ ...player, ...sumResults(resultsById.get(player.userId) ?? []) }))
    .filter((row) => getSampleSize(row) >= minMatches);
  return order === 'rating' ? rankByRating(rows, results) : rankRows(rows, compareTotals);
};

// A match between two players of one style says nothing about that style.
const rankStyles = (results) =>
  groupResults(
    results.filter(({ playStyle, opponentStyle }) => playStyle && playStyle !== opponentStyle),
    ({ playStyle }) => playStyle,
  )
    .map((group) => ({ playStyle: group[0].playStyle, ...sumResults(group) }))
    .sort(compareLargeSamplesFirst);

const listPairIds = ({ userId, partnerId }) => [userId, partnerId].sort();

const compareNames = (left, right) => left.displayName.localeCompare(right.displayName);

const rankPairs = (results, playersById) =>
  groupResults(results, (result) => listPairIds(result).join())
    .map((group) => ({ userIds: listPairIds(group[0]), ...sumResults(group) }))
    .filter(({ userIds }) => userIds.every((userId) => playersById.has(userId)))
    .sort(compareLargeSamplesFirst)
    .slice(0, MAX_PAIR_COUNT)
    .map(({ userIds, ...totals }) => ({
      players: userIds.map((userId) => playersById.get(userId)).sort(compareNames),
      ...totals,
    }));

/**
 * Builds a team's rankings for its active `members`. `results.players` holds every result in the
 * period, and `results.outsiders`, `.styles` and `.pairs` hold those of that `breakdown`.
 * The order "rating" also needs `results.outcomes`, up to the period's end. They start after
 * `results.checkpoint` if there is one, or else at the first match.
 */
export const buildRankings = (members, results, query) => {
  const playersById = new Map(
    members.map(({ userId, displayName, photoUrl }) => [userId, { userId, displayName, photoUrl }]),
  );
  return {
    items: rankPlayers(results, playersById, query),
    next: null,
    outsiders: analyzeResults(results.outsiders),
    styles: rankStyles(results.styles),
    pairs: rankPairs(results.pairs, playersById),
  };
};
