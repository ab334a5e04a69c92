import { requireFound } from '@takkyu/core/common/errors.js';
import {
  assertCanAnswer,
  buildAnswerVersion,
  isNewerAnswer,
} from '@takkyu/core/schedule/attendance.js';
import { findAnswerVersion, saveAnswer } from './attendanceQueries.js';
import { getEvent } from './service.js';

const saveAndNotify = async ({ db, live }, submission, actor) => {
  const saved = await saveAnswer(db, submission, actor);
  if (!saved) return undefined;
  const { teamId, ...result } = saved;
  live.notifyTeam(teamId, 'attendance', result.eventId);
  // An answer set by an admin changes the member's reminders.
  if (result.userId !== actor.userId) live.notifyUser(result.userId, 'notices', result.userId);
  return result;
};

/** Throws the reason that `submission` was not stored, or resolves to the answer that supersedes it. */
const resolveUnsavedAnswer = async (context, submission, actor) => {
  const { eventId, memberId, version } = submission;
  const storedVersion = await findAnswerVersion(context.db, eventId, memberId);
  const event = await getEvent(context, actor.userId, eventId);
  const stored = event.roster.find((member) => member.userId === memberId);

  if (stored && !isNewerAnswer(version, storedVersion)) {
    // A repeat of one's own stored answer succeeds even after answers have closed.
    if (memberId !== actor.userId) assertCanAnswer(event, memberId, actor);
    const { answer, note, answeredAt, answeredBy } = stored;
    return { eventId, userId: memberId, answer, note, answeredAt, answeredBy, tally: event.tally };
  }

  assertCanAnswer(event, memberId, actor);
  // Either memberId is not an active member, or answers reopened after the first attempt.
  return requireFound(await saveAndNotify(context, submission, actor));
};

export const setAnswer = async (context, userId, eventId, memberId, { answer, note, stamp }) => {
  const actor = { userId, now: context.clock.now() };
  const version = buildAnswerVersion(stamp, actor.now);
  const submission = { eventId, memberId, answer, note, version };
  const saved = await saveAndNotify(context, submission, actor);
  return saved ?? resolveUnsavedAnswer(context, submission, actor);
};
