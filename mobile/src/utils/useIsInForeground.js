import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { subscribeToAppState } from './subscribeToAppState';

export const isAppInForeground = () => AppState.currentState !== 'background';

export const useIsInForeground = () => useSyncExternalStore(subscribeToAppState, isAppInForeground);
