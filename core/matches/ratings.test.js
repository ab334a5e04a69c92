import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../common/dates.js';
import { calculateRatings, listRatingTrends } from './ratings.js';

const buildOutcome = (winnerId, loserId, date = '2027-01-07') => ({ date, winnerId, loserId });

test('a win between new players moves 16 points', () => {
  const ratings = calculateRatings([buildOutcome('aoi', 'mei')]);
  assert.deepEqual(Object.fromEntries(ratings), { aoi: 1516, mei: 1484 });
});

test('a win at 1484 over 1516 moves 17.47 points', () => {
  const ratings = calculateRatings([buildOutcome('aoi', 'mei'), buildOutcome('mei', 'aoi')]);
  assert.deepEqual(Object.fromEntries(ratings), { aoi: 1499, mei: 1501 });
});

test('a trend covers the last 30 days played, from the rating before them', () => {
  const outcomes = Array.from({ length: 31 }, (_, index) =>
    buildOutcome('aoi', 'mei', addDays('2027-01-01', index)),
  );
  const [{ startRating, days }] = listRatingTrends([{ outcomes }], 'aoi');
  assert.equal(startRating, 1516);
  assert.deepEqual(days[0], { date: '2027-01-02', rating: 1531 });
  assert.equal(days.length, 30);
});

test('a player without a rated match has no trend', () => {
  assert.deepEqual(listRatingTrends([{ outcomes: [buildOutcome('aoi', 'mei')] }], 'ren'), []);
});
