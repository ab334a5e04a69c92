import { commonErrors, requireFound } from '@takkyu/core/common/errors.js';
import { buildExpense, syncExpenseWithEvent } from '@takkyu/core/fees/expenses.js';
import { confirmationQuerySchema } from '@takkyu/core/fees/schemas.js';
import {
  assertCanAnswer,
  buildAnswerVersion,
  isNewerAnswer,
} from '@takkyu/core/schedule/attendance.js';
import {
  applyEventChanges,
  assertMonthCapacity,
  buildEvent,
  canEditEvents,
  getEventDate,
  getEventInstants,
  getEventMonth,
} from '@takkyu/core/schedule/events.js';
import { buildEventNotice } from '@takkyu/core/schedule/notices.js';
import * as schemas from '@takkyu/core/schedule/schemas.js';
import { toSinglePage } from '../../../server/src/platform/pagination.js';
import { findAnswer, getEventDetail, listCalendars, requireCalendar } from './eventRows.js';
import { findEventExpense, insertExpense, removeExpense, replaceExpense } from './expenseRows.js';
import { findRole } from './memberships.js';
import { addNotices } from './notifications.js';
import { createOnce, listRows, sortRows } from './store.js';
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
    .map(({ roster, visitors, expense, ...item }) => item);
  return toSinglePage(items);
};

const getEvent = ({ store }, { userId, params }) => getEventDetail(store, userId, params.id);

/** Returns the `{calendar, zone, actor}` that the event rules take, or throws 404 or 403. */
const getWriteScope = ({ store, clock }, userId, calendarId) => {
  const calendar = requireCalendar(store, userId, calendarId);
  if (!canEditEvents(calendar)) throw commonErrors.forbidden();
  return { calendar, zone, actor: { userId, now: clock.now() } };
};

const countOtherEventsInMonth = (store, event) =>
  listRows(store.events)
    .filter(({ id, calendarId }) => id !== event.id && calendarId === event.calendarId)
    .filter((other) => getEventMonth(other, zone) === getEventMonth(event, zone)).length;

/** `input` creates or edits the expense, null deletes it, and undefined syncs its due date. */
const saveEventExpense = (store, event, input, { calendar, actor, confirm }) => {
  const stored = findEventExpense(store, event.id);
  const eventDate = getEventDate(event, zone);
  if (!stored) {
    if (!input) return null;
    return createOnce(store, null, (id) => {
      const values = { ...input, id, teamId: calendar.teamId, eventId: event.id };
      insertExpense(store, buildExpense(values, eventDate, actor));
    });
  }
  if (input === null) removeExpense(store, stored.id, confirm);
  else replaceExpense(store, syncExpenseWithEvent(stored, input ?? {}, eventDate, actor.now));
  return stored.id;
};

const notifyEventChange = ({ live }, { teamId, ownerId }, eventId, expenseId) => {
  if (teamId) live.notifyTeam(teamId, 'schedule', eventId);
  else live.notifyUser(ownerId, 'schedule', eventId);
  if (expenseId) live.notifyTeam(teamId, 'fees', expenseId);
};

const addEventNotices = (store, versions, scope) => {
  const notice = buildEventNotice(versions, scope);
  if (notice) addNotices(store, notice, scope.actor);
};

const saveEvent = (context, event, expenseInput, scope) => {
  // There is no rollback, so the steps that can throw run before the event is stored.
  assertMonthCapacity(countOtherEventsInMonth(context.store, event));
  const expenseId = saveEventExpense(context.store, event, expenseInput, scope);
  const before = context.store.events.get(event.id);
  addEventNotices(context.store, { before, after: event }, scope);
  context.store.events.set(event.id, event);
  notifyEventChange(context, scope.calendar, event.id, expenseId);
};

const createEvent = (context, { userId, body }) => {
  const eventId = createOnce(context.store, body.id, (id) => {
    const scope = getWriteScope(context, userId, body.calendarId);
    context.store.answersByEventId.set(id, new Map());
    saveEvent(context, buildEvent({ ...body, id }, scope), body.expense, scope);
  });
  return getEventDetail(context.store, userId, eventId);
};

const updateEvent = (context, { userId, params, body, query: { confirm } }) => {
  const stored = requireFound(context.store.events.get(params.id));
  const scope = getWriteScope(context, userId, stored.calendarId);
  saveEvent(context, applyEventChanges(stored, body, scope), body.expense, { ...scope, confirm });
  return getEventDetail(context.store, userId, stored.id);
};

const deleteEvent = (context, { userId, params, query: { confirm } }) => {
  const stored = requireFound(context.store.events.get(params.id));
  const scope = getWriteScope(context, userId, stored.calendarId);
  const expenseId = saveEventExpense(context.store, stored, null, { ...scope, confirm });
  context.store.events.delete(stored.id);
  addEventNotices(context.store, { before: stored }, scope);
  notifyEventChange(context, scope.calendar, stored.id, expenseId);
};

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
    const row = { ...version, answer: body.answer, answeredBy: userId };
    store.answersByEventId.get(eventId).set(memberId, row);
    live.notifyTeam(event.teamId, 'attendance', eventId);
    if (memberId !== userId) live.notifyUser(memberId, 'notices', memberId);
  }
  const { answer, answeredAt, answeredBy } = findAnswer(store, eventId, memberId);
  const { tally } = getEventDetail(store, userId, eventId);
  return { eventId, userId: memberId, answer, answeredAt, answeredBy, tally };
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
    querySchema: confirmationQuerySchema,
  },
  'DELETE /events/:id': { handle: deleteEvent, querySchema: confirmationQuerySchema },
  'PUT /events/:id/attendance/:userId': { handle: setAnswer, bodySchema: schemas.answerSchema },
};
