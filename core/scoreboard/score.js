/**
 * A board is `{bestOf, rallies, firstLeftSide, firstServingSide, serverIndexes, receiverIndex}`.
 * `rallies` lists the side that won each point. All else is derived, so undo only drops a rally.
 */
import { countGamesWon, getGameError, getWinnerPoints, MAX_POINTS } from '../matches/games.js';
import { OPPOSITE_SIDES, SIDES } from '../matches/players.js';

export const BEST_OF_OPTIONS = [1, 3, 5, 7];
export const DEFAULT_BEST_OF = 5;
export const POINT_FIELDS = { A: 'a', B: 'b' };
const END_CHANGE_POINTS = 5;

export const getGamesToWin = (bestOf) => (bestOf + 1) / 2;

export const createBoard = (bestOf) => ({
  bestOf,
  rallies: [],
  firstLeftSide: 'A',
  firstServingSide: 'A',
  serverIndexes: {},
  receiverIndex: 0,
});

const addPoint = (points, side) => ({
  ...points,
  [POINT_FIELDS[side]]: points[POINT_FIELDS[side]] + 1,
});

const isGameOver = (points) => getGameError(points) === null;

/**
 * Returns the finished `games`, the current game's `points` and the `winner` or null.
 * `endChangeRallyCount` is the number of rallies before ends changed in the last possible game.
 */
export const getScore = ({ bestOf, rallies }) => {
  const games = [];
  let points = { a: 0, b: 0 };
  let endChangeRallyCount = null;
  for (const side of rallies) {
    points = addPoint(points, side);
    if (games.length === bestOf - 1 && points[POINT_FIELDS[side]] === END_CHANGE_POINTS) {
      endChangeRallyCount ??= points.a + points.b;
    }
    if (isGameOver(points)) {
      games.push(points);
      points = { a: 0, b: 0 };
    }
  }
  const gamesWon = countGamesWon(games);
  const winner = SIDES.find((side) => gamesWon[side] === getGamesToWin(bestOf)) ?? null;
  const gameIndex = winner ? games.length - 1 : games.length;
  return {
    games,
    gamesWon,
    gameIndex,
    points: winner ? games.at(-1) : points,
    winner,
    endChangeRallyCount,
  };
};

/** Ignores a rally after the match is won, and one after which the game would pass MAX_POINTS. */
export const addRally = (board, side) => {
  const { points, winner } = getScore(board);
  const { a, b } = addPoint(points, side);
  if (winner || getWinnerPoints(Math.min(a, b)) > MAX_POINTS) return board;
  return { ...board, rallies: [...board.rallies, side] };
};

export const undoRally = (board) => ({ ...board, rallies: board.rallies.slice(0, -1) });

export const getLeftSide = (board) => {
  const { gameIndex, endChangeRallyCount } = getScore(board);
  const changeCount = gameIndex + (endChangeRallyCount === null ? 0 : 1);
  return changeCount % 2 === 0 ? board.firstLeftSide : OPPOSITE_SIDES[board.firstLeftSide];
};

/** Returns "changeEnds", "matchPoint", "gamePoint" or null. */
export const getAnnouncement = (board) => {
  const { gamesWon, gameIndex, points, winner, endChangeRallyCount } = getScore(board);
  if (winner) return null;
  const rallyCount = points.a + points.b;
  if (rallyCount === endChangeRallyCount || (rallyCount === 0 && gameIndex > 0))
    return 'changeEnds';
  const leader = SIDES.find((side) => isGameOver(addPoint(points, side)));
  if (!leader) return null;
  return gamesWon[leader] + 1 === getGamesToWin(board.bestOf) ? 'matchPoint' : 'gamePoint';
};
