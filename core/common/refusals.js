import { defineRefusals } from './refusal.js';

export const commonRefusals = defineRefusals({
  invalidInput: [400, 'The request is not valid.'],
  signedOut: [401, 'Sign in first.'],
  forbidden: [403, 'Your role in this team does not allow that.'],
  notFound: [404, 'There is no such thing, or it is not yours to see.'],
  staleEdit: [409, 'Someone else changed this after your copy was read.'],
  tooLarge: [413, 'A JSON body holds at most 256 KB.'],
  tooManyRequests: [429, 'Too many requests this minute.'],
  serverFault: [500, 'The server failed.'],
  unavailable: [503, 'The database is away. Try again shortly.'],
  // No reply came, so these two have no HTTP status.
  offline: [0, 'The server cannot be reached.'],
  timeout: [0, 'The server did not answer in time.'],
});

export const found = (thing) => {
  if (!thing) throw commonRefusals.notFound();
  return thing;
};

/** Refuses an edit whose `updatedAt`, if it brings one, is not the stored copy's. */
export const assertFresh = (stored, { updatedAt }) => {
  if (updatedAt && Date.parse(updatedAt) !== Date.parse(stored.updatedAt)) {
    throw commonRefusals.staleEdit();
  }
};
