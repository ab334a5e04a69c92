import { getEventInstants } from './events.js';

const getChange = (before, after) => {
  const isMoved = before.start !== after.start || before.end !== after.end;
  if (before.place === after.place) return isMoved ? 'time' : undefined;
  return isMoved ? 'both' : 'place';
};

const getNoticeKind = (before, after, change) => {
  if (!after) return 'eventDeleted';
  if (after.attendanceEnabled && !before?.attendanceEnabled) return 'eventCreated';
  return change && 'eventChanged';
};

/**
 * Returns the `{teamId, key, kind, data}` that a write announces to the team, or null. `before` is
 * absent for a create, and `after` for a delete.
 */
export const buildEventNotice = ({ before, after }, { calendar: { teamId }, zone, actor }) => {
  const isUpcoming = (event) => event && new Date(getEventInstants(event, zone).endsAt) > actor.now;
  const change = before && after && getChange(before, after);
  const kind = getNoticeKind(before, after, change);
  if (!teamId || !kind || ![before, after].some(isUpcoming)) return null;

  const { id: eventId, title, allDay, start, end, place, updatedAt } = after ?? before;
  const data = { eventId, title, allDay, start, end, place, change };
  return { teamId, key: `${kind}/${eventId}/${updatedAt}`, kind, data };
};
