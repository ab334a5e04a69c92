import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listGroupCounts, SPLIT_METHODS, splitPlayers } from './groups.js';

/** Splits players rated 1 to `playerCount`, and returns the ratings of each group. */
const splitRatings = (playerCount, groupCount, method) => {
  const players = Array.from({ length: playerCount }, (_, index) => ({ rating: index + 1 }));
  return splitPlayers(players, groupCount, method).map((group) =>
    group.map(({ rating }) => rating),
  );
};

test('13 players form two to four leagues', () => {
  assert.deepEqual(listGroupCounts(13), [2, 3, 4]);
});

test('a split by level puts the highest ratings in the first league', () => {
  assert.deepEqual(splitRatings(7, 2, 'level'), [
    [7, 6, 5, 4],
    [3, 2, 1],
  ]);
});

test('a mixed split seeds in snake order', () => {
  assert.deepEqual(splitRatings(8, 2, 'mixed'), [
    [8, 5, 4, 1],
    [7, 6, 3, 2],
  ]);
});

test('every offered split puts each player in one league of 3 to 12', () => {
  const property = fc.property(
    fc.integer({ min: 3, max: 312 }),
    fc.constantFrom(...SPLIT_METHODS),
    (playerCount, method) => {
      for (const groupCount of listGroupCounts(playerCount)) {
        const groups = splitRatings(playerCount, groupCount, method);
        assert.equal(groups.flat().length, playerCount);
        assert.ok(groups.every(({ length }) => length >= 3 && length <= 12));
      }
    },
  );
  fc.assert(property, { seed: 375 });
});
