import { isTransientError } from '@takkyu/core/common/errors.js';
import { createEmitter } from '../../utils/createEmitter';
import { openOutboxStore } from './outboxStore';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * The persistent queue for writes that may be made offline. An item is
 * `{kind, key, groupKey, payload, seq, queuedAt, status: 'pending' | 'failed', error}`.
 *
 * `senders[kind]` has:
 * - `getKey(payload)`: a new item replaces a queued item with the same key.
 * - `getGroupKey(payload)`: the items of a group are sent one at a time, in order.
 * - `send(payload, stamp)`: must be idempotent, since an item is resent until acknowledged.
 * - `isRetryable(error)`, optional: other errors mark the item failed. Default `isTransientError`.
 * - `isAutomatic`, optional: the user did not enter these items, so `countUserItems` omits them.
 *
 * `afterSend()`, optional, is awaited between an item's acknowledgement and its removal.
 */
export const openOutbox = async ({ storage, senders, afterSend }) => {
  const store = await openOutboxStore(storage);
  const activeGroupKeys = new Set();
  const sentItems = createEmitter();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer = null;
  let isClosed = false;

  const listPendingItems = () => store.listItems().filter(({ status }) => status === 'pending');

  const findNextItem = (groupKey) =>
    store.listItems().find((item) => item.status === 'pending' && item.groupKey === groupKey);

  /** Rejects if `item` stays pending. */
  const sendItem = async (item) => {
    const { send, isRetryable = isTransientError } = senders[item.kind];
    const queuedMs = Math.max(0, Date.now() - item.queuedAt);
    try {
      await send(item.payload, { outboxId: store.outboxId, seq: item.seq, queuedMs });
    } catch (error) {
      if (isClosed || error.code === 'signedOut' || isRetryable(error)) throw error;
      const { code, details, fields } = error;
      await store.updateItem(item, { status: 'failed', error: { code, details, fields } });
      return;
    }
    retryDelayMs = MIN_RETRY_DELAY_MS;
    if (isClosed) return;
    sentItems.emit(item);
    await afterSend?.();
    if (!isClosed) await store.removeItem(item);
  };

  const scheduleRetry = () => {
    if (retryTimer || isClosed) return;
    retryTimer = setTimeout(sendPendingItems, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  };

  const sendGroup = async (groupKey) => {
    activeGroupKeys.add(groupKey);
    try {
      for (let item = findNextItem(groupKey); item && !isClosed; item = findNextItem(groupKey)) {
        await sendItem(item);
      }
    } catch {
      scheduleRetry();
    } finally {
      activeGroupKeys.delete(groupKey);
    }
  };

  const sendPendingItems = () => {
    clearTimeout(retryTimer);
    retryTimer = null;
    for (const { groupKey } of listPendingItems()) {
      if (!activeGroupKeys.has(groupKey)) sendGroup(groupKey);
    }
  };

  /** Sends pending items now and resets the retry backoff. */
  const flush = () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    sendPendingItems();
  };

  return {
    subscribe: store.subscribe,
    /** Calls `listener(item)` when an item is acknowledged, before it is removed. */
    subscribeToSentItems: sentItems.subscribe,
    listItems: store.listItems,
    findItem: store.findItem,
    countUserItems: () => store.listItems().filter(({ kind }) => !senders[kind].isAutomatic).length,
    flush,
    /** Resolves once the item is stored, and rejects if storage fails. */
    enqueueItem: async (kind, payload) => {
      const { getKey, getGroupKey } = senders[kind];
      await store.addItem({
        kind,
        key: getKey(payload),
        groupKey: `${kind}/${getGroupKey(payload)}`,
        payload,
        queuedAt: Date.now(),
        status: 'pending',
      });
      flush();
    },
    retryItem: async (item) => {
      await store.updateItem(item, { status: 'pending', error: undefined });
      flush();
    },
    discardItem: store.removeItem,
    close: () => {
      isClosed = true;
      clearTimeout(retryTimer);
      return store.waitForWrites();
    },
  };
};
