import { combineCleanups } from '../utils/combineCleanups';
import { subscribeToAppState } from '../utils/subscribeToAppState';
import { invalidateAffectedQueries, invalidateAllQueries } from './invalidation';

const MIN_BATCH_MS = 300;
const MAX_BATCH_MS = 3000;

/** The batch window doubles while changes keep arriving, so a burst causes only a few refetches. */
const subscribeToChanges = (chat, queryClient) => {
  let batch = [];
  let batchMs = MIN_BATCH_MS;
  let timer;
  const resetBatchWindow = () => {
    batchMs = MIN_BATCH_MS;
  };
  const applyBatch = () => {
    invalidateAffectedQueries(queryClient, batch);
    batch = [];
    batchMs = Math.min(batchMs * 2, MAX_BATCH_MS);
    timer = setTimeout(resetBatchWindow, batchMs);
  };
  const unsubscribe = chat.subscribe('changed', (change) => {
    if (batch.length === 0) {
      clearTimeout(timer);
      timer = setTimeout(applyBatch, batchMs);
    }
    batch.push(change);
  });
  return combineCleanups([unsubscribe, () => clearTimeout(timer)]);
};

/** Watches the network and the app state, reconnects and catches up. Returns a stop function. */
export const startSync = ({ chat, network, outbox, queryClient }) => {
  const catchUp = () => {
    outbox.flush();
    invalidateAllQueries(queryClient);
  };

  // Does not wait for the socket, since some networks block WebSockets but allow HTTPS.
  const resumeSync = () => {
    chat.connect();
    catchUp();
  };

  const stopSync = combineCleanups([
    subscribeToAppState((appState) => {
      if (appState === 'active') resumeSync();
    }),
    // A socket on a lost network would otherwise report "connected" until its ping timeout.
    network.subscribe((isOnline) => (isOnline ? resumeSync() : chat.disconnect())),
    chat.subscribe('connect', catchUp),
    chat.subscribe('disconnect', network.checkReachability),
    subscribeToChanges(chat, queryClient),
    chat.disconnect,
  ]);

  resumeSync();
  return stopSync;
};
