import { randomUUID } from 'node:crypto';

/** The fake's tables. Each Map is keyed by id unless its name says otherwise. */
export const createStore = () => ({
  usedIds: new Set(),
  users: new Map(),
  passwordsByUserId: new Map(),
  userIdsByToken: new Map(),
  resetCodesByEmail: new Map(),
  confirmationCodesByEmail: new Map(),
  confirmedUserIds: new Set(),
  notificationSettingsByUserId: new Map(),
  notices: new Map(),
  calendars: new Map(),
  teams: new Map(),
  conversations: new Map(),
  blockKeys: new Set(),
  reports: new Map(),
  expenses: new Map(),
  events: new Map(),
  // Each value is `{eventId, userId, addedBy}`. The name is in `users`.
  visitorsByUserId: new Map(),
  replyRequests: new Map(),
  matches: new Map(),
  leagues: new Map(),
  announcements: new Map(),
  // The values of these two are Maps keyed by user id.
  paymentsByExpenseId: new Map(),
  answersByEventId: new Map(),
});

export const listRows = (table) => Array.from(table.values());

/** Returns one page of `rows`. The fake's cursor is an offset. */
export const paginateRows = (rows, { cursor, limit }) => {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: rows.slice(startIndex, endIndex),
    next: endIndex < rows.length ? String(endIndex) : null,
  };
};

/** Runs `create(id)` unless `id` was used by an earlier create, and returns `id`. */
export const createOnce = (store, givenId, create) => {
  const id = givenId ?? randomUUID();
  if (!store.usedIds.has(id)) create(id);
  store.usedIds.add(id);
  return id;
};

/** Returns a copy of `rows` in ascending order of the string fields `keys`, like ORDER BY. */
export const sortRows = (rows, ...keys) =>
  [...rows].sort((left, right) => {
    const key = keys.find((candidate) => left[candidate] !== right[candidate]);
    return key ? left[key].localeCompare(right[key]) : 0;
  });
