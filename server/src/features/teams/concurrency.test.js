import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { raceOperations } from '../../../../test/support/locks.js';
import { startTestServer } from '../../../../test/support/server.js';
import { listMembers, lockTeam } from './queries.js';

const server = await startTestServer();
const { db } = server.context;
after(server.stop);

const raceRequests = (team, requests) =>
  raceOperations(db, (tx) => lockTeam(tx, team.id), requests);

const getMemberPath = (team, user) => `/teams/${team.id}/members/${user.id}`;

const createTeamWithTwoAdmins = async () => {
  const { team, admin, member } = await server.createClub();
  await admin.patch(getMemberPath(team, member), { role: 'admin' });
  return { team, first: admin, second: member };
};

test('only one of two admins can leave', async () => {
  const { team, first, second } = await createTeamWithTwoAdmins();
  const outcomes = await raceRequests(team, [
    () => first.delete(getMemberPath(team, first)),
    () => second.delete(getMemberPath(team, second)),
  ]);
  assert.deepEqual(outcomes, ['ok', 'lastAdmin']);
});

test('two admins cannot demote each other', async () => {
  const { team, first, second } = await createTeamWithTwoAdmins();
  const outcomes = await raceRequests(team, [
    () => first.patch(getMemberPath(team, second), { role: 'member' }),
    () => second.patch(getMemberPath(team, first), { role: 'member' }),
  ]);
  assert.deepEqual(outcomes, ['ok', 'forbidden']);
});

test('a join that overlaps a removal does not readmit the member', async () => {
  const { team, inviteCode, admin, member } = await server.createClub();
  const outcomes = await raceRequests(team, [
    () => admin.delete(getMemberPath(team, member)),
    () => member.post('/teams/join', { code: inviteCode }),
  ]);
  assert.deepEqual(outcomes, ['ok', 'inviteInvalid']);
});

test('only one of two joins becomes the 500th member', async () => {
  const { team, inviteCode } = await server.createClub();
  await db.execute(sql`
    WITH inserted AS (
      INSERT INTO users (id, created_at)
      SELECT gen_random_uuid(), now() FROM generate_series(1, 496) RETURNING id
    )
    INSERT INTO memberships (team_id, user_id, role, joined_at)
    SELECT ${team.id}, id, 'member', now() FROM inserted`);
  const [first, second] = await Promise.all([server.signUp(), server.signUp()]);
  const outcomes = await raceRequests(team, [
    () => first.post('/teams/join', { code: inviteCode }),
    () => second.post('/teams/join', { code: inviteCode }),
  ]);
  assert.deepEqual(outcomes, ['ok', 'teamFull']);
  assert.equal((await listMembers(db, team.id)).length, 500);
});

test('concurrent creates with one id return the same team', async () => {
  const user = await server.signUp();
  const body = { id: randomUUID(), name: 'Urawa TTC' };
  const [first, second] = await Promise.all([user.post('/teams', body), user.post('/teams', body)]);
  assert.deepEqual(first, second);
});
