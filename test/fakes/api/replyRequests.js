import { buildReplyNotice } from '@takkyu/core/schedule/notices.js';
import { assertCanRequestReplies } from '@takkyu/core/schedule/replyRequests.js';
import { getEventDetail } from './eventRows.js';
import { getWriteScope } from './eventWrites.js';
import { addNotices } from './notifications.js';
import { createOnce, listRows } from './store.js';

export const requestReplies = (context, { userId, params, body }) => {
  const { store, live } = context;
  const event = getEventDetail(store, userId, params.id);
  const requestId = createOnce(store, body.id, (id) => {
    const { zone, actor } = getWriteScope(context, userId, event.calendarId);
    const day = zone.toDay(actor.now);
    const todayRequests = listRows(store.replyRequests).filter(
      (other) => other.eventId === event.id && other.day === day && other.counts.notifiedCount > 0,
    );
    assertCanRequestReplies(event, todayRequests.length, actor);
    const userIds = event.roster
      .filter((member) => !member.answer && member.userId !== userId)
      .map((member) => member.userId);
    addNotices(store, { ...buildReplyNotice(event, id), userIds }, actor);
    const notifiedCount = userIds.filter((memberId) =>
      store.passwordsByUserId.has(memberId),
    ).length;
    const counts = { notifiedCount, unreachableCount: userIds.length - notifiedCount };
    store.replyRequests.set(id, { eventId: event.id, day, counts });
  });
  live.notifyTeam(event.teamId, 'notices', event.id);
  return store.replyRequests.get(requestId).counts;
};
