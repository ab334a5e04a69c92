/** A result is `{indexA, indexB, games}`. Null `games` mean that the player `indexB` forfeited. */
import { commonErrors } from '../common/errors.js';
import { countGamesWon, getMatchWinner } from '../matches/games.js';
import { getGamesToWin } from '../scoreboard/score.js';
import { leagueErrors } from './errors.js';

export const hasPlayer = ({ indexA, indexB }, playerIndex) =>
  indexA === playerIndex || indexB === playerIndex;

export const findResult = (results, { indexA, indexB }) =>
  results.find((result) => hasPlayer(result, indexA) && hasPlayer(result, indexB));

/** Returns `{isWin, isForfeit, games}` with the points of `playerIndex` as each game's `a`. */
export const getPlayerOutcome = (result, playerIndex) => {
  const isSideA = result.indexA === playerIndex;
  if (!result.games) return { isWin: isSideA, isForfeit: true, games: [] };
  const games = isSideA ? result.games : result.games.map(({ a, b }) => ({ a: b, b: a }));
  return { isWin: getMatchWinner(games) === 'A', isForfeit: false, games };
};

/** True if neither side has won enough of `games` to finish a match of `bestOf` games. */
export const isShortResult = (games, bestOf) => {
  const { A, B } = countGamesWon(games);
  return Math.max(A, B) < getGamesToWin(bestOf);
};

/** Throws unless `pairing` is two players of `league` with no result yet. */
export const assertPairingOpen = ({ players, results }, pairing) => {
  const invalidField = ['indexA', 'indexB'].find((field) => !players[pairing[field]]);
  if (invalidField) {
    throw commonErrors.invalidInput({ fields: { [invalidField]: { code: 'invalid' } } });
  }
  const result = findResult(results, pairing);
  if (!result) return;
  const { isForfeit, games } = getPlayerOutcome(result, pairing.indexA);
  if (isForfeit) throw leagueErrors.pairingForfeited();
  const { A, B } = countGamesWon(games);
  throw leagueErrors.pairingPlayed({ details: { matchId: result.id, gamesA: A, gamesB: B } });
};
