import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../utils/createEmitter';
import { subscribeToAppState } from '../utils/subscribeToAppState';

/** Tracks whether the server is reachable. `subscribe` reports each change of `isOnline()`. */
export const createNetworkMonitor = (serverUrl) => {
  const changes = createEmitter();
  let isOnline = true;
  let isAwaitingProbe = false;

  const setIsOnline = (value) => {
    if (value === isOnline) return;
    isOnline = value;
    changes.emit(isOnline);
  };

  const handleProbeResponse = async ({ status }) => {
    isAwaitingProbe = false;
    // NetInfo's events on Android can carry the system's own `isInternetReachable: false`, and a
    // probe that repeats its previous result emits no event to correct it.
    setIsOnline(status === 204);
    return isOnline;
  };

  // The default reachabilityUrl is a Google host, and configure() drops existing listeners.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: handleProbeResponse,
    useNativeReachability: false,
  });
  // Both values are null while unknown, which does not count as offline.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    setIsOnline(isConnected !== false && isInternetReachable !== false),
  );
  // iOS sends no network events to an app in the background.
  subscribeToAppState((appState) => {
    if (appState === 'active') NetInfo.refresh();
  });

  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    /** Probes now instead of at the next 60-second poll. Offline, NetInfo polls every 5 seconds. */
    checkReachability: () => {
      // refresh() cancels a probe in progress, which would restart its timeout.
      if (!isOnline || isAwaitingProbe) return;
      isAwaitingProbe = true;
      NetInfo.refresh();
    },
  };
};
