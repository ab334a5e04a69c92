import assert from 'node:assert/strict';
import { DAY_MS } from '@takkyu/core/common/dates.js';
import { inviteLink } from '@takkyu/core/teams/invites.js';
import { testContract } from './testContract.js';

const INVITE_INVALID = { status: 410, code: 'inviteInvalid' };

const joinTeam = (user, code) => user.post('/teams/join', { code });

testContract('a pasted invite admits a plain member', async ({ createClub, signUp }) => {
  const { team, inviteCode } = await createClub();
  const joined = await joinTeam(await signUp(), `Join Urawa TTC!\n${inviteLink(inviteCode)}`);
  assert.deepEqual(joined, { ...team, role: 'member', memberCount: 4 });
});

testContract('only admins see the invite code', async ({ createClub }) => {
  const { team, inviteCode, admin, treasurer, member } = await createClub();
  assert.equal((await admin.get(`/teams/${team.id}`)).inviteCode, inviteCode);
  assert.equal((await treasurer.get(`/teams/${team.id}`)).inviteCode, null);
  assert.equal((await member.get('/teams')).items[0].inviteCode, null);
});

testContract('joining again keeps the current role', async ({ createClub }) => {
  const { inviteCode, admin } = await createClub();
  assert.equal((await joinTeam(admin, inviteCode)).role, 'admin');
});

testContract('an unknown code is invalid', async ({ signUp }) => {
  await assert.rejects(joinTeam(await signUp(), 'ABCD2345'), INVITE_INVALID);
});

testContract('a revoked code is invalid', async ({ createClub, signUp }) => {
  const { team, inviteCode, admin } = await createClub();
  await admin.delete(`/teams/${team.id}/invite`);
  await assert.rejects(joinTeam(await signUp(), inviteCode), INVITE_INVALID);
});

testContract('a new code revokes the previous one', async ({ createClub, signUp }) => {
  const { team, inviteCode, admin } = await createClub();
  await admin.post(`/teams/${team.id}/invite`);
  await assert.rejects(joinTeam(await signUp(), inviteCode), INVITE_INVALID);
});

testContract('a code expires after 7 days', async ({ createClub, signUp, clock }) => {
  const { team, inviteCode } = await createClub();
  clock.advance(7 * DAY_MS - 1);
  assert.equal((await joinTeam(await signUp(), inviteCode)).id, team.id);
  clock.advance(1);
  await assert.rejects(joinTeam(await signUp(), inviteCode), INVITE_INVALID);
});

testContract('an expired code is not shown to admins', async ({ createClub, clock }) => {
  const { team, admin } = await createClub();
  clock.advance(7 * DAY_MS);
  assert.equal((await admin.get(`/teams/${team.id}`)).inviteCode, null);
});

testContract('a removed member needs a code made after the removal', async ({ createClub }) => {
  const { team, inviteCode, admin, member } = await createClub();
  await admin.delete(`/teams/${team.id}/members/${member.id}`);
  await assert.rejects(joinTeam(member, inviteCode), INVITE_INVALID);
  const invite = await admin.post(`/teams/${team.id}/invite`);
  assert.equal((await joinTeam(member, invite.inviteCode)).id, team.id);
});

testContract('a treasurer who left rejoins as a plain member', async ({ createClub }) => {
  const { team, inviteCode, treasurer } = await createClub();
  await treasurer.delete(`/teams/${team.id}/members/${treasurer.id}`);
  assert.equal((await joinTeam(treasurer, inviteCode)).role, 'member');
});
