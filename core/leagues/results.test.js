import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseGames } from '../../test/support/matches.js';
import { isShortResult } from './results.js';

for (const [scores, bestOf, expected] of [
  ['11-7', 1, false],
  ['11-7', 5, true],
  ['11-7 11-7', 3, false],
  ['11-7 11-7', 5, true],
  ['11-7 7-11 11-7', 5, true],
  ['7-11 7-11 7-11', 5, false],
]) {
  test(`${scores} is ${expected ? 'short' : 'complete'} in a best of ${bestOf}`, () => {
    assert.equal(isShortResult(parseGames(scores), bestOf), expected);
  });
}
