import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_VISITORS } from '@takkyu/core/schedule/errors.js';
import sql from 'sql-template-tag';
import { createClubWithPractice, GYM_FEE } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const createPracticeWithVisitor = async (overrides) => {
  const club = await createClubWithPractice(server, { expense: GYM_FEE, ...overrides });
  const addVisitor = (user) => user.post(`${club.eventPath}/visitors`, { displayName: 'Mika' });
  const [{ userId }] = (await addVisitor(club.admin)).visitors;
  return {
    ...club,
    addVisitor,
    visitorId: userId,
    visitorPath: `${club.eventPath}/visitors/${userId}`,
  };
};

const countUserRows = (userId) =>
  server.context.db.execute(sql`SELECT FROM users WHERE id = ${userId}`);

test("removing a visitor erases the visitor's name", async () => {
  const { admin, visitorId, visitorPath } = await createPracticeWithVisitor();
  await admin.delete(visitorPath);
  assert.equal(await countUserRows(visitorId), 0);
});

test("deleting an event erases its visitors' names", async () => {
  const { admin, visitorId, eventPath } = await createPracticeWithVisitor();
  await admin.delete(eventPath);
  assert.equal(await countUserRows(visitorId), 0);
});

test('a removed visitor who has a payment line keeps their name', async () => {
  const { admin, expensePath, visitorId, visitorPath } = await createPracticeWithVisitor();
  await admin.post(`${expensePath}/payments`, { userId: visitorId });
  await admin.delete(visitorPath);
  assert.equal(await countUserRows(visitorId), 1);
});

test('a member cannot add a visitor after the deadline', async () => {
  const { member, addVisitor } = await createPracticeWithVisitor({
    responseDeadline: '2027-01-01T00:00:00Z',
  });
  await assert.rejects(addVisitor(member), { code: 'answersClosed' });
});

test('a non-member cannot add a visitor', async () => {
  const { addVisitor } = await createPracticeWithVisitor();
  await assert.rejects(addVisitor(await server.signUp()), { code: 'notFound' });
});

test('a visitor above the limit is refused', async () => {
  const { member, addVisitor } = await createPracticeWithVisitor();
  for (let count = 1; count < MAX_VISITORS; count += 1) await addVisitor(member);
  await assert.rejects(addVisitor(member), { code: 'tooManyVisitors' });
});

for (const [status, expectedStatus] of [
  ['unpaid', 'waived'],
  ['paid', 'paid'],
]) {
  test(`a removed visitor's ${status} line is ${expectedStatus}`, async () => {
    const { admin, visitorId, visitorPath, expensePath } = await createPracticeWithVisitor();
    await admin.post(`${expensePath}/payments`, { userId: visitorId });
    await admin.put(`${expensePath}/payments/${visitorId}`, { status });
    const { expense } = await admin.delete(visitorPath);
    assert.equal(
      expense.payments.find(({ userId }) => userId === visitorId).status,
      expectedStatus,
    );
    assert.equal(expense.outstanding, 3000);
  });
}
