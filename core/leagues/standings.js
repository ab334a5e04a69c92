/** Standings by ITTF regulation 3.7.5. */
import { countGamesWon, getWinnerPoints } from '../matches/games.js';
import { getGamesToWin } from '../scoreboard/score.js';
import { getPlayerOutcome, hasPlayer } from './results.js';

const WIN_POINTS = 2;
const PLAYED_LOSS_POINTS = 1;

// won / (won + lost) sorts like won / lost, and is defined when nothing was lost.
const getShare = ({ won, lost }) => (won === 0 ? 0 : won / (won + lost));

const CRITERIA = {
  matchPoints: ({ won }) => won,
  gameRatio: getShare,
  pointRatio: getShare,
};

/** In the ratios, a forfeit counts as the shortest match, with every game 11–0. */
const listForfeitGames = (isWin, bestOf) =>
  Array(getGamesToWin(bestOf)).fill(
    isWin ? { a: getWinnerPoints(0), b: 0 } : { a: 0, b: getWinnerPoints(0) },
  );

/** Sums the results of `playerIndex` against the other `playerIndexes`. */
const sumPlayerResults = ({ results, bestOf }, playerIndex, playerIndexes) => {
  const outcomes = results
    .filter(
      ({ indexA, indexB }) => playerIndexes.includes(indexA) && playerIndexes.includes(indexB),
    )
    .filter((result) => hasPlayer(result, playerIndex))
    .map((result) => getPlayerOutcome(result, playerIndex));
  const wins = outcomes.filter(({ isWin }) => isWin).length;
  const playedLosses = outcomes.filter(({ isWin, isForfeit }) => !isWin && !isForfeit).length;
  const games = outcomes.flatMap((outcome) =>
    outcome.isForfeit ? listForfeitGames(outcome.isWin, bestOf) : outcome.games,
  );
  const gamesWon = countGamesWon(games);
  const sumPoints = (field) => games.reduce((sum, game) => sum + game[field], 0);
  return {
    playerIndex,
    wins,
    losses: outcomes.length - wins,
    matchPoints: { won: wins * WIN_POINTS + playedLosses * PLAYED_LOSS_POINTS },
    gameRatio: { won: gamesWon.A, lost: gamesWon.B },
    pointRatio: { won: sumPoints('a'), lost: sumPoints('b') },
  };
};

const listTotals = (league, playerIndexes) =>
  playerIndexes.map((playerIndex) => sumPlayerResults(league, playerIndex, playerIndexes));

/** Groups the `totals` that are level on `criterion`, best first. */
const groupByCriterion = (totals, criterion) => {
  const getValue = (row) => CRITERIA[criterion](row[criterion]);
  return Array.from(new Set(totals.map(getValue)))
    .sort((left, right) => right - left)
    .map((value) => totals.filter((row) => getValue(row) === value));
};

/** Orders a `group` of level players into tiers of `{playerIndexes, tieBreak}`, best first. */
const breakTie = (league, group, tieBreak) => {
  const playerIndexes = group.map(({ playerIndex }) => playerIndex);
  if (group.length === 1) return [{ playerIndexes, tieBreak }];
  const totals = listTotals(league, playerIndexes);
  for (const criterion of Object.keys(CRITERIA)) {
    const subgroups = groupByCriterion(totals, criterion);
    if (subgroups.length > 1) {
      return subgroups.flatMap((subgroup) =>
        breakTie(league, subgroup, { criterion, ...subgroup[0][criterion] }),
      );
    }
  }
  return [{ playerIndexes, tieBreak: { criterion: 'level' } }];
};

/**
 * Returns `{playerIndex, rank, points, wins, losses, tieBreak}` for each player, best first.
 * `tieBreak` is null, or the `criterion` that fixed the rank with its `won` and `lost`.
 */
export const listStandings = (league) => {
  const totals = listTotals(league, Array.from(league.players.keys()));
  const tiers = groupByCriterion(totals, 'matchPoints').flatMap((group) =>
    breakTie(league, group, null),
  );
  const standings = [];
  for (const { playerIndexes, tieBreak } of tiers) {
    const rank = standings.length + 1;
    for (const playerIndex of playerIndexes) {
      const { wins, losses, matchPoints } = totals[playerIndex];
      standings.push({ playerIndex, rank, points: matchPoints.won, wins, losses, tieBreak });
    }
  }
  return standings;
};
