import { commonErrors } from './errors.js';

/** `updatedAt` is also the version, so it increases even for two edits in one millisecond. */
export const getNextUpdatedAt = ({ updatedAt }, now) =>
  new Date(Math.max(now.getTime(), Date.parse(updatedAt) + 1)).toISOString();

/** Throws `staleEdit` if `changes.updatedAt` is present and differs from `stored.updatedAt`. */
export const assertNotStale = (stored, changes) => {
  if (changes.updatedAt && Date.parse(changes.updatedAt) !== Date.parse(stored.updatedAt)) {
    throw commonErrors.staleEdit();
  }
};
