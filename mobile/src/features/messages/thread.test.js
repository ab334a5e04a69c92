import {
  addMessage,
  EMPTY_THREAD,
  hasGap,
  MAX_CACHED_MESSAGES,
  mergeNewestPage,
  prependOlderPage,
  trimThread,
} from './thread';

const buildMessage = (seq) => ({ id: `message-${seq}`, conversationId: 'conversation', seq });

const buildThread = (seqs) => seqs.map(buildMessage).reduce(addMessage, EMPTY_THREAD);

const buildResponse = (seqs, { next = 'cursor', revision = 0, lastSeq = seqs.at(-1) } = {}) => ({
  conversation: { id: 'conversation', revision, readSeq: 0, lastSeq },
  messages: { items: seqs.map(buildMessage), next },
});

const listSeqs = ({ messages }) => messages.map(({ seq }) => seq);

test('repeated and reordered messages are stored once, in order', () => {
  expect(listSeqs(buildThread([2, 1, 2, 3]))).toEqual([1, 2, 3]);
});

test('a skipped number is a gap until it arrives', () => {
  expect(hasGap(buildThread([1, 3]))).toBe(true);
  expect(hasGap(buildThread([1, 3, 2]))).toBe(false);
});

test('numbers that the server has deleted are no gap', () => {
  const thread = mergeNewestPage(EMPTY_THREAD, buildResponse([1, 4], { lastSeq: 6 }));
  expect(hasGap(addMessage(thread, buildMessage(7)))).toBe(false);
});

test('cached history that adjoins the newest page is kept', () => {
  expect(listSeqs(mergeNewestPage(buildThread([1, 2]), buildResponse([3, 4])))).toEqual([
    1, 2, 3, 4,
  ]);
});

test('cached history before a gap is left to pagination', () => {
  const thread = mergeNewestPage(buildThread([1, 2, 7]), buildResponse([8, 9]));
  expect([listSeqs(thread), thread.hasOlder]).toEqual([[8, 9], true]);
});

test('a new revision drops the cached history', () => {
  const thread = mergeNewestPage(buildThread([1, 2, 3]), buildResponse([2], { revision: 1 }));
  expect(listSeqs(thread)).toEqual([2]);
});

test('a message that arrived during the request is kept', () => {
  expect(listSeqs(mergeNewestPage(buildThread([3]), buildResponse([1, 2])))).toEqual([1, 2, 3]);
});

test('an older page that no longer adjoins the history is ignored', () => {
  const { messages: page } = buildResponse([1, 2]);
  expect(listSeqs(prependOlderPage(buildThread([8]), page, { before: 3, revision: 0 }))).toEqual([
    8,
  ]);
});

test('a trimmed thread can load the dropped messages again', () => {
  const seqs = Array.from({ length: MAX_CACHED_MESSAGES + 1 }, (_, index) => index + 1);
  const thread = trimThread(buildThread(seqs));
  expect([listSeqs(thread), thread.hasOlder]).toEqual([seqs.slice(1), true]);
});
