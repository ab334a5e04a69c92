import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildMatchInput } from '../support/matches.js';
import { createImage, uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const { team, admin, treasurer, member } = await server.createClub();
const teamId = team.id;
const { photoUrl } = await uploadPhoto(member, await createImage().jpeg().toBuffer());
const date = '2027-01-07';
const expense = await admin.post('/expenses', {
  teamId,
  label: 'Dues',
  amount: 1000,
  dueDate: date,
  kind: 'membership',
});
const match = await admin.post('/matches', buildMatchInput([admin], [member], { teamId }));
const players = [admin, treasurer, member].map(({ id }) => ({ userId: id }));
const league = await admin.post('/leagues', { teamId, name: 'Cup', date, players });

const PATHS = [
  `/expenses/${expense.id}`,
  `/teams/${teamId}/balances`,
  `/matches/${match.id}`,
  `/players/${admin.id}/record`,
  `/teams/${teamId}/rankings`,
  `/leagues/${league.id}`,
];

const listPathsWithPhoto = async () => {
  const bodies = await Promise.all(PATHS.map((path) => admin.get(path)));
  return PATHS.filter((_path, index) => JSON.stringify(bodies[index]).includes(photoUrl));
};

test("a team's records include a member's photo only until they leave", async () => {
  assert.deepEqual(await listPathsWithPhoto(), PATHS);
  await member.delete(`/teams/${teamId}/members/${member.id}`);
  assert.deepEqual(await listPathsWithPhoto(), []);
});
