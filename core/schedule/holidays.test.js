import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDays } from '../common/dates.js';
import { getHolidayKey } from './holidays.js';

// The library caches each year, so each zone uses a year of its own.
for (const [timeZone, year] of [
  ['America/Los_Angeles', 2031],
  ['Pacific/Auckland', 2032],
]) {
  test(`a holiday stays on its date in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    assert.deepEqual(listDays(`${year}-02-10`, 3).map(getHolidayKey), [null, 'foundation', null]);
  });
}

test('a holiday on a Sunday adds a substitute holiday', () => {
  assert.deepEqual(listDays('2027-03-21', 2).map(getHolidayKey), ['vernalEquinox', 'substitute']);
});

test('every current holiday has a key of its own', () => {
  const keys = new Set(listDays('2026-01-01', 365).map(getHolidayKey).filter(Boolean));
  assert.equal(keys.size, 18);
  assert.equal(keys.has('other'), false);
});
