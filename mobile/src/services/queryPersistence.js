import { HOUR_MS } from '@takkyu/core/common/dates.js';
import { createTaskQueue } from '../utils/createTaskQueue';

// Increment when a response shape changes. Entries of other versions are dropped and refetched.
const CACHE_VERSION = 2;
const MAX_ENTRY_COUNT = 400;
// Android cannot read back a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_JSON_LENGTH = 600_000;
// A launch parses every entry before the first screen, and a large club's rosters add up.
const LARGE_ENTRY_LENGTH = 30_000;
const MAX_LARGE_ENTRIES_LENGTH = 10_000_000;
// Pruning needs only an approximate `updatedAt`, so unchanged data is rewritten this seldom.
const REWRITE_INTERVAL_MS = HOUR_MS;

/** Returns the storage entry of a query, or null if it must not be stored. */
const buildEntry = ({ queryKey, meta, state: { data, dataUpdatedAt: updatedAt } }) => {
  if (data === undefined || meta?.persist === false) return null;
  const jsonLength = JSON.stringify(data).length;
  if (jsonLength > MAX_JSON_LENGTH) return null;
  return { version: CACHE_VERSION, queryKey, data, updatedAt, jsonLength };
};

/** Keeps every small entry, and the large ones in order until they exceed their total length. */
const limitLargeEntries = (entries) => {
  let totalLength = 0;
  return entries.filter(([, { jsonLength }]) => {
    if (jsonLength < LARGE_ENTRY_LENGTH) return true;
    totalLength += jsonLength;
    return totalLength <= MAX_LARGE_ENTRIES_LENGTH;
  });
};

/** Loads the most recently updated entries into `queryClient`, and deletes the others. */
export const restoreQueries = async (queryClient, storage) => {
  const entries = await storage.readEntries();
  const sortedEntries = entries
    .filter(([, { version }]) => version === CACHE_VERSION)
    .sort(([, a], [, b]) => b.updatedAt - a.updatedAt);
  const keptEntries = new Map(limitLargeEntries(sortedEntries).slice(0, MAX_ENTRY_COUNT));
  for (const { queryKey, data, updatedAt } of keptEntries.values()) {
    if (queryClient.getQueryData(queryKey) === undefined) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }
  await storage.removeEntries(entries.map(([key]) => key).filter((key) => !keptEntries.has(key)));
};

/**
 * Writes `unsavedQueries` now, and any query whenever its data changes, each to its own entry.
 * Skips `meta: {persist: false}`. Returns a function that stops and waits for pending writes.
 */
export const persistQueries = (queryClient, storage, unsavedQueries) => {
  const cache = queryClient.getQueryCache();
  const restoredQueries = cache.getAll().filter((query) => !unsavedQueries.includes(query));
  const storedStates = new Map(restoredQueries.map(({ queryHash, state }) => [queryHash, state]));
  const writes = createTaskQueue();

  // React Query keeps the identity of `data` when a refetch returns equal values.
  const isStored = ({ queryHash, state }) => {
    const stored = storedStates.get(queryHash);
    return (
      stored !== undefined &&
      stored.data === state.data &&
      state.dataUpdatedAt - stored.dataUpdatedAt < REWRITE_INTERVAL_MS
    );
  };

  const writeQuery = async (queryHash) => {
    const query = cache.get(queryHash);
    if (query && isStored(query)) return;
    storedStates.delete(queryHash);
    const entry = query && buildEntry(query);
    if (!entry) {
      await storage.removeEntries([queryHash]);
      return;
    }
    const { state } = query;
    await storage.writeEntries([[queryHash, entry]]);
    storedStates.set(queryHash, state);
  };

  // Not awaited: a failed write loses only a copy of server data.
  const scheduleWrite = ({ queryHash }) => writes.runTask(() => writeQuery(queryHash));

  unsavedQueries.forEach(scheduleWrite);
  const unsubscribe = cache.subscribe(({ type, action, query }) => {
    const hasDataChanged = type === 'updated' && ['success', 'setState'].includes(action.type);
    if (hasDataChanged || type === 'removed') scheduleWrite(query);
  });

  return () => {
    unsubscribe();
    return writes.waitForTasks();
  };
};
