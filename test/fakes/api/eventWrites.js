import { randomUUID } from 'node:crypto';
import { commonErrors, requireFound } from '@takkyu/core/common/errors.js';
import { buildExpense, syncExpenseWithEvent } from '@takkyu/core/fees/expenses.js';
import { assertDeletionConfirmed } from '@takkyu/core/fees/payments.js';
import {
  applyCancellation,
  assertMonthCapacity,
  canEditEvents,
  getEventDate,
  getEventMonth,
} from '@takkyu/core/schedule/events.js';
import { buildEventNotice } from '@takkyu/core/schedule/notices.js';
import { applySeriesChanges, buildSeries } from '@takkyu/core/schedule/series.js';
import { createZone } from '../../../server/src/features/schedule/zone.js';
import { getEventDetail, listLaterEvents, requireCalendar } from './eventRows.js';
import {
  findEventExpense,
  insertExpense,
  listEventPayments,
  listPayments,
  removeExpense,
  replaceExpense,
  waiveUnpaidLines,
} from './expenseRows.js';
import { addNotices } from './notifications.js';
import { createOnce, listRows } from './store.js';
import { TIME_ZONE, zone } from './zone.js';

/** Returns the `{calendar, zone, actor}` that the event rules take, or throws 404 or 403. */
export const getWriteScope = ({ store, clock }, userId, calendarId) => {
  const calendar = requireCalendar(store, userId, calendarId);
  if (!canEditEvents(calendar)) throw commonErrors.forbidden();
  return { calendar, zone, actor: { userId, now: clock.now() } };
};

const checkMonthCapacity = (store, events, calendar) => {
  const storedEvents = listRows(store.events).filter(
    ({ calendarId }) => calendarId === calendar.id,
  );
  const monthsByEventId = new Map(
    [...storedEvents, ...events].map((event) => [event.id, getEventMonth(event, zone)]),
  );
  const months = listRows(monthsByEventId);
  for (const month of new Set(months)) {
    assertMonthCapacity(months.filter((other) => other === month).length);
  }
};

/** `input` creates or edits the expense, null deletes it, and undefined syncs its due date. */
const saveEventExpense = (store, event, input, { calendar, actor }) => {
  const stored = findEventExpense(store, event.id);
  const eventDate = getEventDate(event, zone);
  if (!stored) {
    if (!input) return null;
    return createOnce(store, null, (id) => {
      const values = { ...input, id, teamId: calendar.teamId, eventId: event.id };
      insertExpense(store, buildExpense(values, eventDate, actor));
    });
  }
  if (input === null) removeExpense(store, stored.id);
  else replaceExpense(store, syncExpenseWithEvent(stored, input ?? {}, eventDate, actor.now));
  return stored.id;
};

const notifyEventChange = ({ live }, { teamId, ownerId }, eventId, expenseId) => {
  if (teamId) live.notifyTeam(teamId, 'schedule', eventId);
  else live.notifyUser(ownerId, 'schedule', eventId);
  if (expenseId) live.notifyTeam(teamId, 'fees', expenseId);
};

/** There is no rollback, so the caller first runs every check that can throw. */
const storeRevisions = (context, revisions, expenseInput, scope) => {
  const { store } = context;
  for (const { before, after } of revisions) {
    const event = after ?? before;
    const expenseId = saveEventExpense(store, event, expenseInput, scope);
    if (after) store.events.set(event.id, event);
    else store.events.delete(event.id);
    notifyEventChange(context, scope.calendar, event.id, expenseId);
  }
  const notice = buildEventNotice(revisions, scope);
  if (notice) addNotices(store, notice, scope.actor);
};

const checkExpenseDeletion = (store, events, confirmation) => {
  const expenses = events.map(({ id }) => findEventExpense(store, id)).filter(Boolean);
  assertDeletionConfirmed(
    expenses.flatMap(({ id }) => listPayments(store, id)),
    confirmation,
  );
};

const beginSeriesWrite = (context, { userId, params, query }) => {
  const { andLater, timeZone = TIME_ZONE, ...confirmation } = query;
  const callerZone = createZone(timeZone);
  const stored = requireFound(context.store.events.get(params.id));
  return {
    scope: { ...getWriteScope(context, userId, stored.calendarId), confirmation, callerZone },
    events: [stored, ...(andLater ? listLaterEvents(context.store, stored) : [])],
  };
};

export const createEvent = (context, { userId, body }) => {
  const eventId = createOnce(context.store, body.id, (id) => {
    const scope = getWriteScope(context, userId, body.calendarId);
    const events = buildSeries({ ...body, id }, scope, randomUUID);
    const revisions = events.map((after) => ({ after }));
    checkMonthCapacity(context.store, events, scope.calendar);
    for (const event of events) context.store.answersByEventId.set(event.id, new Map());
    storeRevisions(context, revisions, body.expense, scope);
  });
  return getEventDetail(context.store, userId, eventId);
};

export const updateEvent = (context, request) => {
  const { userId, params, body } = request;
  const { scope, events } = beginSeriesWrite(context, request);
  const revisions = applySeriesChanges(events, body, scope);
  const changedEvents = revisions.map(({ after }) => after);
  checkMonthCapacity(context.store, changedEvents, scope.calendar);
  if (body.expense === null) checkExpenseDeletion(context.store, changedEvents, scope.confirmation);
  storeRevisions(context, revisions, body.expense, scope);
  return getEventDetail(context.store, userId, params.id);
};

export const deleteEvent = (context, request) => {
  const { scope, events } = beginSeriesWrite(context, request);
  const revisions = events.map((before) => ({ before }));
  checkExpenseDeletion(context.store, events, scope.confirmation);
  storeRevisions(context, revisions, null, scope);
};

const setCancellation = (context, { userId, params }, cancellation) => {
  const before = requireFound(context.store.events.get(params.id));
  const scope = getWriteScope(context, userId, before.calendarId);
  const after = applyCancellation(before, cancellation, scope.actor.now);
  if (cancellation?.waiveFees) {
    waiveUnpaidLines(context.store, listEventPayments(context.store, params.id));
  }
  storeRevisions(context, [{ before, after }], undefined, scope);
  return getEventDetail(context.store, userId, params.id);
};

export const cancelEvent = (context, request) => setCancellation(context, request, request.body);

export const restoreEvent = (context, request) => setCancellation(context, request, null);
