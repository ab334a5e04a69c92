import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  PRACTICE,
  createClubWithPractice,
  listEvents,
} from '../../../../test/support/practices.js';
import { startTestServer, waitForChange } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const INITIAL_TIME = server.clock.now().toISOString();
beforeEach(() => server.clock.set(INITIAL_TIME));

const YES = { answer: 'yes' };
const CLOSED = { status: 409, code: 'answersClosed' };

test('the answer, the list and the detail report the same tally', async () => {
  const { admin, member, eventPath, getAnswerPath } = await createClubWithPractice(server);
  await admin.put(getAnswerPath(admin), { answer: 'maybe' });
  await member.put(getAnswerPath(member), { answer: 'no' });
  const expected = { yes: 1, no: 0, maybe: 1, noReply: 1 };
  assert.deepEqual((await member.put(getAnswerPath(member), YES)).tally, expected);
  assert.deepEqual((await listEvents(admin))[0].tally, expected);
  assert.deepEqual((await admin.get(eventPath)).tally, expected);
});

for (const [description, overrides, closingTime] of [
  ['the start if there is no deadline', {}, PRACTICE.start],
  ['the deadline', { responseDeadline: '2027-01-08T03:00:00Z' }, '2027-01-08T03:00:00Z'],
  [
    'midnight in TIME_ZONE for an all-day event',
    { allDay: true, start: '2027-01-09', end: '2027-01-10' },
    '2027-01-09T00:00:00+09:00',
  ],
]) {
  test(`answers close at ${description}`, async () => {
    const { member, getAnswerPath } = await createClubWithPractice(server, overrides);
    server.clock.set(closingTime);
    server.clock.advance(-1);
    await member.put(getAnswerPath(member), YES);
    server.clock.advance(1);
    await assert.rejects(member.put(getAnswerPath(member), { answer: 'no' }), CLOSED);
  });
}

test("an admin sets a member's answer after closing, and the roster names the admin", async () => {
  const { admin, member, eventPath, getAnswerPath } = await createClubWithPractice(server);
  server.clock.set(PRACTICE.end);
  await admin.put(getAnswerPath(member), YES);
  const { roster } = await member.get(eventPath);
  const entry = roster.find(({ userId }) => userId === member.id);
  assert.deepEqual(
    [entry.answer, entry.answeredBy, entry.answeredByName],
    ['yes', admin.id, admin.displayName],
  );
});

test('turning attendance off hides the answers until it is on again', async () => {
  const { admin, eventPath, getAnswerPath } = await createClubWithPractice(server);
  await admin.put(getAnswerPath(admin), YES);
  const hidden = await admin.patch(eventPath, { attendanceEnabled: false });
  assert.deepEqual([hidden.tally, hidden.myAnswer, hidden.roster], [null, null, []]);
  const restored = await admin.patch(eventPath, { attendanceEnabled: true });
  assert.deepEqual([restored.tally.yes, restored.myAnswer], [1, 'yes']);
});

test('an answer is rejected while attendance is off', async () => {
  const { admin, getAnswerPath } = await createClubWithPractice(server, {
    attendanceEnabled: false,
  });
  await assert.rejects(admin.put(getAnswerPath(admin), YES), {
    status: 409,
    code: 'attendanceDisabled',
  });
});

test('a member who joined after the event ended is not its "no reply"', async () => {
  const { admin, join, eventPath } = await createClubWithPractice(server);
  server.clock.set(PRACTICE.start);
  await join('Joined during');
  server.clock.set('2027-01-10T00:00:00Z');
  await join('Joined after');
  assert.equal((await listEvents(admin))[0].tally.noReply, 4);
  assert.equal((await admin.get(eventPath)).roster.length, 4);
});

test("a removed member's answer leaves the tally until they rejoin", async () => {
  const { admin, member, team, inviteCode, getAnswerPath } = await createClubWithPractice(server);
  await member.put(getAnswerPath(member), YES);
  await member.delete(`/teams/${team.id}/members/${member.id}`);
  assert.deepEqual((await listEvents(admin))[0].tally, { yes: 0, no: 0, maybe: 0, noReply: 2 });
  await member.post('/teams/join', { code: inviteCode });
  assert.equal((await listEvents(admin))[0].tally.yes, 1);
});

test('answers concurrent with the deletion of their event get 200 or 404', async () => {
  const { admin, member, eventPath, getAnswerPath } = await createClubWithPractice(server);
  const deletion = admin.delete(eventPath);
  const responses = await Promise.all(
    Array.from({ length: 30 }, () => member.http.put(getAnswerPath(member), YES)),
  );
  await deletion;
  for (const { status } of responses) assert.ok([200, 404].includes(status), `status ${status}`);
});

test("an answer is broadcast to teammates' sockets", async () => {
  const { admin, member, event, getAnswerPath } = await createClubWithPractice(server);
  const socket = await server.connect(admin);
  await member.put(getAnswerPath(member), YES);
  assert.ok(await waitForChange(socket, 'attendance', event.id));
});
