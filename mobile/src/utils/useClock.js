import { MINUTE_MS, toLocalDay } from '@takkyu/core/common/dates.js';
import { useSyncExternalStore } from 'react';
import { subscribeToAppState } from './subscribeToAppState';

const subscribeToMinutes = (listener) => {
  let timer;
  const scheduleTick = () => {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  scheduleTick();
  // Timers are suspended while the app is in the background.
  const unsubscribe = subscribeToAppState(listener);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
};

/**
 * Returns `selectValue(timestamp)` for the start of the current minute, and re-renders only when
 * that value changes. The value must be a primitive.
 */
export const useClock = (selectValue) =>
  useSyncExternalStore(subscribeToMinutes, () =>
    selectValue(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS),
  );

export const useToday = () => useClock(toLocalDay);
