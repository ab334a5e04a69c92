import { commonErrors, requireFound } from '@takkyu/core/common/errors.js';
import {
  assertCanAnswer,
  buildAnswerVersion,
  isNewerAnswer,
} from '@takkyu/core/schedule/attendance.js';
import { getEventInstants } from '@takkyu/core/schedule/events.js';
import * as schemas from '@takkyu/core/schedule/schemas.js';
import { getAnswerNote } from '@takkyu/core/schedule/tally.js';
import { toSinglePage } from '../../../server/src/platform/pagination.js';
import { findAnswer, getEventDetail, listCalendars, requireCalendar } from './eventRows.js';
import { cancelEvent, createEvent, deleteEvent, restoreEvent, updateEvent } from './eventWrites.js';
import { findRole } from './memberships.js';
import { requestReplies } from './replyRequests.js';
import { listRows, sortRows } from './store.js';
import { addVisitor, removeVisitor } from './visitors.js';
import { zone } from './zone.js';

const listOwnCalendars = ({ store }, { userId }) => toSinglePage(listCalendars(store, userId));

const updateCalendar = ({ store, live }, { userId, params, body: { color } }) => {
  const calendar = requireCalendar(store, userId, params.id);
  if (calendar.teamId) throw commonErrors.forbidden();
  store.calendars.get(calendar.id).color = color;
  live.notifyUser(userId, 'schedule', calendar.id);
  return { ...calendar, color };
};

const listEvents = ({ store }, { userId, query: { from, to } }) => {
  const calendarIds = listCalendars(store, userId).map(({ id }) => id);
  const overlapping = listRows(store.events)
    .filter(({ calendarId }) => calendarIds.includes(calendarId))
    .map((event) => ({ id: event.id, ...getEventInstants(event, zone) }))
    .filter(({ startsAt, endsAt }) => startsAt < to && endsAt > from);
  const items = sortRows(overlapping, 'startsAt', 'id')
    .map(({ id }) => getEventDetail(store, userId, id))
    .map(({ roster, visitors, laterCount, expense, ...item }) => item);
  return toSinglePage(items);
};

const getEvent = ({ store }, { userId, params }) => getEventDetail(store, userId, params.id);

const setAnswer = ({ store, clock, live }, { userId, params, body }) => {
  const { id: eventId, userId: memberId } = params;
  const actor = { userId, now: clock.now() };
  const event = getEventDetail(store, userId, eventId);
  const version = buildAnswerVersion(body.stamp, actor.now);
  const isNewer = isNewerAnswer(version, findAnswer(store, eventId, memberId));
  // A repeat of one's own stored answer succeeds even after answers have closed.
  const isOwnRepeat = !isNewer && memberId === userId && event.attendanceEnabled;
  if (!isOwnRepeat) assertCanAnswer(event, memberId, actor);
  requireFound(findRole(store, memberId, event.teamId));
  if (isNewer) {
    const note = getAnswerNote(findAnswer(store, eventId, memberId), body);
    const row = { ...version, answer: body.answer, note, answeredBy: userId };
    store.answersByEventId.get(eventId).set(memberId, row);
    live.notifyTeam(event.teamId, 'attendance', eventId);
    if (memberId !== userId) live.notifyUser(memberId, 'notices', memberId);
  }
  const { answer, note, answeredAt, answeredBy } = findAnswer(store, eventId, memberId);
  const { tally } = getEventDetail(store, userId, eventId);
  return { eventId, userId: memberId, answer, note, answeredAt, answeredBy, tally };
};

export const scheduleRoutes = {
  'GET /calendars': { handle: listOwnCalendars },
  'PATCH /calendars/:id': { handle: updateCalendar, bodySchema: schemas.calendarChangesSchema },
  'GET /events': { handle: listEvents, querySchema: schemas.eventRangeSchema },
  'POST /events': { handle: createEvent, bodySchema: schemas.newEventSchema, status: 201 },
  'GET /events/:id': { handle: getEvent },
  'PATCH /events/:id': {
    handle: updateEvent,
    bodySchema: schemas.eventChangesSchema,
    querySchema: schemas.eventWriteQuerySchema,
  },
  'DELETE /events/:id': { handle: deleteEvent, querySchema: schemas.eventWriteQuerySchema },
  'PUT /events/:id/attendance/:userId': { handle: setAnswer, bodySchema: schemas.answerSchema },
  'PUT /events/:id/cancellation': { handle: cancelEvent, bodySchema: schemas.cancellationSchema },
  'DELETE /events/:id/cancellation': { handle: restoreEvent },
  'POST /events/:id/reply-requests': {
    handle: requestReplies,
    bodySchema: schemas.replyRequestSchema,
    status: 201,
  },
  'POST /events/:id/visitors': {
    handle: addVisitor,
    bodySchema: schemas.newVisitorSchema,
    status: 201,
  },
  'DELETE /events/:id/visitors/:userId': { handle: removeVisitor },
};
