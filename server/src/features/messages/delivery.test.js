import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createStrangers, listPayloads, sendMessage } from '../../../../test/support/messages.js';
import { startTestServer } from '../../../../test/support/server.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';

const REPORT_MAIL_TO = 'operator@example.com';
const server = await startTestServer({ settings: { REPORT_MAIL_TO } });
const otherInstance = await server.addInstance();
after(server.stop);

/** Sends to all `recipients` at once, each over its own socket, and resolves to the error codes. */
const sendSimultaneously = async (sender, recipients) => {
  const sockets = await Promise.all(
    recipients.map((_, index) => [server, otherInstance][index % 2].connect(sender)),
  );
  const acknowledgements = await Promise.all(
    recipients.map((recipient, index) => sendMessage(sockets[index], recipient)),
  );
  return acknowledgements.flatMap(({ error }) => error?.code ?? []);
};

test('a retry after a lost acknowledgement leaves one message', async () => {
  const [aoi, mei] = await createStrangers(server);
  const id = randomUUID();
  aoi.socket.emit('message:send', { id, to: mei.id, text: 'Hello' });
  await waitUntil(() => listPayloads(mei.socket, 'message:new').length);
  aoi.socket.close();
  const { message } = await sendMessage(await otherInstance.connect(aoi), mei, 'Hello', id);
  const { items } = await mei.get(`/conversations/${message.conversationId}/messages`);
  assert.deepEqual(items, [message]);
});

test('two users who write first simultaneously share one conversation', async () => {
  const [aoi, mei] = await createStrangers(server);
  const meiSocket = await otherInstance.connect(mei);
  await Promise.all([sendMessage(aoi.socket, mei), sendMessage(meiSocket, aoi)]);
  const { items } = await aoi.get('/conversations');
  assert.deepEqual(
    items.map(({ lastSeq }) => lastSeq),
    [2],
  );
});

test('the limit on unanswered messages holds under simultaneous sends', async () => {
  const [aoi, mei] = await createStrangers(server);
  assert.deepEqual(
    await sendSimultaneously(aoi, Array(24).fill(mei)),
    Array(4).fill('tooManyUnanswered'),
  );
});

test('the limit on new conversations holds under simultaneous sends', async () => {
  const [sender, ...recipients] = await Promise.all(
    Array.from({ length: 25 }, () => server.signUp('Ren Abe', { discoverable: true })),
  );
  assert.deepEqual(
    await sendSimultaneously(sender, recipients),
    Array(4).fill('tooManyNewContacts'),
  );
});

test('unacknowledged sends on one socket are numbered in the order sent', async () => {
  const [aoi, mei] = await createStrangers(server);
  const expected = [1, 2, 3, 4, 5, 6, 7, 8];
  const acknowledgements = await Promise.all(expected.map(() => sendMessage(aoi.socket, mei)));
  assert.deepEqual(
    acknowledgements.map(({ message }) => message.seq),
    expected,
  );
});

test('a malformed payload gets an error, stores nothing and leaves the socket usable', async () => {
  const [aoi, mei] = await createStrangers(server);
  const valid = { id: randomUUID(), to: mei.id, text: 'Hello' };
  const invalidTexts = [null, 7, { length: 1e9 }, ' \u3000', 'a\0', '\uD83C', '🏓'.repeat(2001)];
  const payloads = [
    null,
    'text',
    7,
    [],
    {},
    Buffer.from('binary'),
    { ...valid, to: 'mei' },
    ...invalidTexts.map((text) => ({ ...valid, text })),
  ];
  for (const payload of payloads) {
    const { error } = await aoi.socket.emitWithAck('message:send', payload);
    assert.equal(error.code, 'invalidInput');
  }
  assert.equal((await aoi.socket.emitWithAck('message:send')).error.code, 'invalidInput');
  aoi.socket.emit('message:send');
  assert.equal((await aoi.socket.emitWithAck('message:send', valid)).message.seq, 1);
});

test('a report is mailed to the operator with its messages', async () => {
  const [aoi, mei] = await createStrangers(server);
  await sendMessage(aoi.socket, mei, 'Buy my\nrubbers');
  await mei.post('/reports', { userId: aoi.id, reason: 'spam' });
  const { text } = await server.takeMail(REPORT_MAIL_TO);
  assert.match(text, /reported user: "Buy my\\nrubbers"/);
});
