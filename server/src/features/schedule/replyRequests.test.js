import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { listNotices } from '../../../../test/support/notifications.js';
import { buildOccurrence, createClubWithPractice } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';
import { requestDueReplies } from './replyRequests.js';

const DAY_BEFORE_DEADLINE = '2027-01-12T12:00:00+09:00';

const server = await startTestServer();
const initialTime = server.clock.now().toISOString();
beforeEach(() => server.clock.set(initialTime));
after(server.stop);

const createPractice = (day = '2027-01-13') => createClubWithPractice(server, buildOccurrence(day));

/** Runs the job on two workers at `instant`, and counts the reply requests that `user` has. */
const countRequestsAt = async (instant, user) => {
  server.clock.set(instant);
  await Promise.all([requestDueReplies(server.context), requestDueReplies(server.context)]);
  return (await listNotices(user)).filter(({ kind }) => kind === 'replyRequested').length;
};

test('the job requests replies a day before the deadline', async () => {
  const { member } = await createPractice();
  assert.equal(await countRequestsAt('2027-01-12T11:59:00+09:00', member), 0);
  assert.equal(await countRequestsAt(DAY_BEFORE_DEADLINE, member), 1);
});

test('an edit that keeps the deadline does not repeat the request', async () => {
  const { admin, member, eventPath } = await createPractice();
  await countRequestsAt(DAY_BEFORE_DEADLINE, member);
  await admin.patch(eventPath, { title: 'Doubles' });
  assert.equal(await countRequestsAt('2027-01-12T13:00:00+09:00', member), 1);
});

test('the request follows a moved deadline', async () => {
  const { admin, member, eventPath } = await createPractice();
  await admin.patch(eventPath, buildOccurrence('2027-01-20'));
  assert.equal(await countRequestsAt(DAY_BEFORE_DEADLINE, member), 0);
  assert.equal(await countRequestsAt('2027-01-19T12:00:00+09:00', member), 1);
});

test('the job skips a cancelled event', async () => {
  const { admin, member, eventPath } = await createPractice();
  await admin.put(`${eventPath}/cancellation`, {});
  assert.equal(await countRequestsAt(DAY_BEFORE_DEADLINE, member), 0);
});

test('a late job skips an event whose answers have closed', async () => {
  const { member } = await createPractice();
  assert.equal(await countRequestsAt('2027-01-13T12:00:00+09:00', member), 0);
});

test('the job skips an event created within a day of its deadline', async () => {
  const { member } = await createPractice('2027-01-08');
  assert.equal(await countRequestsAt('2027-01-07T12:15:00+09:00', member), 0);
});

test('the job does not wait for a team that is being deleted', async () => {
  const { team } = await createPractice();
  const { member } = await createPractice();
  const requestCount = await server.context.db.runTransaction(async (tx) => {
    // A DELETE takes this lock before it cascades to the team's events.
    await tx.execute(sql`SELECT FROM teams WHERE id = ${team.id} FOR UPDATE`);
    return countRequestsAt(DAY_BEFORE_DEADLINE, member);
  });
  assert.equal(requestCount, 1);
});

test('concurrent requests respect the daily limit', async () => {
  const { admin, eventPath } = await createPractice();
  const results = await Promise.allSettled(
    Array.from({ length: 4 }, () => admin.post(`${eventPath}/reply-requests`, {})),
  );
  assert.equal(results.filter(({ status }) => status === 'fulfilled').length, 2);
});
