/**
 * Elo ratings. An outcome is `{date, winnerId, loserId}` of a singles match between members, and
 * lists of outcomes are oldest first. A checkpoint maps each user id to the unrounded
 * `{date, rating}` of their latest days played.
 */

export const INITIAL_RATING = 1500;
const K_FACTOR = 32;
const RATING_SCALE = 400;
const TREND_DAY_COUNT = 30;

const getLatestRating = (days) => days?.at(-1).rating ?? INITIAL_RATING;

/** Keeps one day more than a trend shows, for its `startRating`. */
const addRating = (days = [], date, rating) => {
  const earlierDays = days.at(-1)?.date === date ? days.slice(0, -1) : days.slice(-TREND_DAY_COUNT);
  return [...earlierDays, { date, rating }];
};

/** Returns the checkpoint after `outcomes`, all of which are later than `checkpoint`. */
export const replayOutcomes = (outcomes, checkpoint) => {
  const daysByUserId = { ...checkpoint };
  for (const { date, winnerId, loserId } of outcomes) {
    const winnerRating = getLatestRating(daysByUserId[winnerId]);
    const loserRating = getLatestRating(daysByUserId[loserId]);
    const change = K_FACTOR / (1 + 10 ** ((winnerRating - loserRating) / RATING_SCALE));
    daysByUserId[winnerId] = addRating(daysByUserId[winnerId], date, winnerRating + change);
    daysByUserId[loserId] = addRating(daysByUserId[loserId], date, loserRating - change);
  }
  return daysByUserId;
};

/** Returns a Map from user id to the rating after `outcomes`. */
export const calculateRatings = (outcomes, checkpoint) => {
  const entries = Object.entries(replayOutcomes(outcomes, checkpoint));
  return new Map(entries.map(([userId, days]) => [userId, Math.round(getLatestRating(days))]));
};

/** Returns the trend of `userId` in each `{teamId, teamName, checkpoint, outcomes}` that rates them. */
export const listRatingTrends = (teams, userId) =>
  teams.flatMap(({ checkpoint, outcomes, ...team }) => {
    const exactDays = replayOutcomes(outcomes, checkpoint)[userId];
    if (!exactDays) return [];
    const days = exactDays.map(({ date, rating }) => ({ date, rating: Math.round(rating) }));
    return {
      ...team,
      rating: days.at(-1).rating,
      startRating: days.at(-TREND_DAY_COUNT - 1)?.rating ?? INITIAL_RATING,
      days: days.slice(-TREND_DAY_COUNT),
    };
  });
