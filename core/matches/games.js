/** A game is `{a, b}`: the points of side A and side B. */
import { normalizeNumericText } from '../common/text.js';

export const MAX_GAME_COUNT = 7;
export const MAX_POINTS = 99;
const GAME_POINTS = 11;
const WINNING_MARGIN = 2;

export const getWinnerPoints = (loserPoints) => Math.max(GAME_POINTS, loserPoints + WINNING_MARGIN);

/** Parses a typed score such as `１１`. Returns NaN unless `text` is a whole number. */
export const parsePoints = (text) => {
  const digits = normalizeNumericText(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
};

const isValidPoints = (points) => Number.isInteger(points) && points >= 0 && points <= MAX_POINTS;

/** Returns the field error of a score that cannot end a game, or null. */
export const getGameError = ({ a, b }) => {
  if (!isValidPoints(a) || !isValidPoints(b)) return { code: 'pointsInvalid', max: MAX_POINTS };
  const winnerPoints = Math.max(a, b);
  const loserPoints = Math.min(a, b);
  const expectedPoints = getWinnerPoints(loserPoints);
  if (winnerPoints < GAME_POINTS) return { code: 'gameUnfinished' };
  if (winnerPoints < expectedPoints) return { code: 'marginTooSmall' };
  if (winnerPoints > expectedPoints) return { code: 'marginTooLarge', expectedPoints, loserPoints };
  return null;
};

export const getGameWinner = ({ a, b }) => (a > b ? 'A' : 'B');

/** Returns the number of `games` that each side won, as `{A, B}`. */
export const countGamesWon = (games) => {
  const wonByA = games.filter((game) => getGameWinner(game) === 'A').length;
  return { A: wonByA, B: games.length - wonByA };
};

/** Returns "A" or "B", or null for a tie. */
export const getMatchWinner = (games) => {
  const { A, B } = countGamesWon(games);
  if (A === B) return null;
  return A > B ? 'A' : 'B';
};

export const isDeuceGame = ({ a, b }) => Math.max(a, b) > GAME_POINTS;

/** True if the sides were level at one game or more before the last game. */
export const hasDecidingGame = (games) =>
  games.length > 1 && getMatchWinner(games.slice(0, -1)) === null;
