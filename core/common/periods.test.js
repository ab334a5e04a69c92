import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPeriodRange, isDayInRange } from './periods.js';

for (const [kind, today, from, to] of [
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['thisMonth', '2027-12-31', '2027-12-01', '2027-12-31'],
]) {
  test(`${kind} on ${today} is ${from} to ${to}`, () => {
    assert.deepEqual(getPeriodRange({ kind }, today), { from, to });
  });
}

test('kind "all" ignores the bounds of an earlier range', () => {
  assert.deepEqual(getPeriodRange({ kind: 'all', from: '2027-01-01' }, '2027-03-31'), {});
});

test('a range includes both end dates', () => {
  const range = { from: '2027-02-01', to: '2027-02-28' };
  const days = ['2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01'];
  const includedDays = days.filter((day) => isDayInRange(day, range));
  assert.deepEqual(includedDays, ['2027-02-01', '2027-02-28']);
});
