import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDays,
  countDaysBetween,
  getWeekStart,
  isDay,
  listDays,
  toLocalDate,
  toLocalDay,
  toLocalTime,
} from './dates.js';

test('isDay accepts only existing dates in YYYY-MM-DD', () => {
  const candidates = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1', '2027/01/01', ''];
  assert.deepEqual(candidates.filter(isDay), ['2028-02-29']);
});

for (const timeZone of ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Auckland']) {
  test(`day arithmetic ignores daylight saving time in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    assert.equal(addDays('2027-03-01', 61), '2027-05-01');
    assert.equal(countDaysBetween('2027-03-01', '2027-05-01'), 61);
  });

  test(`a week starts on Sunday in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    assert.equal(getWeekStart('2027-01-02'), '2026-12-27');
    assert.equal(getWeekStart('2027-01-03'), '2027-01-03');
  });

  test(`local midnight round-trips on every day of a year in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    for (const day of listDays('2027-01-01', 365)) {
      const midnight = toLocalDate(day);
      assert.deepEqual([toLocalDay(midnight), toLocalTime(midnight)], [day, '00:00']);
    }
  });
}
