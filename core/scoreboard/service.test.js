import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addRally, createBoard } from './score.js';
import { chooseServer, getService } from './service.js';

const GAME_TO_A = 'A'.repeat(11);
const NAMES = { A: ['Aoi', 'Ami'], B: ['Ben', 'Bob'] };

const playRallies = (board, sides) => Array.from(sides).reduce(addRally, board);

const listServingSides = (board, sides) =>
  Array.from(sides, (_, index) => playRallies(board, sides.slice(0, index)))
    .map((current) => getService(current, 'singles').server.side)
    .join('');

const describeService = (board) => {
  const { server, receiver } = getService(board, 'doubles');
  return [server, receiver].map(({ side, index }) => NAMES[side][index]).join(' to ');
};

test('service changes every two points', () => {
  assert.equal(listServingSides(createBoard(5), 'AAABAB'), 'AABBAA');
});

test('service changes every point from 10–10', () => {
  const nineAll = playRallies(createBoard(5), 'AB'.repeat(9));
  assert.equal(listServingSides(nineAll, 'ABABAB'), 'BBABAB');
});

test('the first receiver of a game serves first in the next', () => {
  const board = chooseServer(createBoard(5), { side: 'B', index: 0 });
  assert.equal(listServingSides(playRallies(board, `B${GAME_TO_A}`), 'AAAA'), 'AABB');
});

test('in doubles the receiver serves next, to the partner of the last server', () => {
  const turns = [0, 2, 4, 6, 8].map((count) => playRallies(createBoard(5), 'A'.repeat(count)));
  assert.deepEqual(turns.map(describeService), [
    'Aoi to Ben',
    'Ben to Ami',
    'Ami to Bob',
    'Bob to Aoi',
    'Aoi to Ben',
  ]);
});

test('the receiving pair chooses the first receiver of the first game', () => {
  assert.equal(describeService({ ...createBoard(5), receiverIndex: 1 }), 'Aoi to Bob');
});

test('the chosen server of a later game serves to whoever served to them before', () => {
  const board = playRallies(createBoard(5), GAME_TO_A);
  assert.equal(describeService(chooseServer(board, { side: 'B', index: 0 })), 'Ben to Aoi');
  assert.equal(describeService(chooseServer(board, { side: 'B', index: 1 })), 'Bob to Ami');
});

test('the receiving pair swaps when ends change in the middle of a service turn', () => {
  const lastGame = playRallies(createBoard(3), GAME_TO_A + 'B'.repeat(11));
  const turns = [4, 5, 6, 8].map((count) => playRallies(lastGame, 'A'.repeat(count)));
  assert.deepEqual(turns.map(describeService), [
    'Ami to Bob',
    'Ami to Ben',
    'Ben to Aoi',
    'Aoi to Bob',
  ]);
});

test('the pair due to receive next swaps when ends and service change together', () => {
  assert.equal(describeService(playRallies(createBoard(1), 'BAAAAA')), 'Bob to Ami');
});
