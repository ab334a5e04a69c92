import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_TEAMS } from '@takkyu/core/teams/errors.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
const { team, inviteCode } = await server.createClub();
after(server.stop);

const joinTeam = (user, code) => user.post('/teams/join', { code });

const submitTenWrongCodes = async (user) => {
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await assert.rejects(joinTeam(user, 'ABCD2345'), { status: 410 });
  }
};

test('a valid code is rejected after 10 wrong ones', async () => {
  const user = await server.signUp();
  await submitTenWrongCodes(user);
  await assert.rejects(joinTeam(user, inviteCode), { status: 429, code: 'tooManyInviteTries' });
});

test('wrong codes do not limit other users at the same IP address', async () => {
  await submitTenWrongCodes(await server.signUp());
  assert.equal((await joinTeam(await server.signUp(), inviteCode)).id, team.id);
});

test('a valid code rejected by a membership limit does not count as wrong', async () => {
  const user = await server.signUp();
  for (let index = 0; index < MAX_TEAMS; index += 1) await user.post('/teams', { name: 'Omiya' });
  for (let attempt = 0; attempt < 11; attempt += 1) {
    await assert.rejects(joinTeam(user, inviteCode), { code: 'tooManyTeams' });
  }
});
