import { getEventInstants } from './events.js';

const getChange = (before, after) => {
  const isMoved = before.start !== after.start || before.end !== after.end;
  if (before.place === after.place) return isMoved ? 'time' : undefined;
  return isMoved ? 'both' : 'place';
};

const getNoticeKind = (before, after, change) => {
  if (before?.cancelledAt) return after && !after.cancelledAt ? 'eventRestored' : undefined;
  if (!after) return 'eventDeleted';
  if (after.cancelledAt) return 'eventCancelled';
  if (after.attendanceEnabled && !before?.attendanceEnabled) return 'eventCreated';
  return change && 'eventChanged';
};

const buildNoticeData = ({ id, title, allDay, start, end, place }) => ({
  eventId: id,
  title,
  allDay,
  start,
  end,
  place,
});

const buildRevisionNotice = ({ before, after }, { calendar: { teamId }, zone, actor }) => {
  const isUpcoming = (event) => event && new Date(getEventInstants(event, zone).endsAt) > actor.now;
  const change = before && after && getChange(before, after);
  const kind = getNoticeKind(before, after, change);
  if (!teamId || !kind || ![before, after].some(isUpcoming)) return null;

  const event = after ?? before;
  const data = { ...buildNoticeData(event), change, reason: event.cancelReason || undefined };
  return { teamId, key: `${kind}/${event.id}/${event.updatedAt}`, kind, data };
};

/**
 * Returns the one `{teamId, key, kind, data}` that a write announces to the team, or null. Each of
 * `revisions` is an event's `{before, after}`: a create has no `before`, and a delete no `after`.
 */
export const buildEventNotice = (revisions, scope) => {
  const [notice = null, ...otherNotices] = revisions
    .map((revision) => buildRevisionNotice(revision, scope))
    .filter(Boolean);
  if (otherNotices.length === 0) return notice;
  return { ...notice, data: { ...notice.data, otherCount: otherNotices.length } };
};

export const buildReplyNotice = (event, requestId) => ({
  teamId: event.teamId,
  key: `replyRequested/${requestId}`,
  kind: 'replyRequested',
  data: buildNoticeData(event),
});
