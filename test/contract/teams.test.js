import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { waitForChange } from '../support/server.js';
import { testContract } from './testContract.js';

const NOT_FOUND = { status: 404, code: 'notFound' };

const listAdminRequests = ({ team, admin }) => [
  ['patch', `/teams/${team.id}`, { name: 'Omiya TTC' }],
  ['delete', `/teams/${team.id}`, { name: team.name }],
  ['post', `/teams/${team.id}/invite`],
  ['delete', `/teams/${team.id}/invite`],
  ['patch', `/teams/${team.id}/members/${admin.id}`, { role: 'member' }],
  ['delete', `/teams/${team.id}/members/${admin.id}`],
];

testContract('the creator of a team is its admin', async ({ signUp, clock }) => {
  const user = await signUp();
  const team = await user.post('/teams', { name: ' Urawa ', color: '#ff9440', region: 'JP-11' });
  assert.deepEqual(team, {
    id: team.id,
    name: 'Urawa',
    color: '#FF9440',
    region: 'JP-11',
    calendarId: team.calendarId,
    role: 'admin',
    createdBy: user.id,
    createdAt: clock.now().toISOString(),
    inviteCode: null,
    inviteExpiresAt: null,
    memberCount: 1,
  });
});

testContract('teams are listed in the order of joining', async ({ signUp, clock }) => {
  const user = await signUp();
  const first = await user.post('/teams', { name: 'Warabi' });
  clock.advance(1);
  const second = await user.post('/teams', { name: 'Ageo' });
  assert.deepEqual(await user.get('/teams'), { items: [first, second], next: null });
});

testContract('a repeated create returns the first result', async ({ signUp }) => {
  const user = await signUp();
  const id = randomUUID();
  const team = await user.post('/teams', { id, name: 'Urawa' });
  assert.deepEqual(await user.post('/teams', { id, name: 'Omiya' }), team);
});

testContract('a repeated create does not restore a deleted team', async ({ signUp }) => {
  const user = await signUp();
  const { id, name } = await user.post('/teams', { name: 'Urawa' });
  await user.delete(`/teams/${id}`, { name });
  await assert.rejects(user.post('/teams', { id, name }), NOT_FOUND);
});

testContract("a create with another team's id grants no access", async ({ createClub, signUp }) => {
  const { team } = await createClub();
  const outsider = await signUp();
  await assert.rejects(outsider.post('/teams', { id: team.id, name: 'Omiya' }), NOT_FOUND);
});

testContract('an edit keeps omitted fields', async ({ createClub }) => {
  const { team, admin } = await createClub();
  const expected = { ...(await admin.get(`/teams/${team.id}`)), color: '#B18CFF' };
  assert.deepEqual(await admin.patch(`/teams/${team.id}`, { color: '#B18CFF' }), expected);
});

testContract('admin routes respond 403 to other members', async ({ createClub }) => {
  const club = await createClub();
  for (const user of [club.treasurer, club.member]) {
    for (const [method, url, body] of listAdminRequests(club)) {
      await assert.rejects(user[method](url, body), { status: 403, code: 'forbidden' });
    }
  }
});

testContract('team routes respond 404 to a non-member', async ({ createClub, signUp }) => {
  const club = await createClub();
  const outsider = await signUp();
  await assert.rejects(outsider.get(`/teams/${club.team.id}`), NOT_FOUND);
  await assert.rejects(outsider.get(`/teams/${club.team.id}/members`), NOT_FOUND);
  for (const [method, url, body] of listAdminRequests(club)) {
    await assert.rejects(outsider[method](url, body), NOT_FOUND);
  }
});

testContract('a malformed id is invalid input', async ({ signUp }) => {
  const user = await signUp();
  await assert.rejects(user.get('/teams/1'), { status: 400, fields: { id: { code: 'invalid' } } });
});

testContract('deleting a team requires its name', async ({ createClub }) => {
  const { team, admin } = await createClub();
  await assert.rejects(admin.delete(`/teams/${team.id}`, { name: 'Omiya' }), {
    status: 400,
    code: 'wrongTeamName',
  });
});

testContract('the name for deletion ignores case, width and spaces', async ({ createClub }) => {
  const { team, admin, member } = await createClub('Urawa TTC');
  await admin.delete(`/teams/${team.id}`, { name: 'urawaＴＴＣ' });
  assert.deepEqual((await member.get('/teams')).items, []);
});

testContract('members are notified when their team is deleted', async ({ createClub, connect }) => {
  const { team, admin, member } = await createClub();
  const socket = await connect(member);
  await admin.delete(`/teams/${team.id}`, { name: team.name });
  await assert.doesNotReject(waitForChange(socket, 'teams', team.id));
});

testContract('a user belongs to at most 50 teams', async ({ createClub, signUp }) => {
  const { inviteCode } = await createClub();
  const user = await signUp();
  for (let index = 0; index < 50; index += 1) await user.post('/teams', { name: `Team ${index}` });
  const expectedError = { status: 409, code: 'tooManyTeams', details: { max: 50 } };
  await assert.rejects(user.post('/teams', { name: 'Omiya' }), expectedError);
  await assert.rejects(user.post('/teams/join', { code: inviteCode }), expectedError);
});
