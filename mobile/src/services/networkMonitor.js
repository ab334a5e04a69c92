import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../utils/createEmitter';

/** Tracks whether the server is reachable. `subscribe` reports each change of `isOnline()`. */
export const createNetworkMonitor = (serverUrl) => {
  const changes = createEmitter();
  let isOnline = true;

  // The default reachabilityUrl is a Google host, and configure() drops existing listeners.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async ({ status }) => status === 204,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both values are null while unknown, which does not count as offline.
    const isReachable = isConnected !== false && isInternetReachable !== false;
    if (isReachable === isOnline) return;
    isOnline = isReachable;
    changes.emit(isOnline);
  });

  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    /** Probes now instead of at the next 60-second poll. Offline, NetInfo polls every 5 seconds. */
    checkReachability: () => {
      if (isOnline) NetInfo.refresh();
    },
  };
};
