import { defineErrors } from './ApiError.js';

export const commonErrors = defineErrors({
  invalidInput: [400, 'The request failed validation.'],
  signedOut: [401, 'The session token is missing, invalid or expired.'],
  forbidden: [403, "The caller's role in this team does not permit the operation."],
  notFound: [404, 'The resource does not exist or is not visible to the caller.'],
  staleEdit: [409, 'updatedAt does not match the stored version.'],
  tooLarge: [413, 'The JSON body exceeds 256 KB.'],
  tooManyRequests: [429, 'The per-minute request limit is exceeded.'],
  serverFault: [500, 'Internal server error.'],
  unavailable: [503, 'The database is unavailable. Retry shortly.'],
  // Raised by the client when no response arrives, so the status is 0.
  offline: [0, 'The server is unreachable.'],
  timeout: [0, 'The request timed out.'],
});

const TRANSIENT_CODES = ['offline', 'timeout', 'unavailable', 'serverFault', 'tooManyRequests'];

/** True if the same request may succeed later without any change. */
export const isTransientError = (error) => TRANSIENT_CODES.includes(error.code);

/** Returns `resource`, or throws `notFound` if it is falsy. */
export const requireFound = (resource) => {
  if (!resource) throw commonErrors.notFound();
  return resource;
};

/** Throws `invalidInput` unless `fields`, which maps field paths to errors, is empty. */
export const assertNoFieldErrors = (fields) => {
  if (Object.keys(fields).length > 0) throw commonErrors.invalidInput({ fields });
};
