import assert from 'node:assert/strict';
import { DAY_MS } from '@takkyu/core/common/dates.js';
import { createStrangers, listPayloads, sendMessage, sendMessages } from '../support/messages.js';
import { waitUntil } from '../support/waitUntil.js';
import { testContract, testParity } from './testContract.js';

/** Aoi has sent Mei `messageCount` messages in the conversation at `url`. */
const startConversation = async (backend, messageCount = 1) => {
  const [aoi, mei] = await createStrangers(backend);
  const { message } = await sendMessages(aoi.socket, mei, messageCount);
  return { aoi, mei, message, url: `/conversations/${message.conversationId}` };
};

const listSeqs = ({ items }) => items.map(({ seq }) => seq);

testParity('GET /players/:userId/thread', async (backend) => {
  const { aoi, mei } = await startConversation(backend, 2);
  return mei.get(`/players/${aoi.id}/thread`);
});

testParity('GET /conversations', async (backend) => {
  const { mei } = await startConversation(backend, 2);
  return mei.get('/conversations');
});

testParity('POST /reports', async (backend) => {
  const { aoi, mei } = await startConversation(backend, 2);
  return mei.post('/reports', { userId: aoi.id, reason: 'spam' });
});

testContract('message:new reaches both users', async (backend) => {
  const { aoi, mei, message } = await startConversation(backend);
  for (const { socket } of [aoi, mei]) {
    assert.deepEqual(await waitUntil(() => listPayloads(socket, 'message:new')[0]), message);
  }
});

testContract("repeating another user's message id reveals nothing", async (backend) => {
  const { aoi, mei, message } = await startConversation(backend);
  assert.equal((await sendMessage(mei.socket, aoi, 'Hi', message.id)).error.code, 'notFound');
});

testContract('messages are paginated in both directions', async (backend) => {
  const { mei, url } = await startConversation(backend, 5);
  const getPage = (query) => mei.get(`${url}/messages?limit=2&${query}`);
  const newestPage = await getPage('');
  assert.deepEqual(listSeqs(newestPage), [4, 5]);
  assert.deepEqual(listSeqs(await getPage(`cursor=${newestPage.next}`)), [2, 3]);
  assert.deepEqual(listSeqs(await getPage('before=2')), [1]);
  assert.deepEqual(listSeqs(await getPage('after=0')), [1, 2]);
});

testContract("unread counts only the other user's messages after the marker", async (backend) => {
  const { aoi, mei, url } = await startConversation(backend, 3);
  await sendMessage(mei.socket, aoi);
  await mei.put(`${url}/read`, { seq: 1 });
  const { items, unreadTotal } = await mei.get('/conversations');
  assert.deepEqual([items[0].unread, unreadTotal], [2, 2]);
});

testContract('the read marker moves neither back nor past the last message', async (backend) => {
  const { mei, url } = await startConversation(backend, 3);
  await mei.put(`${url}/read`, { seq: 99 });
  assert.equal((await mei.put(`${url}/read`, { seq: 1 })).seq, 3);
});

testContract("read:update reaches the reader's devices only", async (backend) => {
  const { aoi, mei, url } = await startConversation(backend);
  const marker = await mei.put(`${url}/read`, { seq: 1 });
  assert.deepEqual(await waitUntil(() => listPayloads(mei.socket, 'read:update')[0]), marker);
  // A socket's packets are ordered, so this acknowledgement follows any earlier event.
  await sendMessage(aoi.socket, mei);
  assert.deepEqual(listPayloads(aoi.socket, 'read:update'), []);
});

testContract('a third user cannot reach a conversation', async (backend) => {
  const { url } = await startConversation(backend);
  const outsider = await backend.signUp();
  await assert.rejects(outsider.get(`${url}/messages`), { status: 404 });
  await assert.rejects(outsider.put(`${url}/read`, { seq: 1 }), { status: 404 });
});

testContract('the 21st unanswered message is refused for 24 hours', async (backend) => {
  const { aoi, mei } = await startConversation(backend, 20);
  backend.clock.advance(DAY_MS - 1);
  assert.equal((await sendMessage(aoi.socket, mei)).error.code, 'tooManyUnanswered');
  backend.clock.advance(1);
  assert.equal((await sendMessage(aoi.socket, mei)).message.seq, 21);
});

