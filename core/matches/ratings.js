/** Elo ratings. An outcome is `{date, winnerId, loserId}` of a singles match between members. */

export const INITIAL_RATING = 1500;
const K_FACTOR = 32;
const RATING_SCALE = 400;
const TREND_DAY_COUNT = 30;

const applyOutcome = (ratingsById, { winnerId, loserId }) => {
  const winnerRating = ratingsById.get(winnerId) ?? INITIAL_RATING;
  const loserRating = ratingsById.get(loserId) ?? INITIAL_RATING;
  const change = K_FACTOR / (1 + 10 ** ((winnerRating - loserRating) / RATING_SCALE));
  ratingsById.set(winnerId, winnerRating + change);
  ratingsById.set(loserId, loserRating - change);
};

/** Returns a Map from user id to the rating after `outcomes`, which are oldest first. */
export const calculateRatings = (outcomes) => {
  const ratingsById = new Map();
  for (const outcome of outcomes) applyOutcome(ratingsById, outcome);
  return new Map(Array.from(ratingsById, ([userId, rating]) => [userId, Math.round(rating)]));
};

const listDailyRatings = (outcomes, userId) => {
  const ratingsById = new Map();
  const ratingsByDate = new Map();
  for (const outcome of outcomes) {
    applyOutcome(ratingsById, outcome);
    if (outcome.winnerId === userId || outcome.loserId === userId) {
      ratingsByDate.set(outcome.date, Math.round(ratingsById.get(userId)));
    }
  }
  return Array.from(ratingsByDate, ([date, rating]) => ({ date, rating }));
};

/** Returns the trend of `userId` in each of `teams`, `{teamId, teamName, outcomes}`, that rates them. */
export const listRatingTrends = (teams, userId) =>
  teams.flatMap(({ outcomes, ...team }) => {
    const days = listDailyRatings(outcomes, userId);
    if (days.length === 0) return [];
    return {
      ...team,
      rating: days.at(-1).rating,
      startRating: days.at(-TREND_DAY_COUNT - 1)?.rating ?? INITIAL_RATING,
      days: days.slice(-TREND_DAY_COUNT),
    };
  });
