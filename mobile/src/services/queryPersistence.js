// Increment when a response shape changes. Entries of other versions are dropped and refetched.
const CACHE_VERSION = 1;
const MAX_ENTRY_COUNT = 400;
// Android cannot read back a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_JSON_LENGTH = 600_000;

const isPersistable = ({ meta, state }) =>
  state.data !== undefined &&
  meta?.persist !== false &&
  JSON.stringify(state.data).length <= MAX_JSON_LENGTH;

/** Loads the most recently updated entries into `queryClient`, and deletes the others. */
export const restoreQueries = async (queryClient, storage) => {
  const entries = await storage.readEntries();
  const keptEntries = new Map(
    entries
      .filter(([, { version }]) => version === CACHE_VERSION)
      .sort(([, a], [, b]) => b.updatedAt - a.updatedAt)
      .slice(0, MAX_ENTRY_COUNT),
  );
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
  let lastWrite = Promise.resolve();

  const writeQuery = (queryHash) => {
    const query = cache.get(queryHash);
    if (!query || !isPersistable(query)) return storage.removeEntries([queryHash]);
    const { data, dataUpdatedAt: updatedAt } = query.state;
    const entry = { version: CACHE_VERSION, queryKey: query.queryKey, data, updatedAt };
    return storage.writeEntries([[queryHash, entry]]);
  };

  const scheduleWrite = ({ queryHash }) => {
    // A failed write loses only a copy of server data, so it must not interrupt the user.
    lastWrite = Promise.allSettled([lastWrite.then(() => writeQuery(queryHash))]);
  };

  unsavedQueries.forEach(scheduleWrite);
  const unsubscribe = cache.subscribe(({ type, action, query }) => {
    const hasDataChanged = type === 'updated' && ['success', 'setState'].includes(action.type);
    if (hasDataChanged || type === 'removed') scheduleWrite(query);
  });

  return () => {
    unsubscribe();
    return lastWrite;
  };
};
