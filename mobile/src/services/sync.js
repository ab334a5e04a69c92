import { AppState } from 'react-native';
import { combineCleanups } from '../utils/combineCleanups';
import { invalidateAffectedQueries, invalidateAllQueries } from './invalidation';

const CHANGE_BATCH_MS = 300;

const subscribeToChanges = (chat, queryClient) => {
  let batch = [];
  let timer;
  const applyBatch = () => {
    invalidateAffectedQueries(queryClient, batch);
    batch = [];
  };
  const unsubscribe = chat.subscribe('changed', (change) => {
    if (batch.length === 0) timer = setTimeout(applyBatch, CHANGE_BATCH_MS);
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

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeSync();
  });
  const stopSync = combineCleanups([
    () => appStateSubscription.remove(),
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
