import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sendMessage } from '../support/messages.js';
import { GYM_FEE, PRACTICE } from '../support/practices.js';
import { flushChanges, startTestServer, waitForChange } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

/** Connects a club's member to `instance`, and removes them through `server`. */
const removeConnectedMember = async (instance) => {
  const club = await server.createClub();
  const socket = await instance.connect(club.member);
  await flushChanges(server, socket, club.member);
  socket.receivedEvents.length = 0;
  await club.admin.delete(`/teams/${club.team.id}/members/${club.member.id}`);
  await waitForChange(socket, 'teams', club.team.id);
  socket.receivedEvents.length = 0;
  return { ...club, socket };
};

for (const [description, getInstance] of [
  ['the same', () => server],
  ['another', server.addInstance],
]) {
  test(`a removed member's socket on ${description} instance receives no team event`, async () => {
    const { team, admin, member, socket } = await removeConnectedMember(await getInstance());
    await admin.post('/events', {
      ...PRACTICE,
      calendarId: team.calendarId,
      attendanceEnabled: true,
      expense: GYM_FEE,
    });
    await admin.post(`/teams/${team.id}/announcements`, { text: 'The gym has moved' });
    await admin.patch('/me', { displayName: 'Aoi' });
    await flushChanges(server, socket, member);
    assert.deepEqual(socket.receivedEvents, [['changed', { area: 'marker', id: member.id }]]);
  });
}

test("a removed member's socket cannot start a conversation with a former teammate", async () => {
  const { admin, socket } = await removeConnectedMember(server);
  assert.equal((await sendMessage(socket, admin)).error.code, 'notFound');
});
