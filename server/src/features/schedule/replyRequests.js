import { randomUUID } from 'node:crypto';
import { requireFound } from '@takkyu/core/common/errors.js';
import { areAnswersClosed } from '@takkyu/core/schedule/attendance.js';
import { buildReplyNotice } from '@takkyu/core/schedule/notices.js';
import { assertCanRequestReplies } from '@takkyu/core/schedule/replyRequests.js';
import { createOnce } from '../../platform/createOnce.js';
import { addNotices } from '../notifications/queries.js';
import { listMemberAnswers } from './attendanceQueries.js';
import { findEvent } from './queries.js';
import * as queries from './replyRequestQueries.js';
import { beginEventWrite } from './writeScope.js';

/** Notifies the members without an answer, except the actor. One without an account is unreachable. */
const addReplyNotices = async (tx, event, requestId, actor) => {
  const userIds = (await listMemberAnswers(tx, event))
    .filter(({ answer, userId }) => !answer && userId !== actor.userId)
    .map(({ userId }) => userId);
  const notifiedCount = await addNotices(
    tx,
    { ...buildReplyNotice(event, requestId), userIds },
    actor,
  );
  return { notifiedCount, unreachableCount: userIds.length - notifiedCount };
};

export const requestReplies = async (context, userId, eventId, input) => {
  const { db, live } = context;
  const requestId = await createOnce(db, input.id, async (tx, id) => {
    const { scope, stored } = await beginEventWrite(tx, context, userId, eventId);
    const day = scope.zone.toDay(scope.actor.now);
    const todayCount = await queries.countReplyRequests(tx, eventId, day);
    assertCanRequestReplies(stored, todayCount, scope.actor);
    const counts = await addReplyNotices(tx, stored, id, scope.actor);
    await queries.insertReplyRequest(tx, { id, eventId, day, ...counts });
  });
  const { teamId } = requireFound(await findEvent(db, userId, eventId));
  live.notifyTeam(teamId, 'notices', eventId);
  return requireFound(await queries.findReplyRequest(db, eventId, requestId));
};

/** The job that requests replies once, a day before an event's answers close. */
export const requestDueReplies = async ({ db, clock, live }) => {
  const actor = { userId: null, now: clock.now() };
  const events = await db.runTransaction(async (tx) => {
    const dueEvents = await queries.claimDueEvents(tx, actor.now);
    const openEvents = dueEvents.filter((event) => !areAnswersClosed(event, actor.now));
    for (const event of openEvents) await addReplyNotices(tx, event, randomUUID(), actor);
    return openEvents;
  });
  for (const { id, teamId } of events) live.notifyTeam(teamId, 'notices', id);
};
