import { notifyManager } from '@tanstack/react-query';
import { combineCleanups } from '../utils/combineCleanups';
import { openOutbox } from './outbox/outbox';
import { createPrefetcher } from './prefetcher';
import { persistQueries, restoreQueries } from './queryPersistence';
import { scopeStorage } from './scopeStorage';
import { startSync } from './sync';

export const getCacheStorage = (storage, userId) =>
  scopeStorage(storage, `account/${userId}/cache/`);

// Screens must get a sender's cache update before its item is removed, or the row flickers.
const waitForQueryObservers = () => new Promise((resolve) => notifyManager.schedule(resolve));

/**
 * Restores one account's cache and outbox, and starts its background work.
 *
 * Each feature may have `createSenders(context)`, which returns outbox senders by kind, and
 * `startService(context)`, which returns a stop function. `context` is the services plus
 * `userId`, `queryClient`, `store` and, for `startService`, `outbox` and `prefetcher`.
 *
 * A feature's `unsavedWork` is `{labelKey, selectCount(state)}`, for user input that exists only
 * in the Redux store. The sign-out confirmation lists it.
 */
export const openAccount = async (context, features) => {
  const { userId, storage, queryClient, store } = context;
  const cacheStorage = getCacheStorage(storage, userId);
  const outboxStorage = scopeStorage(storage, `account/${userId}/outbox/`);
  const senders = Object.assign({}, ...features.map((feature) => feature.createSenders?.(context)));

  // Sign-in puts the profile in the cache before the account opens.
  const unsavedQueries = queryClient.getQueryCache().getAll();
  const [outbox] = await Promise.all([
    openOutbox({ storage: outboxStorage, senders, afterSend: waitForQueryObservers }),
    // An unreadable cache is only a copy of server data, so it must not block the launch.
    restoreQueries(queryClient, cacheStorage).catch(cacheStorage.clearEntries),
  ]);

  const stopPersisting = persistQueries(queryClient, cacheStorage, unsavedQueries);
  const prefetcher = createPrefetcher(context);
  const serviceStarters = features.flatMap((feature) => feature.startService ?? []);
  const stopServices = combineCleanups(
    [...serviceStarters, startSync].map((startService) =>
      startService({ ...context, outbox, prefetcher }),
    ),
  );

  let closing;
  const close = () => {
    if (!closing) {
      stopServices();
      prefetcher.stop();
      closing = Promise.all([stopPersisting(), outbox.close()]);
    }
    return closing;
  };

  return {
    userId,
    outbox,
    close,
    /** Returns `{labelKey, count}` for each kind of `unsavedWork` that features declare. */
    listUnsavedWork: () =>
      features
        .flatMap((feature) => feature.unsavedWork ?? [])
        .map(({ labelKey, selectCount }) => ({ labelKey, count: selectCount(store.getState()) })),
    /** Closes the account and deletes its data from the device. */
    eraseData: async ({ keepOutbox }) => {
      await close();
      await cacheStorage.clearEntries();
      if (!keepOutbox) await outboxStorage.clearEntries();
    },
  };
};
