import assert from 'node:assert/strict';
import { listNoticeKinds } from '../support/notifications.js';
import { createClubWithPractice, GYM_FEE, listEvents } from '../support/practices.js';
import { testContract } from './testContract.js';

const createCancelledPractice = async (backend, overrides) => {
  const club = await createClubWithPractice(backend, { expense: GYM_FEE });
  const cancellationPath = `${club.eventPath}/cancellation`;
  await club.admin.put(cancellationPath, { reason: 'Snow', ...overrides });
  return { ...club, cancellationPath };
};

testContract('a cancelled event stays listed with its reason', async (backend) => {
  const { member } = await createCancelledPractice(backend);
  const [{ cancelledAt, cancelReason }] = await listEvents(member);
  assert.deepEqual([cancelledAt, cancelReason], [backend.clock.now().toISOString(), 'Snow']);
});

testContract('a repeated cancellation notifies members once', async (backend) => {
  const { admin, member, cancellationPath } = await createCancelledPractice(backend);
  await admin.put(cancellationPath, { reason: 'Snow' });
  assert.deepEqual(await listNoticeKinds(member), ['eventCancelled', 'eventCreated']);
});

testContract('a cancelled event has no reminder', async (backend) => {
  const { member } = await createCancelledPractice(backend);
  assert.deepEqual((await member.get('/me/reminders')).events, []);
});

testContract("a cancelled event refuses answers, including an admin's", async (backend) => {
  const { admin, member, getAnswerPath } = await createCancelledPractice(backend);
  for (const user of [member, admin]) {
    await assert.rejects(user.put(getAnswerPath(member), { answer: 'yes' }), {
      code: 'eventCancelled',
    });
  }
});

for (const waiveFees of [true, false]) {
  testContract(
    `cancelling with waiveFees ${waiveFees} leaves owes ${!waiveFees}`,
    async (backend) => {
      const { member, eventPath } = await createCancelledPractice(backend, { waiveFees });
      assert.equal((await member.get(eventPath)).owes, !waiveFees);
    },
  );
}

testContract('an edit does not restore a cancelled event', async (backend) => {
  const { admin, eventPath } = await createCancelledPractice(backend);
  assert.notEqual((await admin.patch(eventPath, { place: 'Civic Hall' })).cancelledAt, null);
});

testContract('restoring an event notifies members', async (backend) => {
  const { admin, member, cancellationPath } = await createCancelledPractice(backend);
  assert.equal((await admin.delete(cancellationPath)).cancelledAt, null);
  assert.equal((await listNoticeKinds(member))[0], 'eventRestored');
});

testContract('only an admin cancels or restores', async (backend) => {
  const { treasurer, cancellationPath } = await createCancelledPractice(backend);
  await assert.rejects(treasurer.put(cancellationPath, {}), { code: 'forbidden' });
  await assert.rejects(treasurer.delete(cancellationPath), { code: 'forbidden' });
});
