import { DAY_MS } from '../common/dates.js';
import { areAnswersClosed, assertCanAnswer } from './attendance.js';
import { MAX_REPLY_REQUESTS_PER_DAY, scheduleErrors } from './errors.js';

/** `todayCount` is the number of requests that admins have sent for `event` today. */
export const assertCanRequestReplies = (event, todayCount, actor) => {
  assertCanAnswer(event, actor.userId, actor);
  if (areAnswersClosed(event, actor.now)) throw scheduleErrors.answersClosed();
  if (todayCount >= MAX_REPLY_REQUESTS_PER_DAY) throw scheduleErrors.tooManyReplyRequests();
};

/** Returns the instant a day before `answersCloseAt`, or null if that is not after `now`. */
export const getAutoRequestAt = (answersCloseAt, now) => {
  if (!answersCloseAt) return null;
  const requestAt = new Date(Date.parse(answersCloseAt) - DAY_MS);
  return requestAt > now ? requestAt.toISOString() : null;
};
