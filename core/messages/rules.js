import { DAY_MS } from '../common/dates.js';
import { MAX_FIRST_MESSAGES, messageErrors } from './errors.js';

export const REPORTED_MESSAGE_COUNT = 50;

export const assertNotSelf = (userId, otherUserId) => {
  if (userId === otherUserId) throw messageErrors.targetIsSelf();
};

/** Returns the instant after which messages and conversations count against the limits. */
export const getLimitWindowStart = (now) => new Date(now - DAY_MS).toISOString();

/**
 * Throws unless the sender may message the recipient. `recentMessageCount` (to this recipient) and
 * `recentContactCount` (conversations started with non-teammates) cover the limit window.
 */
export const assertCanSend = (relation) => {
  if (!relation.hasAccount) throw messageErrors.recipientHasNoAccount();
  if (relation.isBlocked) throw messageErrors.messagingBlocked();
  if (relation.isTeammate || relation.hasReplied) return;
  if (relation.recentMessageCount >= MAX_FIRST_MESSAGES) throw messageErrors.tooManyUnanswered();
  if (!relation.conversationId && relation.recentContactCount >= MAX_FIRST_MESSAGES) {
    throw messageErrors.tooManyNewContacts();
  }
};
