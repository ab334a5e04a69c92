import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countGamesWon } from '../matches/games.js';
import { matchValuesSchema } from '../matches/schemas.js';
import {
  addRally,
  BEST_OF_OPTIONS,
  createBoard,
  getAnnouncement,
  getLeftSide,
  getScore,
  undoRally,
} from './score.js';

const GAME_TO_A = 'A'.repeat(11);
const ONE_GAME_ALL = GAME_TO_A + 'B'.repeat(11);

const playRallies = (bestOf, sides) => Array.from(sides).reduce(addRally, createBoard(bestOf));

test('any run of rallies ends in a score that the match rules accept', () => {
  const deuceRun = fc.nat(120).map((count) => 'AB'.repeat(count));
  const runs = fc.array(fc.oneof(fc.stringMatching(/^[AB]{1,20}$/), deuceRun), {
    maxLength: 20,
    size: 'max',
  });
  const property = fc.property(fc.constantFrom(...BEST_OF_OPTIONS), runs, (bestOf, sides) => {
    let board = playRallies(bestOf, sides.join(''));
    for (let count = 0; count < bestOf * 11; count += 1) {
      const { a, b } = getScore(board).points;
      board = addRally(board, a >= b ? 'A' : 'B');
    }
    const { games, winner } = getScore(board);
    assert.ok(matchValuesSchema.fields.games.isValidSync(games));
    assert.equal(countGamesWon(games)[winner], Math.ceil(bestOf / 2));
  });
  fc.assert(property, { seed: 213 });
});

test('undo reopens a finished game', () => {
  const { games, points } = getScore(undoRally(playRallies(5, `BBB${GAME_TO_A}`)));
  assert.deepEqual({ games, points }, { games: [], points: { a: 10, b: 3 } });
});

test('a rally after the match is won changes nothing', () => {
  assert.deepEqual(playRallies(1, `${GAME_TO_A}B`), playRallies(1, GAME_TO_A));
});

for (const [description, bestOf, sides, expectedSide] of [
  ['ends stay at 5 in an earlier game', 3, 'AAAAA', 'A'],
  ['ends change after a game', 3, GAME_TO_A, 'B'],
  ['ends stay at 4–4 in the last possible game', 3, `${ONE_GAME_ALL}AAAABBBB`, 'A'],
  ['ends change at 5 in the last possible game', 3, `${ONE_GAME_ALL}AAAABBBBB`, 'B'],
  ['ends do not change again when the other side reaches 5', 1, 'AAAAABBBBB', 'B'],
  ['ends stay once the match is won', 3, GAME_TO_A + GAME_TO_A, 'B'],
]) {
  test(description, () => assert.equal(getLeftSide(playRallies(bestOf, sides)), expectedSide));
}

for (const [description, sides, expectedAnnouncement] of [
  ['10–0 in the first game is game point', 'A'.repeat(10), 'gamePoint'],
  ['10–10 has no announcement', 'AB'.repeat(10), null],
  ['a new game announces the change of ends', GAME_TO_A, 'changeEnds'],
  ['10–0 for the side that needs one game is match point', 'A'.repeat(21), 'matchPoint'],
  ['0–10 against that side is game point', GAME_TO_A + 'B'.repeat(10), 'gamePoint'],
]) {
  test(description, () =>
    assert.equal(getAnnouncement(playRallies(3, sides)), expectedAnnouncement),
  );
}
