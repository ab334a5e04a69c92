import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { buildLeagueMatch, createLeagueClub } from '../../../../test/support/leagues.js';
import { parseGames } from '../../../../test/support/matches.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const createClub = async () => {
  const club = await createLeagueClub(server);
  const { member, leaguePath } = club;
  return {
    ...club,
    postMatch: (body) => member.post(`${leaguePath}/matches`, body),
    postForfeit: (indexA, indexB) => member.post(`${leaguePath}/forfeits`, { indexA, indexB }),
    listResults: async () => (await member.get(leaguePath)).results,
  };
};

test('a league match counts in the team rankings', async () => {
  const { member, postMatch, rankingsPath } = await createClub();
  await postMatch(buildLeagueMatch(2, 0));
  const { items } = await member.get(rankingsPath);
  assert.deepEqual(
    items.map(({ displayName }) => displayName),
    ['Mei Kudo', 'Aoi Mori'],
  );
});

test('a second result is refused with the first, from the sides of the second', async () => {
  const { postMatch } = await createClub();
  const first = await postMatch(buildLeagueMatch(0, 1, '11-7 5-11 11-9'));
  await assert.rejects(postMatch(buildLeagueMatch(1, 0)), {
    code: 'pairingPlayed',
    details: { matchId: first.id, gamesA: 1, gamesB: 2 },
  });
});

test('concurrent results for one pairing store one match', async () => {
  const { member, postMatch, matchesPath } = await createClub();
  const responses = await Promise.allSettled([
    postMatch(buildLeagueMatch(0, 1)),
    postMatch(buildLeagueMatch(1, 0)),
  ]);
  assert.deepEqual(
    responses.flatMap(({ reason }) => reason?.code ?? []),
    ['pairingPlayed'],
  );
  assert.equal((await member.get(matchesPath)).items.length, 1);
});

test('a repeat of the same result is accepted', async () => {
  const { postMatch } = await createClub();
  const body = { ...buildLeagueMatch(0, 1), id: randomUUID() };
  assert.deepEqual(await postMatch(body), await postMatch(body));
});

test('a pairing must be two players of the league', async () => {
  const { postMatch } = await createClub();
  await assert.rejects(postMatch(buildLeagueMatch(0, 3)), { code: 'invalidInput' });
  await assert.rejects(postMatch(buildLeagueMatch(1, 1)), { code: 'invalidInput' });
});

test('correcting a match corrects the league', async () => {
  const { member, postMatch, listResults } = await createClub();
  const { id } = await postMatch(buildLeagueMatch(0, 1));
  await member.patch(`/matches/${id}`, { games: parseGames('3-11') });
  assert.deepEqual((await listResults())[0].games, parseGames('3-11'));
});

test('the players of a league match cannot change', async () => {
  const { member, postMatch } = await createClub();
  const { id } = await postMatch(buildLeagueMatch(0, 1));
  await assert.rejects(member.patch(`/matches/${id}`, { sideB: [{ userId: member.id }] }), {
    fields: { sideA: { code: 'lineUpImmutable' } },
  });
});

test('deleting a match reopens its pairing', async () => {
  const { member, postMatch, listResults } = await createClub();
  const { id } = await postMatch(buildLeagueMatch(0, 1));
  await member.delete(`/matches/${id}`);
  assert.deepEqual(await listResults(), []);
});

test('a forfeit counts in the league only', async () => {
  const { member, postForfeit, rankingsPath } = await createClub();
  assert.equal((await postForfeit(0, 1)).results.length, 1);
  assert.deepEqual((await member.get(rankingsPath)).items, []);
});

test('a forfeit blocks a match until it is removed', async () => {
  const { member, leaguePath, postForfeit, postMatch } = await createClub();
  const { results } = await postForfeit(0, 1);
  await assert.rejects(postMatch(buildLeagueMatch(0, 1)), { code: 'pairingForfeited' });
  await member.delete(`${leaguePath}/forfeits/${results[0].id}`);
  assert.equal((await postMatch(buildLeagueMatch(0, 1))).winner, 'A');
});

test('another member cannot remove a forfeit', async () => {
  const { treasurer, leaguePath, postForfeit } = await createClub();
  const { results } = await postForfeit(0, 1);
  await assert.rejects(treasurer.delete(`${leaguePath}/forfeits/${results[0].id}`), {
    code: 'forbidden',
  });
});
