import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { GYM_FEE, createClubWithPractice } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const createPracticeWithFee = () => createClubWithPractice(server, { expense: GYM_FEE });
const listAmounts = ({ payments }) => payments.map(({ amount }) => amount);
const listStatuses = ({ payments }) => payments.map(({ status }) => status);

test('a waived line is in no count, badge or total', async () => {
  const { admin, treasurer, member, getPaymentPath, eventPath } = await createPracticeWithFee();
  await admin.put(getPaymentPath(admin), { status: 'paid' });
  await admin.put(getPaymentPath(treasurer), { status: 'waived' });
  await admin.put(getPaymentPath(member), { status: 'waived' });
  const { items, summary } = await admin.get('/expenses');
  assert.deepEqual(summary, { collected: 1000, outstanding: 0, unpaidCount: 0, upcoming: 0 });
  assert.equal(items[0].totalCount, 1);
  assert.equal((await member.get(eventPath)).unpaid, false);
});

test('a waiver batch skips paid lines and restores waived ones', async () => {
  const { admin, treasurer, member, getPaymentPath, expensePath } = await createPracticeWithFee();
  await admin.put(getPaymentPath(admin), { status: 'paid' });
  await admin.put(getPaymentPath(member), { status: 'waived' });
  const expense = await admin.post(`${expensePath}/waivers`, {
    waivedUserIds: [admin.id, treasurer.id],
    restoredUserIds: [member.id],
  });
  assert.deepEqual(listStatuses(expense), ['paid', 'waived', 'unpaid']);
});

test('attendeeIds lists only the Yes answers', async () => {
  const { admin, member, getAnswerPath, expensePath } = await createPracticeWithFee();
  await member.put(getAnswerPath(member), { answer: 'yes' });
  await admin.put(getAnswerPath(admin), { answer: 'maybe' });
  assert.deepEqual((await admin.get(expensePath)).attendeeIds, [member.id]);
});

test("an event's visitor can be given a line", async () => {
  const { admin, eventPath, expensePath } = await createPracticeWithFee();
  await admin.post(`${eventPath}/visitors`, { displayName: 'Ren' });
  const [visitor] = (await admin.get(expensePath)).membersWithoutLine;
  const payment = await admin.post(`${expensePath}/payments`, { userId: visitor.userId });
  assert.deepEqual([payment.displayName, payment.status], ['Ren', 'unpaid']);
});

test('a split adds up exactly, and survives a change of label', async () => {
  const { admin, expensePath } = await createPracticeWithFee();
  await admin.post(`${expensePath}/split`, { total: 1000 });
  assert.deepEqual(listAmounts(await admin.patch(expensePath, { label: 'Hall' })), [334, 333, 333]);
});

test('a custom amount survives repricing', async () => {
  const { admin, member, getPaymentPath, expensePath } = await createPracticeWithFee();
  await admin.put(getPaymentPath(member), { amount: 500 });
  assert.deepEqual(
    listAmounts(await admin.patch(expensePath, { amount: 1200 })),
    [1200, 1200, 500],
  );
});

test("a line's history lists each change with its author, latest first", async () => {
  const { admin, treasurer, member, getPaymentPath } = await createPracticeWithFee();
  await treasurer.put(getPaymentPath(member), { status: 'paid', method: 'paypay' });
  const { items } = await member.get(`${getPaymentPath(member)}/history`);
  assert.deepEqual(
    items.map(({ status, method, changedByName }) => [status, method, changedByName]),
    [
      ['paid', 'paypay', treasurer.displayName],
      ['unpaid', null, admin.displayName],
    ],
  );
});

test("a plain member cannot read another line's history", async () => {
  const { admin, member, getPaymentPath } = await createPracticeWithFee();
  await assert.rejects(member.get(`${getPaymentPath(admin)}/history`), { status: 403 });
});
