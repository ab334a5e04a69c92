import { createEmitter } from '../../utils/createEmitter';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { createId } from '../../utils/ids';

// Queued items are user data: a format change must increment this and migrate them.
const FORMAT_VERSION = 1;
const METADATA_KEY = 'metadata';

const getStorageKey = ({ kind, key }) => `${kind}/${key}`;

/** The outbox's persistent items. A change becomes visible only after storage has accepted it. */
export const openOutboxStore = async (storage) => {
  const changes = createEmitter();
  const writes = createTaskQueue();
  const itemsByKey = new Map(await storage.readEntries());
  const metadata = itemsByKey.get(METADATA_KEY) ?? {
    version: FORMAT_VERSION,
    outboxId: createId(),
    lastSeq: 0,
  };
  itemsByKey.delete(METADATA_KEY);

  const sortItems = () => Array.from(itemsByKey.values()).sort((a, b) => a.seq - b.seq);
  let sortedItems = sortItems();

  // Writes run one at a time, so each sees the result of the previous one.
  const runWrite = (write) =>
    writes.runTask(async () => {
      await write();
      sortedItems = sortItems();
      changes.emit();
    });

  const saveItem = async (item) => {
    await storage.writeEntries([
      [METADATA_KEY, metadata],
      [getStorageKey(item), item],
    ]);
    itemsByKey.set(getStorageKey(item), item);
  };

  const isCurrent = (item) => itemsByKey.get(getStorageKey(item))?.seq === item.seq;

  return {
    outboxId: metadata.outboxId,
    subscribe: changes.subscribe,
    listItems: () => sortedItems,
    findItem: (kind, key) => itemsByKey.get(getStorageKey({ kind, key })),
    waitForWrites: writes.waitForTasks,
    /** Assigns the next `seq`, and replaces any item with the same `kind` and `key`. */
    addItem: (item) =>
      runWrite(() => {
        metadata.lastSeq += 1;
        return saveItem({ ...item, seq: metadata.lastSeq });
      }),
    /** Has no effect if `item` has been replaced or removed. */
    updateItem: (item, fields) =>
      runWrite(async () => {
        if (isCurrent(item)) await saveItem({ ...item, ...fields });
      }),
    /** Has no effect if `item` has been replaced or removed. */
    removeItem: (item) =>
      runWrite(async () => {
        if (!isCurrent(item)) return;
        await storage.removeEntries([getStorageKey(item)]);
        itemsByKey.delete(getStorageKey(item));
      }),
  };
};
