import { listMembers } from './memberships.js';

/** Reports the server's socket events to listeners, as one `{userId, event, payload}` per user. */
export const createLive = (store) => {
  const listeners = new Set();

  const emitToUser = (userId, event, payload) => {
    for (const listener of listeners) listener({ userId, event, payload });
  };
  const notifyUser = (userId, area, id) => emitToUser(userId, 'changed', { area, id });
  const notifyTeam = (teamId, area, id) => {
    for (const { userId } of listMembers(store, teamId)) notifyUser(userId, area, id);
  };
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return { emitToUser, notifyUser, notifyTeam, subscribe };
};
