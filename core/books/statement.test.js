import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStatement } from './statement.js';

const statement = buildStatement({
  range: { from: '2026-12-31', to: '2027-02-01' },
  openingBalance: 1000,
  arrears: 700,
  totals: [
    { month: null, kind: 'membership', amount: 500 },
    { month: null, kind: 'gymHire', amount: 200 },
    { month: '2026-12-01', kind: 'subsidy', amount: 30 },
    { month: '2026-12-01', kind: 'participation', amount: 40 },
    { month: '2027-02-01', kind: 'participation', amount: 60 },
    { month: '2027-02-01', kind: 'gymHire', amount: 2000 },
  ],
});

test('the opening balance includes income and spending before the range', () => {
  assert.equal(statement.opening, 1300);
});

test('the closing balance excludes arrears', () => {
  assert.equal(statement.closing, -570);
});

test('income lists only the kinds that occur in the range, fees first', () => {
  assert.deepEqual(statement.income.kinds, [
    { kind: 'participation', amount: 100 },
    { kind: 'subsidy', amount: 30 },
  ]);
});

test('every month that the range touches has a row', () => {
  assert.deepEqual(statement.months, [
    { month: '2026-12-01', income: 70, spending: 0 },
    { month: '2027-01-01', income: 0, spending: 0 },
    { month: '2027-02-01', income: 60, spending: 2000 },
  ]);
});
