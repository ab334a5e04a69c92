import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseGames } from '../../test/support/matches.js';
import { getGameError, hasDecidingGame, parsePoints } from './games.js';

for (const [score, expectedCode] of [
  ['11-0', undefined],
  ['9-11', undefined],
  ['12-10', undefined],
  ['99-97', undefined],
  ['11-10', 'marginTooSmall'],
  ['11-11', 'marginTooSmall'],
  ['10-8', 'gameUnfinished'],
  ['15-3', 'marginTooLarge'],
  ['12-9', 'marginTooLarge'],
  ['100-98', 'pointsInvalid'],
]) {
  test(`a game of ${score} is ${expectedCode ?? 'valid'}`, () => {
    assert.equal(getGameError(parseGames(score)[0])?.code, expectedCode);
  });
}

test('parsePoints accepts full-width digits and surrounding spaces', () => {
  assert.deepEqual(['１１', ' 9 ', '0'].map(parsePoints), [11, 9, 0]);
});

test('parsePoints rejects anything but a whole number', () => {
  assert.deepEqual(['', '1e1', '-3', '1.5'].map(parsePoints), [NaN, NaN, NaN, NaN]);
});

for (const [scores, expected] of [
  ['11-5', false],
  ['11-5 5-11 11-5', true],
  ['11-5 11-5 5-11', false],
  ['11-5 5-11 11-5 11-5', false],
]) {
  test(`hasDecidingGame is ${expected} for ${scores}`, () => {
    assert.equal(hasDecidingGame(parseGames(scores)), expected);
  });
}
