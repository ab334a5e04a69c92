import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listRounds } from './orderOfPlay.js';

const listRoundPlayers = (round) => round.flatMap(({ indexA, indexB }) => [indexA, indexB]);

const checkSchedules = (assertSchedule) =>
  fc.assert(
    fc.property(
      fc.integer({ min: 3, max: 12 }),
      fc.integer({ min: 1, max: 6 }),
      (playerCount, tableCount) => {
        assertSchedule(listRounds(playerCount, tableCount), { playerCount, tableCount });
      },
    ),
    { seed: 375, numRuns: 1000 },
  );

test('every pair meets once', () =>
  checkSchedules((rounds, { playerCount }) => {
    const indexes = Array.from(Array(playerCount).keys());
    const expectedPairs = indexes.flatMap((a) => indexes.slice(a + 1).map((b) => `${a}-${b}`));
    const pairs = rounds.flat().map(({ indexA, indexB }) => `${indexA}-${indexB}`);
    assert.deepEqual(pairs.sort(), expectedPairs.sort());
  }));

test('nobody is at two tables', () =>
  checkSchedules((rounds) => {
    for (const players of rounds.map(listRoundPlayers))
      assert.equal(new Set(players).size, players.length);
  }));

test('every round but the last fills each usable table', () =>
  checkSchedules((rounds, { playerCount, tableCount }) => {
    const expectedSize = Math.min(tableCount, Math.floor(playerCount / 2));
    for (const round of rounds.slice(0, -1)) assert.equal(round.length, expectedSize);
  }));

test('nobody gets more than two matches ahead of another player', () =>
  checkSchedules((rounds, { playerCount }) => {
    const matchCounts = Array(playerCount).fill(0);
    for (const round of rounds) {
      for (const playerIndex of listRoundPlayers(round)) matchCounts[playerIndex] += 1;
      assert.ok(Math.max(...matchCounts) - Math.min(...matchCounts) <= 2);
    }
  }));

test('on one table, none of five or more players plays twice in a row', () => {
  for (let playerCount = 5; playerCount <= 12; playerCount += 1) {
    const pairings = listRounds(playerCount, 1).flat();
    for (let index = 1; index < pairings.length; index += 1) {
      assert.equal(new Set(listRoundPlayers(pairings.slice(index - 1, index + 1))).size, 4);
    }
  }
});
