import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFiscalYear, getFiscalYearRange } from './fiscalYears.js';

for (const [day, startMonth, from, to] of [
  ['2027-03-31', 4, '2026-04-01', '2027-03-31'],
  ['2027-04-01', 4, '2027-04-01', '2028-03-31'],
  ['2027-12-31', 1, '2027-01-01', '2027-12-31'],
  ['2027-11-30', 12, '2026-12-01', '2027-11-30'],
  ['2028-02-29', 3, '2027-03-01', '2028-02-29'],
]) {
  test(`with start month ${startMonth}, ${day} is in the year from ${from} to ${to}`, () => {
    assert.deepEqual(getFiscalYearRange(getFiscalYear(day, startMonth), startMonth), { from, to });
  });
}
