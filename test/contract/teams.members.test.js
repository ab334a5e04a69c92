import assert from 'node:assert/strict';
import { waitForChange } from '../support/server.js';
import { testContract } from './testContract.js';

const NOT_FOUND = { status: 404, code: 'notFound' };
const LAST_ADMIN = { status: 409, code: 'lastAdmin' };

const getMemberPath = (team, user) => `/teams/${team.id}/members/${user.id}`;

testContract('the member list has roles and no email addresses', async ({ createClub, clock }) => {
  const club = await createClub();
  const items = ['admin', 'treasurer', 'member'].map((role) => ({
    userId: club[role].id,
    displayName: club[role].displayName,
    photoUrl: null,
    playStyle: null,
    role,
    joinedAt: clock.now().toISOString(),
    hasAccount: true,
  }));
  assert.deepEqual(await club.member.get(`/teams/${club.team.id}/members`), { items, next: null });
});

testContract('an admin changes the role of a member', async ({ createClub }) => {
  const { team, admin, member } = await createClub();
  assert.equal((await admin.patch(getMemberPath(team, member), { role: 'admin' })).role, 'admin');
  assert.equal((await member.get(`/teams/${team.id}`)).role, 'admin');
});

testContract('a non-member cannot be promoted or removed', async ({ createClub, signUp }) => {
  const { team, admin } = await createClub();
  const path = getMemberPath(team, await signUp());
  await assert.rejects(admin.patch(path, { role: 'admin' }), NOT_FOUND);
  await assert.rejects(admin.delete(path), NOT_FOUND);
});

testContract('the last admin cannot be demoted', async ({ createClub }) => {
  const { team, admin } = await createClub();
  await assert.rejects(admin.patch(getMemberPath(team, admin), { role: 'member' }), LAST_ADMIN);
});

testContract('the last admin cannot leave', async ({ createClub }) => {
  const { team, admin } = await createClub();
  await assert.rejects(admin.delete(getMemberPath(team, admin)), LAST_ADMIN);
});

testContract('an admin can leave after promoting another', async ({ createClub }) => {
  const { team, admin, member } = await createClub();
  await admin.patch(getMemberPath(team, member), { role: 'admin' });
  await admin.delete(getMemberPath(team, admin));
  assert.deepEqual((await admin.get('/teams')).items, []);
});

testContract('a removed member loses access', async ({ createClub }) => {
  const { team, admin, member } = await createClub();
  await admin.delete(getMemberPath(team, member));
  await assert.rejects(member.get(`/teams/${team.id}`), NOT_FOUND);
});

testContract('a removed member is not listed', async ({ createClub }) => {
  const { team, admin, treasurer, member } = await createClub();
  await admin.delete(getMemberPath(team, member));
  const userIds = (await admin.get(`/teams/${team.id}/members`)).items.map(({ userId }) => userId);
  assert.deepEqual(userIds, [admin.id, treasurer.id]);
});

testContract('a removed member is notified', async ({ createClub, connect }) => {
  const { team, admin, member } = await createClub();
  const socket = await connect(member);
  await admin.delete(getMemberPath(team, member));
  await assert.doesNotReject(waitForChange(socket, 'teams', team.id));
});
