import { defineErrors } from '../common/ApiError.js';

export const MAX_FIRST_MESSAGES = 20;

const details = { max: MAX_FIRST_MESSAGES };

export const messageErrors = defineErrors({
  targetIsSelf: [400, 'The caller cannot message, block or report their own user id.'],
  messagingBlocked: [403, 'One of the two users has blocked the other.'],
  recipientHasNoAccount: [409, 'The recipient has no account.'],
  tooManyUnanswered: [
    429,
    `At most ${MAX_FIRST_MESSAGES} messages in 24 hours to a non-teammate who has not replied.`,
    details,
  ],
  tooManyNewContacts: [
    429,
    `At most ${MAX_FIRST_MESSAGES} new conversations in 24 hours with non-teammates.`,
    details,
  ],
  tooManyReports: [429, 'At most 20 reports in 24 hours.'],
});
