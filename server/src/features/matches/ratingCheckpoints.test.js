import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { createMatchClub, parseGames } from '../../../../test/support/matches.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
const { db } = server.context;
after(server.stop);

// The test clock is in January 2027, so checkpoints end on November 30.
const MATCH_DATES = ['2026-10-01', '2026-11-30', '2026-12-01', '2027-01-07'];

const createRatedClub = async () => {
  const club = await createMatchClub(server);
  const matchPaths = [];
  for (const date of MATCH_DATES) {
    const { id } = await club.recordMatch([club.admin], [club.member], { date });
    matchPaths.push(`/matches/${id}`);
  }
  return { ...club, matchPaths };
};

const getRatings = async ({ admin, rankingsPath }) => ({
  current: (await admin.get(`${rankingsPath}?order=rating`)).items,
  october: (await admin.get(`${rankingsPath}?order=rating&to=2026-10-31`)).items,
  trends: (await admin.get(`/players/${admin.id}/record`)).ratings,
});

const linkOldOpponent = async ({ admin, treasurer, team, recordMatch }) => {
  const { items } = await admin.post(`/teams/${team.id}/members`, { names: ['Yui'] });
  const [{ userId }] = items;
  await recordMatch([{ id: userId }], [admin], { date: MATCH_DATES[0] });
  await admin.post(`/teams/${team.id}/members/${userId}/link`, { accountUserId: treasurer.id });
};

test('a match write stores the ratings up to the end of the month before last', async () => {
  const { team, admin } = await createRatedClub();
  const { checkpoint } = await db.queryRow(
    sql`SELECT checkpoint FROM rating_checkpoints WHERE team_id = ${team.id}`,
  );
  const dates = checkpoint[admin.id].map(({ date }) => date);
  assert.deepEqual(dates, ['2026-10-01', '2026-11-30']);
});

for (const [description, applyChange] of Object.entries({
  'adding a recent match': ({ recordMatch, admin, member }) => recordMatch([member], [admin]),
  'adding an old match': ({ recordMatch, admin, member }) =>
    recordMatch([member], [admin], { date: '2026-11-30' }),
  'reversing an old result': ({ admin, matchPaths }) =>
    admin.patch(matchPaths[0], { games: parseGames('5-11') }),
  'moving an old match to a recent date': ({ admin, matchPaths }) =>
    admin.patch(matchPaths[0], { date: '2027-01-05' }),
  'deleting an old match': ({ admin, matchPaths }) => admin.delete(matchPaths[1]),
  'linking a member with an old match': linkOldOpponent,
})) {
  test(`ratings equal a full replay after ${description}`, async () => {
    const club = await createRatedClub();
    await applyChange(club);
    const actual = await getRatings(club);
    await db.execute(sql`DELETE FROM rating_checkpoints`);
    assert.deepEqual(actual, await getRatings(club));
  });
}
