import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@takkyu/core/common/dates.js';
import { listNotices } from '../support/notifications.js';
import { createClubWithPractice, GYM_FEE } from '../support/practices.js';
import { testContract, testParity } from './testContract.js';

const countReplyNotices = async (user) =>
  (await listNotices(user)).filter(({ kind }) => kind === 'replyRequested').length;

for (const [name, body, expectedNote] of [
  ['the same answer keeps its note', { answer: 'yes' }, 'From 19:30'],
  ['a different answer clears the note', { answer: 'no' }, ''],
  ['an empty note clears the note', { answer: 'yes', note: '' }, ''],
]) {
  testContract(name, async (backend) => {
    const { admin, member, eventPath, getAnswerPath } = await createClubWithPractice(backend);
    await member.put(getAnswerPath(member), { answer: 'yes', note: 'From 19:30' });
    await member.put(getAnswerPath(member), body);
    const { roster } = await admin.get(eventPath);
    assert.equal(roster.find(({ userId }) => userId === member.id).note, expectedNote);
  });
}

testContract('a visitor is counted outside the tally', async (backend) => {
  const { member, event, eventPath } = await createClubWithPractice(backend);
  const { tally, visitorCount } = await member.post(`${eventPath}/visitors`, { displayName: 'Ai' });
  assert.deepEqual([tally, visitorCount], [event.tally, 1]);
});

testContract('a repeated request adds a visitor once', async (backend) => {
  const { member, eventPath } = await createClubWithPractice(backend);
  const input = { id: randomUUID(), displayName: 'Mika' };
  await member.post(`${eventPath}/visitors`, input);
  assert.equal((await member.post(`${eventPath}/visitors`, input)).visitorCount, 1);
});

testContract('only an admin or the member who added a visitor removes them', async (backend) => {
  const { admin, treasurer, member, eventPath } = await createClubWithPractice(backend);
  for (const user of [member, admin]) {
    const { visitors } = await member.post(`${eventPath}/visitors`, { displayName: 'Mika' });
    const visitorPath = `${eventPath}/visitors/${visitors[0].userId}`;
    await assert.rejects(treasurer.delete(visitorPath), { code: 'forbidden' });
    assert.deepEqual((await user.delete(visitorPath)).visitors, []);
  }
});

testContract('a reply request reaches only members without an answer', async (backend) => {
  const { admin, treasurer, member, eventPath, getAnswerPath } =
    await createClubWithPractice(backend);
  await treasurer.put(getAnswerPath(treasurer), { answer: 'maybe' });
  assert.deepEqual(await admin.post(`${eventPath}/reply-requests`, {}), {
    notifiedCount: 1,
    unreachableCount: 0,
  });
  assert.deepEqual(await Promise.all([admin, treasurer, member].map(countReplyNotices)), [0, 0, 1]);
});

testContract('a repeated reply request is sent once', async (backend) => {
  const { admin, member, eventPath } = await createClubWithPractice(backend);
  const input = { id: randomUUID() };
  const firstResult = await admin.post(`${eventPath}/reply-requests`, input);
  assert.deepEqual(await admin.post(`${eventPath}/reply-requests`, input), firstResult);
  assert.equal(await countReplyNotices(member), 1);
});

testContract('only an admin requests replies', async (backend) => {
  const { treasurer, eventPath } = await createClubWithPractice(backend);
  await assert.rejects(treasurer.post(`${eventPath}/reply-requests`, {}), { code: 'forbidden' });
});

testContract('a third reply request must wait for the next day', async (backend) => {
  const { admin, member, eventPath } = await createClubWithPractice(backend);
  const requestReplies = () => admin.post(`${eventPath}/reply-requests`, {});
  await requestReplies();
  await requestReplies();
  await assert.rejects(requestReplies(), { code: 'tooManyReplyRequests' });
  backend.clock.advance(DAY_MS);
  await requestReplies();
  assert.equal(await countReplyNotices(member), 3);
});

testParity('removing a visitor who has a payment line', async (backend) => {
  const { admin, eventPath, expensePath } = await createClubWithPractice(backend, {
    expense: GYM_FEE,
  });
  const [{ userId }] = (await admin.post(`${eventPath}/visitors`, { displayName: 'Ai' })).visitors;
  await admin.post(`${expensePath}/payments`, { userId });
  return admin.delete(`${eventPath}/visitors/${userId}`);
});
