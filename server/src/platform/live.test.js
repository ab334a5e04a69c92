import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { flushChanges, startTestServer, waitForChange } from '../../../test/support/server.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { serve } from '../serve.js';

// Requests go to `server` and sockets connect to `otherInstance`.
const server = await startTestServer();
const otherInstance = await server.addInstance();
after(server.stop);

const listChanges = (socket, area) =>
  socket.receivedEvents.map(([, change]) => change).filter((change) => change.area === area);

test('a change reaches a teammate on another instance, without the data', async () => {
  const { admin, member } = await server.createClub();
  const socket = await otherInstance.connect(admin);
  await member.patch('/me', { displayName: 'Mei Sato' });
  await waitForChange(socket, 'profile', member.id);
  assert.deepEqual(listChanges(socket, 'profile').at(-1), { area: 'profile', id: member.id });
});

test('an open socket receives the changes of a team joined later', async () => {
  const { team, inviteCode } = await server.createClub();
  const user = await server.signUp();
  const socket = await otherInstance.connect(user);
  await user.post('/teams/join', { code: inviteCode });
  await assert.doesNotReject(waitForChange(socket, 'teams', team.id));
});

test("a removed member's socket receives no more team changes", async () => {
  const { team, admin, member } = await server.createClub();
  const [adminSocket, memberSocket] = await Promise.all([admin, member].map(otherInstance.connect));
  await admin.delete(`/teams/${team.id}/members/${member.id}`);
  server.context.live.notifyTeam(team.id, 'schedule', team.id);
  await waitForChange(adminSocket, 'schedule', team.id);
  await flushChanges(server, memberSocket, member);
  assert.deepEqual(listChanges(memberSocket, 'schedule'), []);
});

test('identical changes in one batch are sent once', async () => {
  const user = await server.signUp();
  const socket = await otherInstance.connect(user);
  server.context.live.notifyUser(user.id, 'schedule', user.id);
  server.context.live.notifyUser(user.id, 'schedule', user.id);
  await waitForChange(socket, 'schedule', user.id);
  await flushChanges(server, socket, user);
  assert.equal(listChanges(socket, 'schedule').length, 1);
});

test('an instance that stops sends its batched changes first', async () => {
  const user = await server.signUp();
  const socket = await server.connect(user);
  const stoppingInstance = await serve(server.environment, server.clock);
  const changeCount = 10;
  for (let index = 0; index < changeCount; index += 1) {
    stoppingInstance.context.live.notifyUser(user.id, 'schedule', index);
  }
  await stoppingInstance.stop();
  await flushChanges(server, socket, user);
  assert.equal(listChanges(socket, 'schedule').length, changeCount);
});

test('sign-out disconnects the socket on another instance', async () => {
  const user = await server.signUp();
  const socket = await otherInstance.connect(user);
  await user.post('/auth/sign-out');
  await assert.doesNotReject(waitUntil(() => socket.disconnected));
});
