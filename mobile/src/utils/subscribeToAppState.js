import { AppState } from 'react-native';

/** Calls `listener(appState)` on each change. Returns an unsubscribe function. */
export const subscribeToAppState = (listener) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};