testContract('a reply lifts the limit', async (backend) => {
  const { aoi, mei } = await startConversation(backend, 20);
  await sendMessage(mei.socket, aoi);
  assert.equal((await sendMessage(aoi.socket, mei)).message.seq, 22);
});

testContract('teammates have no limit', async (backend) => {
  const { admin, member } = await backend.createClub();
  assert.equal((await sendMessages(await backend.connect(admin), member, 21)).message.seq, 21);
});

testContract('a block stops messages both ways until it is removed', async (backend) => {
  const { aoi, mei } = await startConversation(backend);
  await mei.put(`/blocks/${aoi.id}`);
  assert.equal((await sendMessage(aoi.socket, mei)).error.code, 'messagingBlocked');
  assert.equal((await sendMessage(mei.socket, aoi)).error.code, 'messagingBlocked');
  await mei.delete(`/blocks/${aoi.id}`);
  assert.equal((await sendMessage(aoi.socket, mei)).message.seq, 2);
});

testContract('a hidden profile is visible to a contact but not to a stranger', async (backend) => {
  const { aoi, mei } = await startConversation(backend);
  const [stranger] = await createStrangers(backend);
  await mei.patch('/me', { discoverable: false });
  assert.equal((await aoi.get(`/players/${mei.id}`)).displayName, 'Mei Kudo');
  await assert.rejects(stranger.get(`/players/${mei.id}`), { status: 404 });
  assert.equal((await sendMessage(stranger.socket, mei)).error.code, 'notFound');
});

// The tests share one database, so each search test has a region of its own.
const searchNames = async (user, query) => {
  const { items } = await user.get(`/players?${new URLSearchParams(query)}`);
  return items.map(({ displayName }) => displayName);
};

testContract('search matches names and areas as people type them', async (backend) => {
  const profile = { region: 'JP-01', discoverable: true };
  for (const name of ['山田 太郎', 'ヤマダ', 'Yamada', '100%', 'a_b'])
    await backend.signUp(name, profile);
  await backend.signUp('Ren', { ...profile, regionDetail: '札幌市 中央区' });
  const user = await backend.signUp();
  for (const [q, expected] of [
    ['山田太郎', ['山田 太郎']],
    ['やまだ', ['ヤマダ']],
    ['ﾔﾏﾀﾞ', ['ヤマダ']],
    ['YAMADA', ['Yamada']],
    ['ｙａｍａ', ['Yamada']],
    ['%', ['100%']],
    ['_', ['a_b']],
    ['\\', []],
    ['札幌市中央', ['Ren']],
    ['ren札幌', []],
  ]) {
    assert.deepEqual(await searchNames(user, { region: 'JP-01', q }), expected, q);
  }
});

testContract(
  'search returns only discoverable players of the region and style',
  async (backend) => {
    const filters = { region: 'JP-02', playStyle: 'penhold_cut' };
    await backend.signUp('Match', { ...filters, discoverable: true });
    await backend.signUp('Hidden', filters);
    await backend.signUp('Other style', { ...filters, playStyle: 'other', discoverable: true });
    await backend.signUp('Other region', { ...filters, region: 'other', discoverable: true });
    assert.deepEqual(await searchNames(await backend.signUp(), filters), ['Match']);
  },
);

testContract('search continues from its cursor', async (backend) => {
  const region = 'JP-03';
  for (const name of ['A', 'B', 'C']) await backend.signUp(name, { region, discoverable: true });
  const user = await backend.signUp();
  const { next } = await user.get(`/players?region=${region}&limit=2`);
  assert.deepEqual(await searchNames(user, { region, cursor: next }), ['C']);
});

testContract("a block hides both users from each other's search", async (backend) => {
  const region = 'JP-04';
  const aoi = await backend.signUp('Aoi Mori', { region, discoverable: true });
  const mei = await backend.signUp('Mei Kudo', { region, discoverable: true });
  await aoi.put(`/blocks/${mei.id}`);
  for (const user of [aoi, mei]) assert.deepEqual(await searchNames(user, { region }), []);
});
