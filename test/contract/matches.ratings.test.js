import assert from 'node:assert/strict';
import { CHOPPER, createMatchClub, parseGames } from '../support/matches.js';
import { testContract } from './testContract.js';

/** A club in which Mei has beaten Aoi once. */
const createRatedClub = async (backend) => {
  const club = await createMatchClub(backend);
  const match = await club.recordMatch([club.member], [club.admin]);
  const listRatings = async (query = '') => {
    const { items } = await club.member.get(`${club.rankingsPath}?order=rating${query}`);
    return items.map(({ rank, displayName, rating }) => `${rank} ${displayName} ${rating}`);
  };
  return { ...club, matchPath: `/matches/${match.id}`, listRatings };
};

testContract('doubles and matches against guests are not rated', async (backend) => {
  const { admin, treasurer, member, join, recordMatch, listRatings } =
    await createRatedClub(backend);
  await recordMatch([treasurer], [CHOPPER]);
  await recordMatch([admin, treasurer], [member, await join('Ren Abe')]);
  assert.deepEqual(await listRatings(), ['1 Mei Kudo 1516', '2 Aoi Mori 1484']);
});

testContract('matches of one date are rated in order of entry', async (backend) => {
  const { admin, member, recordMatch, listRatings } = await createRatedClub(backend);
  await recordMatch([admin], [member]);
  assert.deepEqual(await listRatings(), ['1 Aoi Mori 1501', '2 Mei Kudo 1499']);
});

testContract('a match entered later with an earlier date is rated first', async (backend) => {
  const { admin, member, recordMatch, listRatings } = await createRatedClub(backend);
  await recordMatch([admin], [member], { date: '2027-01-01' });
  assert.deepEqual(await listRatings(), ['1 Mei Kudo 1501', '2 Aoi Mori 1499']);
});

testContract(
  'a period shows the ratings at its end, including earlier matches',
  async (backend) => {
    const { admin, member, recordMatch, listRatings } = await createRatedClub(backend);
    await recordMatch([member], [admin], { date: '2027-01-08' });
    await recordMatch([member], [admin], { date: '2027-01-09' });
    assert.deepEqual(await listRatings('&from=2027-01-08&to=2027-01-08'), [
      '1 Mei Kudo 1531',
      '2 Aoi Mori 1469',
    ]);
  },
);

testContract('correcting a match corrects the ratings', async (backend) => {
  const { member, matchPath, listRatings } = await createRatedClub(backend);
  await member.patch(matchPath, { games: parseGames('5-11') });
  assert.deepEqual(await listRatings(), ['1 Aoi Mori 1516', '2 Mei Kudo 1484']);
});

testContract('deleting a match corrects the ratings', async (backend) => {
  const { admin, member, matchPath, recordMatch, listRatings } = await createRatedClub(backend);
  await recordMatch([admin], [member]);
  await member.delete(matchPath);
  assert.deepEqual(await listRatings(), ['1 Aoi Mori 1516', '2 Mei Kudo 1484']);
});

testContract('a record has the rating after each day played', async (backend) => {
  const { admin, member, recordMatch } = await createRatedClub(backend);
  await recordMatch([admin], [member], { date: '2027-01-08' });
  const { ratings } = await admin.get(`/players/${member.id}/record`);
  assert.deepEqual(ratings[0].days, [
    { date: '2027-01-07', rating: 1516 },
    { date: '2027-01-08', rating: 1499 },
  ]);
});
