import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRankings } from './rankings.js';

const MEMBERS = ['aoi', 'kenji', 'mei', 'ren'].map((userId) => ({ userId, displayName: userId }));
const NO_RESULTS = { players: [], outsiders: [], styles: [], pairs: [] };

const buildTotals = (userId, wins, losses, gameDifference = 0) => ({
  userId,
  wins,
  losses,
  gameDifference,
});
const rankResults = (results) =>
  buildRankings(MEMBERS, { ...NO_RESULTS, ...results }, { minMatches: 1, order: 'winRate' });
const listPairNames = (pairs) =>
  rankResults({ pairs }).pairs.map(({ players }) =>
    players.map(({ displayName }) => displayName).join(),
  );

test('1 of 3, 2 of 6 and 3 of 9 share a rank, and the next rank skips', () => {
  const players = [
    buildTotals('aoi', 1, 2),
    buildTotals('kenji', 2, 4),
    buildTotals('mei', 3, 6),
    buildTotals('ren', 1, 2, -1),
  ];
  assert.deepEqual(
    rankResults({ players }).items.map(({ rank }) => rank),
    [1, 1, 1, 4],
  );
});

test('a pair with five matches precedes a better pair with four', () => {
  const pairs = [
    { ...buildTotals('aoi', 4, 0), partnerId: 'kenji' },
    { ...buildTotals('mei', 2, 3), partnerId: 'ren' },
  ];
  assert.deepEqual(listPairNames(pairs), ['mei,ren', 'aoi,kenji']);
});

test('a pair with a former member is omitted', () => {
  assert.deepEqual(listPairNames([{ ...buildTotals('aoi', 5, 0), partnerId: 'former' }]), []);
});
