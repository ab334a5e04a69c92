import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startTestServer } from '../../../../test/support/server.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { listMembers, lockTeam } from './queries.js';

const server = await startTestServer();
const { db } = server.context;
after(server.stop);

const countBlockedQueries = () =>
  db.execute(sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);

/** Queues each request on the team's row lock, in order, then releases the lock. */
const raceRequests = async (team, requestSenders) => {
  const responses = [];
  await db.runTransaction(async (tx) => {
    await lockTeam(tx, team.id);
    for (const sendRequest of requestSenders) {
      responses.push(sendRequest());
      await waitUntil(async () => (await countBlockedQueries()) === responses.length);
    }
  });
  return (await Promise.all(responses)).map(({ status }) => status);
};

const getMemberPath = (team, user) => `/teams/${team.id}/members/${user.id}`;

const createTeamWithTwoAdmins = async () => {
  const { team, admin, member } = await server.createClub();
  await admin.patch(getMemberPath(team, member), { role: 'admin' });
  return { team, first: admin, second: member };
};

test('only one of two admins can leave', async () => {
  const { team, first, second } = await createTeamWithTwoAdmins();
  const statuses = await raceRequests(team, [
    () => first.http.delete(getMemberPath(team, first)),
    () => second.http.delete(getMemberPath(team, second)),
  ]);
  assert.deepEqual(statuses, [204, 409]);
});

test('two admins cannot demote each other', async () => {
  const { team, first, second } = await createTeamWithTwoAdmins();
  const statuses = await raceRequests(team, [
    () => first.http.patch(getMemberPath(team, second), { role: 'member' }),
    () => second.http.patch(getMemberPath(team, first), { role: 'member' }),
  ]);
  assert.deepEqual(statuses, [200, 403]);
});

test('a join that overlaps a removal does not readmit the member', async () => {
  const { team, inviteCode, admin, member } = await server.createClub();
  const statuses = await raceRequests(team, [
    () => admin.http.delete(getMemberPath(team, member)),
    () => member.http.post('/teams/join', { code: inviteCode }),
  ]);
  assert.deepEqual(statuses, [204, 410]);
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
  const statuses = await raceRequests(team, [
    () => first.http.post('/teams/join', { code: inviteCode }),
    () => second.http.post('/teams/join', { code: inviteCode }),
  ]);
  assert.deepEqual(statuses, [200, 409]);
  assert.equal((await listMembers(db, team.id)).length, 500);
});

test('concurrent creates with one id return the same team', async () => {
  const user = await server.signUp();
  const body = { id: randomUUID(), name: 'Urawa TTC' };
  const [first, second] = await Promise.all([user.post('/teams', body), user.post('/teams', body)]);
  assert.deepEqual(first, second);
});
