import { commonErrors } from '@takkyu/core/common/errors.js';
import { createFakeStorage } from '../../../../test/fakes/storage.js';
import { scopeStorage } from '../scopeStorage';
import { openOutbox } from './outbox';

let storage;
let send;

beforeEach(() => {
  jest.clearAllTimers();
  storage = createFakeStorage();
  send = jest.fn(async () => {});
});

const openTestOutbox = (options) =>
  openOutbox({
    storage: scopeStorage(storage, 'outbox/'),
    senders: { note: { getKey: ({ id }) => id, getGroupKey: ({ group }) => group, send } },
    ...options,
  });

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);
const listSentPayloads = () => send.mock.calls.map(([payload]) => payload);

const deferNextSend = () => {
  let resolveSend;
  send.mockReturnValueOnce(new Promise((resolve) => (resolveSend = resolve)));
  return resolveSend;
};

test('an acknowledged item leaves the outbox', async () => {
  const outbox = await openTestOutbox();
  await outbox.enqueueItem('note', { id: 'a' });
  await runPendingWork();
  expect(outbox.listItems()).toEqual([]);
});

test('an acknowledged item stays until afterSend resolves', async () => {
  const outbox = await openTestOutbox({ afterSend: () => new Promise(() => {}) });
  await outbox.enqueueItem('note', { id: 'a' });
  await runPendingWork();
  expect(outbox.listItems()).toHaveLength(1);
});

test('an item that storage rejects is neither shown nor sent', async () => {
  const outbox = await openTestOutbox();
  storage.setMany = () => Promise.reject(new Error('Disk full'));
  await expect(outbox.enqueueItem('note', { id: 'a' })).rejects.toThrow('Disk full');
  expect(outbox.listItems()).toEqual([]);
  expect(send).not.toHaveBeenCalled();
});

test('a transient error is retried after a delay', async () => {
  send.mockRejectedValueOnce(commonErrors.unavailable());
  const outbox = await openTestOutbox();
  await outbox.enqueueItem('note', { id: 'a' });
  await jest.advanceTimersByTimeAsync(2000);
  expect(send).toHaveBeenCalledTimes(2);
});

test('an expired session leaves the item pending', async () => {
  send.mockRejectedValue(commonErrors.signedOut());
  const outbox = await openTestOutbox();
  await outbox.enqueueItem('note', { id: 'a' });
  await runPendingWork();
  expect(outbox.findItem('note', 'a').status).toBe('pending');
});

test('a rejected item keeps its error code', async () => {
  send.mockRejectedValueOnce(commonErrors.notFound());
  const outbox = await openTestOutbox();
  await outbox.enqueueItem('note', { id: 'a' });
  await runPendingWork();
  expect(outbox.findItem('note', 'a')).toMatchObject({
    status: 'failed',
    error: { code: 'notFound' },
  });
});

test('only the newest of the items queued behind an in-flight one is sent', async () => {
  const resolveSend = deferNextSend();
  const outbox = await openTestOutbox();
  for (const text of ['first', 'second', 'third'])
    await outbox.enqueueItem('note', { id: 'a', text });
  resolveSend();
  await runPendingWork();
  expect(listSentPayloads().map(({ text }) => text)).toEqual(['first', 'third']);
});

test('a hanging send blocks only its own group', async () => {
  deferNextSend();
  const outbox = await openTestOutbox();
  await outbox.enqueueItem('note', { id: 'a', group: 1 });
  await outbox.enqueueItem('note', { id: 'b', group: 1 });
  await outbox.enqueueItem('note', { id: 'c', group: 2 });
  await runPendingWork();
  expect(listSentPayloads().map(({ id }) => id)).toEqual(['a', 'c']);
});

test('stamps keep their outbox id and keep increasing after a restart', async () => {
  for (const id of ['a', 'b']) {
    const outbox = await openTestOutbox();
    await outbox.enqueueItem('note', { id });
    await runPendingWork();
    await outbox.close();
  }
  const [firstStamp, secondStamp] = send.mock.calls.map(([, stamp]) => stamp);
  expect(secondStamp).toEqual({ outboxId: firstStamp.outboxId, seq: 2, queuedMs: 0 });
});
