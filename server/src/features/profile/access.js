import { requireAccount } from '../auth/service.js';
import { lockUser } from './queries.js';

/** Takes the lock that an account deletion takes. Throws `signedOut` if the deletion came first. */
export const lockAccountHolder = async (tx, userId) => {
  await lockUser(tx, userId);
  await requireAccount(tx, userId);
};
