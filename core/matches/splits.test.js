import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyzeResults } from './splits.js';

const buildResult = (overrides) => ({
  format: 'singles',
  wins: 0,
  losses: 0,
  deuceWins: 0,
  deuceLosses: 0,
  decidingWins: 0,
  decidingLosses: 0,
  ...overrides,
});

test('four matches are too few for a strength', () => {
  assert.equal(analyzeResults([buildResult({ wins: 4 })]).strength, null);
});

test('17 of 25 is a clearer strength than 4 of 5', () => {
  const { strength } = analyzeResults([
    buildResult({ wins: 4, losses: 1, deuceWins: 17, deuceLosses: 8 }),
  ]);
  assert.deepEqual(strength, { key: 'deuce', wins: 17, losses: 8 });
});

test('an even record is neither a strength nor a weakness', () => {
  const { strength, weakness } = analyzeResults([buildResult({ wins: 5, losses: 5 })]);
  assert.deepEqual([strength, weakness], [null, null]);
});

test('the weakness can be an opponent style', () => {
  const { weakness } = analyzeResults([
    buildResult({ wins: 9 }),
    buildResult({ wins: 3, losses: 8, opponentStyle: 'shakehand_cut' }),
  ]);
  assert.deepEqual(weakness, { key: 'shakehand_cut', wins: 3, losses: 8 });
});
