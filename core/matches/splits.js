/** The functions here take results from results.js, either single or already summed by SQL. */
import { PLAY_STYLES } from '../profile/schemas.js';
import { MATCH_FORMATS } from './players.js';

/** A split with fewer matches or games has no win rate and is never a strength or a weakness. */
export const MIN_SAMPLE_SIZE = 5;

const EVEN_WIN_RATE = 0.5;

export const getSampleSize = ({ wins, losses }) => wins + losses;

export const hasEnoughSamples = (totals) => getSampleSize(totals) >= MIN_SAMPLE_SIZE;

/** Returns 0 to 1, or null for an empty sample. */
export const getWinRate = (totals) =>
  getSampleSize(totals) === 0 ? null : totals.wins / getSampleSize(totals);

const sumField = (results, field) => results.reduce((sum, result) => sum + result[field], 0);

export const sumResults = (results) => ({
  wins: sumField(results, 'wins'),
  losses: sumField(results, 'losses'),
  gameDifference: sumField(results, 'gameDifference'),
});

/** Returns one list of results for each distinct `getKey(result)`, in order of first occurrence. */
export const groupResults = (results, getKey) => {
  const groupsByKey = new Map();
  for (const result of results) {
    const key = getKey(result);
    if (!groupsByKey.has(key)) groupsByKey.set(key, []);
    groupsByKey.get(key).push(result);
  }
  return Array.from(groupsByKey.values());
};

const buildSplit = (key, results, winsField = 'wins', lossesField = 'losses') => ({
  key,
  wins: sumField(results, winsField),
  losses: sumField(results, lossesField),
});

/** The z-score against an even record, so that 17 of 25 is clearer than 4 of 5. */
const getSignificance = (split) =>
  Math.abs(split.wins - split.losses) / Math.sqrt(getSampleSize(split));

/** Returns the `splits` of `results`, and the clearest `strength` and `weakness` or null. */
export const analyzeResults = (results) => {
  const filterResults = (field, value) => results.filter((result) => result[field] === value);
  const splits = [
    ...MATCH_FORMATS.map((format) => buildSplit(format, filterResults('format', format))),
    buildSplit('deuce', results, 'deuceWins', 'deuceLosses'),
    buildSplit('deciding', results, 'decidingWins', 'decidingLosses'),
    ...PLAY_STYLES.map((style) => buildSplit(style, filterResults('opponentStyle', style))),
  ].filter((split) => getSampleSize(split) > 0);
  const candidates = splits
    .filter(hasEnoughSamples)
    .sort((left, right) => getSignificance(right) - getSignificance(left));
  return {
    splits,
    strength: candidates.find((split) => getWinRate(split) > EVEN_WIN_RATE) ?? null,
    weakness: candidates.find((split) => getWinRate(split) < EVEN_WIN_RATE) ?? null,
  };
};
