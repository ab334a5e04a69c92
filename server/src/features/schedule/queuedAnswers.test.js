import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@takkyu/core/common/dates.js';
import { PRACTICE, createClubWithPractice } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const INITIAL_TIME = server.clock.now().toISOString();
beforeEach(() => server.clock.set(INITIAL_TIME));

const createOutboxFixture = async () => {
  const practice = await createClubWithPractice(server);
  const answerPath = practice.getAnswerPath(practice.member);
  const defaultStamp = { outboxId: randomUUID(), seq: 1, queuedMs: 0 };
  const sendAnswer = (answer, stamp) =>
    practice.member.put(answerPath, { answer, stamp: { ...defaultStamp, ...stamp } });
  return { ...practice, answerPath, sendAnswer };
};

test('a lower seq from the same outbox returns the stored answer', async () => {
  const { sendAnswer } = await createOutboxFixture();
  const stored = await sendAnswer('no', { seq: 2 });
  server.clock.advance(MINUTE_MS);
  assert.deepEqual(await sendAnswer('yes', { seq: 1 }), stored);
});

test('a higher seq from the same outbox wins regardless of queuedMs', async () => {
  const { sendAnswer } = await createOutboxFixture();
  await sendAnswer('yes');
  assert.equal((await sendAnswer('no', { seq: 2, queuedMs: DAY_MS })).answer, 'no');
});

test("an answer queued before an admin's change does not overwrite it", async () => {
  const { admin, answerPath, sendAnswer } = await createOutboxFixture();
  await admin.put(answerPath, { answer: 'no' });
  server.clock.advance(MINUTE_MS);
  assert.equal((await sendAnswer('yes', { queuedMs: 2 * MINUTE_MS })).answer, 'no');
});

test("an answer queued after another outbox's answer overwrites it", async () => {
  const { sendAnswer } = await createOutboxFixture();
  await sendAnswer('no', { outboxId: randomUUID(), seq: 9 });
  server.clock.advance(2 * MINUTE_MS);
  assert.equal((await sendAnswer('yes', { queuedMs: MINUTE_MS })).answer, 'yes');
});

test('an answer queued before closing is rejected if it arrives after', async () => {
  const { sendAnswer } = await createOutboxFixture();
  server.clock.set(PRACTICE.end);
  await assert.rejects(sendAnswer('yes', { queuedMs: DAY_MS }), { code: 'answersClosed' });
});

test('a repeat of a stored answer succeeds after closing', async () => {
  const { sendAnswer } = await createOutboxFixture();
  const stored = await sendAnswer('yes');
  server.clock.set(PRACTICE.end);
  assert.deepEqual(await sendAnswer('yes'), stored);
});

test('an answer to a deleted event gets 404', async () => {
  const { admin, eventPath, sendAnswer } = await createOutboxFixture();
  await admin.delete(eventPath);
  await assert.rejects(sendAnswer('yes'), { status: 404 });
});

for (const [queuedMs, expected] of [
  [-DAY_MS, INITIAL_TIME],
  [Number.MAX_SAFE_INTEGER, '1970-01-01T00:00:00.000Z'],
]) {
  test(`a queuedMs of ${queuedMs} is clamped`, async () => {
    const { sendAnswer } = await createOutboxFixture();
    assert.equal((await sendAnswer('yes', { queuedMs })).answeredAt, expected);
  });
}
