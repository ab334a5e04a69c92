import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listRounds } from './orderOfPlay.js';
import { listStandings } from './standings.js';

const NAMES = 'ABCDEF';

const buildForfeit = ([winner, loser]) => ({
  indexA: NAMES.indexOf(winner),
  indexB: NAMES.indexOf(loser),
  games: null,
});

const buildGames = (lostGameCount, loserPoints) => [
  ...Array(lostGameCount).fill({ a: loserPoints, b: 11 }),
  ...Array(3).fill({ a: 11, b: loserPoints }),
];

/** `buildWin('AB', 1)` is A beating B 3–1. */
const buildWin = (names, lostGameCount = 0, loserPoints = 5) => ({
  ...buildForfeit(names),
  games: buildGames(lostGameCount, loserPoints),
});

const rankPlayers = (playerCount, results) =>
  listStandings({ players: Array.from(NAMES.slice(0, playerCount)), bestOf: 5, results });

const formatRanks = (standings) =>
  standings.map(({ playerIndex, rank }) => rank + NAMES[playerIndex]).join(' ');

test('a win is 2 points, a played loss 1 and a forfeit 0', () => {
  const standings = rankPlayers(3, [buildWin('AB'), buildForfeit('AC')]);
  assert.deepEqual(
    standings.map(({ points }) => points),
    [4, 1, 0],
  );
});

test('two level players are ranked by their own match, whatever their other games', () => {
  const standings = rankPlayers(4, [
    buildWin('BA', 2),
    buildWin('AC'),
    buildWin('AD'),
    buildWin('BC', 2),
    buildWin('DB'),
    buildWin('CD', 2),
  ]);
  assert.equal(formatRanks(standings), '1B 2A 3C 4D');
  assert.equal(standings[0].tieBreak.criterion, 'matchPoints');
});

test('three level players are ranked by their ratio of games', () => {
  const standings = rankPlayers(3, [buildWin('AB', 1), buildWin('BC'), buildWin('CA')]);
  assert.equal(formatRanks(standings), '1B 2C 3A');
  assert.deepEqual(
    standings.map(({ tieBreak }) => tieBreak),
    [
      { criterion: 'gameRatio', won: 4, lost: 3 },
      { criterion: 'gameRatio', won: 3, lost: 3 },
      { criterion: 'gameRatio', won: 3, lost: 4 },
    ],
  );
});

test('players level on games are ranked by their ratio of points', () => {
  const standings = rankPlayers(3, [
    buildWin('AB', 0, 9),
    buildWin('BC', 0, 2),
    buildWin('CA', 0, 5),
  ]);
  assert.equal(formatRanks(standings), '1B 2C 3A');
  assert.deepEqual(standings[0].tieBreak, { criterion: 'pointRatio', won: 60, lost: 39 });
});

test('once one player is separated, the rest start again from match points', () => {
  // All five win twice. Games separate B (7/6) and A (6/7) from C, D and E (6/6). E has the best
  // ratio of points of those three, but lost to both of the others.
  const standings = rankPlayers(5, [
    buildWin('AB', 1),
    ...['AC', 'BC', 'BD', 'CD', 'CE', 'DE', 'DA'].map((names) => buildWin(names, 0, 9)),
    ...['EA', 'EB'].map((names) => buildWin(names, 0, 0)),
  ]);
  assert.equal(formatRanks(standings), '1B 2C 3D 4E 5A');
  assert.deepEqual(standings[1].tieBreak, { criterion: 'matchPoints', won: 4 });
});

test('players who cannot be separated share a rank, and the next rank skips', () => {
  const results = ['AB', 'BC', 'CA', 'AD', 'BD', 'CD'].map((names) => buildWin(names));
  assert.equal(formatRanks(rankPlayers(4, results)), '1A 1B 1C 4D');
});

test('standings do not depend on the order of entry or on who was side A', () => {
  const pairings = listRounds(6, 1).flat();
  const outcome = fc.record({
    isReversed: fc.boolean(),
    games: fc.option(fc.tuple(fc.nat(2), fc.nat(9)).map((values) => buildGames(...values))),
  });
  const swapPlayers = ({ indexA, indexB }) => ({ indexA: indexB, indexB: indexA });
  const swapSides = (result) =>
    result.games
      ? { ...swapPlayers(result), games: result.games.map(({ a, b }) => ({ a: b, b: a })) }
      : result;
  const property = fc.property(
    fc.array(outcome, { minLength: pairings.length, maxLength: pairings.length }),
    fc.shuffledSubarray(Array.from(pairings.keys())),
    (outcomes, entryOrder) => {
      const results = outcomes.map(({ isReversed, games }, index) => ({
        ...(isReversed ? swapPlayers(pairings[index]) : pairings[index]),
        games,
      }));
      const scheduled = results.filter((_, index) => entryOrder.includes(index));
      const shuffled = entryOrder.map((index) => swapSides(results[index]));
      assert.deepEqual(rankPlayers(6, shuffled), rankPlayers(6, scheduled));
    },
  );
  fc.assert(property, { seed: 375, numRuns: 500 });
});
