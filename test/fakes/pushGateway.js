import { createTapQueue } from '../../mobile/src/device/tapQueue.js';

/** A PushGateway that appends `{method, argument}` to `calls` for each command. */
export const createFakePushGateway = (initialPermission = 'granted') => {
  const taps = createTapQueue();
  const calls = [];
  let permission = initialPermission;

  const recordCalls = (method, implementation) => async (argument) => {
    calls.push({ method, argument });
    return implementation?.();
  };

  return {
    register: recordCalls('register', () => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    getPermission: async () => permission,
    openSystemSettings: recordCalls('openSystemSettings'),
    onToken: () => () => {},
    onOpen: taps.subscribe,
    showNotification: recordCalls('showNotification'),
    scheduleNotifications: recordCalls('scheduleNotifications'),
    clearNotifications: recordCalls('clearNotifications', taps.clear),

    calls,
    setPermission: (value) => {
      permission = value;
    },
    emitOpen: taps.emit,
  };
};
