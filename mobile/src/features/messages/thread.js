/**
 * A thread is the cached conversation with one player. `messages` is in rising `seq`, and lacks
 * none from its first up to `syncedSeq`. The server may have deleted some numbers in that range.
 */
export const EMPTY_THREAD = {
  player: null,
  conversationId: null,
  revision: 0,
  readSeq: 0,
  syncedSeq: 0,
  hasOlder: false,
  messages: [],
};

export const MAX_CACHED_MESSAGES = 200;

/** Inserts a message from the socket, which may be repeated or out of order. */
export const addMessage = (thread, message) => {
  const messages = [...thread.messages.filter(({ seq }) => seq !== message.seq), message];
  messages.sort((a, b) => a.seq - b.seq);
  let { syncedSeq } = thread;
  for (const { seq } of messages) {
    if (seq === syncedSeq + 1) syncedSeq = seq;
  }
  return { ...thread, conversationId: message.conversationId, messages, syncedSeq };
};

export const includesMessage = (messages, messageId) => messages.some(({ id }) => id === messageId);

export const hasGap = ({ messages, syncedSeq }) => messages.some(({ seq }) => seq > syncedSeq);

/** Merges a thread response. Older cached messages stay only if they are current and adjoin it. */
export const mergeNewestPage = (cachedThread, { player, conversation, messages: page }) => {
  if (!conversation) return { ...cachedThread, player };
  const cached = cachedThread.revision === conversation.revision ? cachedThread : EMPTY_THREAD;
  const isAdjoining = page.next !== null && page.items[0].seq <= cached.syncedSeq + 1;
  const olderMessages = cached.messages.filter(({ seq }) => isAdjoining && seq < page.items[0].seq);
  const syncedSeq = Math.max(conversation.lastSeq, page.items.at(-1)?.seq ?? 0);
  const thread = {
    player,
    conversationId: conversation.id,
    revision: conversation.revision,
    readSeq: Math.max(conversation.readSeq, cached.readSeq),
    syncedSeq,
    hasOlder: olderMessages.length > 0 ? cached.hasOlder : page.next !== null,
    messages: [...olderMessages, ...page.items],
  };
  // These arrived over the socket while the request was in flight.
  return cached.messages.filter(({ seq }) => seq > syncedSeq).reduce(addMessage, thread);
};

/** Ignores `page` if the thread's history was replaced while the request was in flight. */
export const prependOlderPage = (thread, page, { before, revision }) =>
  thread.revision === revision && thread.messages[0]?.seq === before
    ? { ...thread, hasOlder: page.next !== null, messages: [...page.items, ...thread.messages] }
    : thread;

export const trimThread = (thread) =>
  thread.messages.length > MAX_CACHED_MESSAGES
    ? { ...thread, hasOlder: true, messages: thread.messages.slice(-MAX_CACHED_MESSAGES) }
    : thread;
