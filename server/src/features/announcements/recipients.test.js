import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const createClubWithAnnouncement = async () => {
  const club = await server.createClub();
  const { id } = await club.admin.post(`/teams/${club.team.id}/announcements`, { text: 'Hello' });
  return { ...club, path: `/announcements/${id}/recipients` };
};

test('the recipients are the active account holders, unread first', async () => {
  const { team, admin, treasurer, path } = await createClubWithAnnouncement();
  await admin.post(`/teams/${team.id}/members`, { names: ['Haru Sano'] });
  await admin.delete(`/teams/${team.id}/members/${treasurer.id}`);
  assert.deepEqual(
    (await admin.get(path)).items.map(({ displayName, readAt }) => [displayName, readAt]),
    [
      ['Mei Kudo', null],
      ['Aoi Mori', server.clock.now().toISOString()],
    ],
  );
});

test('only an admin lists the recipients', async () => {
  const { treasurer, path } = await createClubWithAnnouncement();
  await assert.rejects(treasurer.get(path), { status: 403 });
});
