import { commonErrors } from '../common/errors.js';
import { isAdmin } from '../teams/roles.js';
import { scheduleErrors } from './errors.js';
import { getEventInstants } from './events.js';

/** Returns the deadline, or the start if there is none. Returns null while attendance is off. */
export const getAnswersCloseAt = (event, zone) =>
  event.attendanceEnabled
    ? (event.responseDeadline ?? getEventInstants(event, zone).startsAt)
    : null;

export const areAnswersClosed = ({ answersCloseAt, cancelledAt }, now) =>
  Boolean(cancelledAt) || Number(now) >= Date.parse(answersCloseAt);

/** True if the caller, whose role is `event.role`, may change their own answer at `now`. */
export const canAnswer = (event, now) =>
  event.attendanceEnabled &&
  !event.cancelledAt &&
  (isAdmin(event.role) || !areAnswersClosed(event, now));

/** True if the caller has no answer to `event` while answers are open. */
export const needsAnswer = (event, now) =>
  event.attendanceEnabled && !event.myAnswer && !areAnswersClosed(event, now);

/** Throws unless `actor` (`{userId, now}`) may set the answer of `memberId`. */
export const assertCanAnswer = (event, memberId, actor) => {
  if (memberId !== actor.userId && !isAdmin(event.role)) throw commonErrors.forbidden();
  if (!event.attendanceEnabled) throw scheduleErrors.attendanceDisabled();
  if (event.cancelledAt) throw scheduleErrors.eventCancelled();
  if (!canAnswer(event, actor.now)) throw scheduleErrors.answersClosed();
};

/** Returns the fields that order an answer arriving at `now`. `answeredAt` is when it was queued. */
export const buildAnswerVersion = (stamp, now) => {
  // A change to the phone's clock can put queuedMs outside the range from 0 to the epoch.
  const queuedMs = Math.min(Math.max(stamp?.queuedMs ?? 0, 0), now.getTime());
  return {
    outboxId: stamp?.outboxId ?? null,
    seq: stamp?.seq ?? null,
    answeredAt: new Date(now.getTime() - queuedMs).toISOString(),
  };
};

/** True if the `incoming` version replaces the `stored` one, which may be undefined. */
export const isNewerAnswer = (incoming, stored) => {
  if (!stored) return true;
  if (incoming.outboxId && incoming.outboxId === stored.outboxId) return incoming.seq > stored.seq;
  return incoming.answeredAt >= stored.answeredAt;
};
