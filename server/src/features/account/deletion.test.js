import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { raceOperations } from '../../../../test/support/locks.js';
import { buildMatchInput, CHOPPER } from '../../../../test/support/matches.js';
import { createStrangers, sendMessage } from '../../../../test/support/messages.js';
import { startTestServer, waitForChange } from '../../../../test/support/server.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { mailCode } from '../auth/mailedCodes.js';
import * as messagesService from '../messages/service.js';
import { lockUser } from '../profile/queries.js';
import { lockTeam } from '../teams/queries.js';
import * as queries from './deletionQueries.js';

const server = await startTestServer();
const { db } = server.context;
after(server.stop);

const deleteAccount = (user) => user.delete('/me', { password: user.password });

test('the users row stays without any profile value', async () => {
  const user = await server.signUp('Aoi Mori', {
    discoverable: true,
    racket: 'Viscaria',
    rubber: 'Tenergy',
    region: 'JP-11',
    regionDetail: 'Urawa',
    playStyle: 'shakehand_cut',
  });
  await deleteAccount(user);
  const row = await db.queryRow(sql`SELECT * FROM users WHERE id = ${user.id}`);
  assert.deepEqual(
    Object.keys(row).filter((column) => row[column]),
    ['id', 'language', 'created_at'],
  );
});

test('the sockets of every session close', async () => {
  const user = await server.signUp();
  const sockets = [await server.connect(user), await server.connect(await server.signIn(user))];
  await deleteAccount(user);
  await assert.doesNotReject(waitUntil(() => sockets.every((socket) => socket.disconnected)));
});

test('a contact is notified, and the conversation has a new revision', async () => {
  const [user, contact] = await createStrangers(server);
  await sendMessage(contact.socket, user);
  await deleteAccount(user);
  await waitForChange(contact.socket, 'profile', user.id);
  assert.equal((await contact.get('/conversations')).items[0].revision, 1);
});

test('wrong passwords count towards the sign-in limit', async () => {
  const user = await server.signUp();
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await assert.rejects(user.delete('/me', { password: 'wrong' }), { code: 'wrongPassword' });
  }
  await assert.rejects(server.signIn(user), { code: 'tooManyPasswords' });
});

test('of two admins who delete their accounts at once, the second is refused', async () => {
  const { team, admin, treasurer } = await server.createClub();
  await admin.patch(`/teams/${team.id}/members/${treasurer.id}`, { role: 'admin' });
  const outcomes = await raceOperations(db, (tx) => lockTeam(tx, team.id), [
    () => deleteAccount(admin),
    () => deleteAccount(treasurer),
  ]);
  assert.deepEqual(outcomes, ['ok', 'handOverTeams']);
});

test('an admin cannot step down while the other admin is being deleted', async () => {
  const { team, admin, treasurer } = await server.createClub();
  const memberPath = `/teams/${team.id}/members/${treasurer.id}`;
  await admin.patch(memberPath, { role: 'admin' });
  const outcomes = await raceOperations(db, (tx) => lockTeam(tx, team.id), [
    () => deleteAccount(admin),
    () => treasurer.patch(memberPath, { role: 'member' }),
  ]);
  assert.deepEqual(outcomes, ['ok', 'lastAdmin']);
});

test('a team that someone joins first is not deleted with its admin', async () => {
  const [admin, newcomer] = await createStrangers(server);
  const team = await admin.post('/teams', { name: 'Solo' });
  const { inviteCode: code } = await admin.post(`/teams/${team.id}/invite`);
  const outcomes = await raceOperations(db, (tx) => lockTeam(tx, team.id), [
    () => newcomer.post('/teams/join', { code }),
    () => deleteAccount(admin),
  ]);
  assert.deepEqual(outcomes, ['ok', 'handOverTeams']);
});

test('a join that waits for the deletion is refused', async () => {
  const { inviteCode: code } = await server.createClub();
  const user = await server.signUp();
  const outcomes = await raceOperations(db, (tx) => lockUser(tx, user.id), [
    () => deleteAccount(user),
    () => user.post('/teams/join', { code }),
  ]);
  assert.deepEqual(outcomes, ['ok', 'signedOut']);
});

test('a team created while the deletion waits is deleted too', async () => {
  const user = await server.signUp();
  const outcomes = await raceOperations(db, (tx) => lockUser(tx, user.id), [
    () => user.post('/teams', { name: 'Solo' }),
    () => deleteAccount(user),
  ]);
  assert.deepEqual(outcomes, ['ok', 'ok']);
  assert.equal(await db.execute(sql`SELECT FROM teams WHERE created_by = ${user.id}`), 0);
});

test('a send that waits for the deletion is refused', async () => {
  const [user, contact] = await createStrangers(server);
  const input = { id: randomUUID(), to: contact.id, text: 'Hello' };
  const outcomes = await raceOperations(db, (tx) => lockUser(tx, user.id), [
    () => deleteAccount(user),
    () => messagesService.sendMessage(server.context, user.id, input),
  ]);
  assert.deepEqual(outcomes, ['ok', 'signedOut']);
});

test('a personal match that waits for the deletion is refused', async () => {
  const user = await server.signUp();
  const outcomes = await raceOperations(db, (tx) => lockUser(tx, user.id), [
    () => deleteAccount(user),
    () => user.post('/matches', buildMatchInput([user], [CHOPPER])),
  ]);
  assert.deepEqual(outcomes, ['ok', 'signedOut']);
});

test('a block that waits for the deletion does not fail', async () => {
  const [user, contact] = await createStrangers(server);
  const outcomes = await raceOperations(db, (tx) => queries.deleteAccount(tx, user.id), [
    () => user.put(`/blocks/${contact.id}`),
  ]);
  assert.deepEqual(outcomes, ['ok']);
});

test('a code job that waits for the deletion ends without a mail', async () => {
  const { id, email } = await server.signUp();
  const mailer = { send: () => assert.fail('A mail was sent to the deleted account.') };
  const outcomes = await raceOperations(db, (tx) => queries.deleteAccount(tx, id), [
    () => mailCode({ ...server.context, mailer }, { email, purpose: 'reset' }),
  ]);
  assert.deepEqual(outcomes, ['ok']);
});
