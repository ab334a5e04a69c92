import { requireFound } from '@takkyu/core/common/errors.js';
import {
  applyEventChanges,
  buildEvent,
  getEventInstants,
  getEventMonth,
} from '@takkyu/core/schedule/events.js';
import { buildRoster, countAnswers } from '@takkyu/core/schedule/tally.js';
import { createOnce } from '../../platform/createOnce.js';
import { toSinglePage } from '../../platform/pagination.js';
import { toZonedDay, toZonedInstant } from '../../platform/timeZone.js';
import { findExpenseDetail } from '../fees/service.js';
import { listMemberAnswers } from './attendanceQueries.js';
import { lockEditableCalendar } from './calendars.js';
import { addEventNotices, checkMonthCapacity, saveEvent, saveEventExpense } from './eventWrites.js';
import * as queries from './queries.js';
import { listVisitors } from './visitorQueries.js';

const createZone = ({ TIME_ZONE }) => ({
  toDay: (instant) => toZonedDay(instant, TIME_ZONE),
  toInstant: (day) => toZonedInstant(day, TIME_ZONE),
});

/** Locks the calendar and resolves to the `{calendar, zone, actor}` that the event rules take. */
const beginCalendarWrite = async (tx, { clock, settings }, userId, calendarId) => ({
  calendar: await lockEditableCalendar(tx, userId, calendarId),
  zone: createZone(settings),
  actor: { userId, now: clock.now() },
});

/** Like `beginCalendarWrite`, and also reads the event under the lock as `stored`. */
const beginEventWrite = async (tx, context, userId, eventId) => {
  const calendarId = requireFound(await queries.findCalendarId(tx, eventId));
  const scope = await beginCalendarWrite(tx, context, userId, calendarId);
  return { scope, stored: requireFound(await queries.findEvent(tx, userId, eventId)) };
};

const notifyEventChange = ({ live }, userId, { id, teamId, expenseId }) => {
  if (teamId) live.notifyTeam(teamId, 'schedule', id);
  else live.notifyUser(userId, 'schedule', id);
  if (expenseId) live.notifyTeam(teamId, 'fees', expenseId);
};

const getAttendance = async ({ db, settings }, event) => {
  if (!event.attendanceEnabled) return { roster: [], tally: null };
  const { endsAt } = getEventInstants(event, createZone(settings));
  const roster = buildRoster(await listMemberAnswers(db, event), endsAt);
  return { roster, tally: countAnswers(roster) };
};

export const listEvents = async ({ db }, userId, range) =>
  toSinglePage(await queries.listEvents(db, userId, range));

export const getEvent = async (context, userId, eventId) => {
  const event = requireFound(await queries.findEvent(context.db, userId, eventId));
  const [attendance, expense, visitors] = await Promise.all([
    getAttendance(context, event),
    event.expenseId && findExpenseDetail(context, userId, event.expenseId),
    event.visitorCount > 0 ? listVisitors(context.db, eventId) : [],
  ]);
  return { ...event, ...attendance, expense, visitors };
};

export const createEvent = async (context, userId, input) => {
  const eventId = await createOnce(context.db, input.id, async (tx, id) => {
    const scope = await beginCalendarWrite(tx, context, userId, input.calendarId);
    const event = buildEvent({ ...input, id }, scope);
    await checkMonthCapacity(tx, event, scope.zone);
    await saveEvent(tx, event, scope.zone);
    await saveEventExpense(tx, event, input.expense, scope);
    await addEventNotices(tx, { after: event }, scope);
  });
  const detail = await getEvent(context, userId, eventId);
  notifyEventChange(context, userId, detail);
  return detail;
};

export const updateEvent = async (context, userId, eventId, changes, { confirm } = {}) => {
  const updated = await context.db.runTransaction(async (tx) => {
    const { scope, stored } = await beginEventWrite(tx, context, userId, eventId);
    const event = applyEventChanges(stored, changes, scope);
    if (getEventMonth(event, scope.zone) !== getEventMonth(stored, scope.zone)) {
      await checkMonthCapacity(tx, event, scope.zone);
    }
    await saveEvent(tx, event, scope.zone);
    const expenseId = await saveEventExpense(tx, event, changes.expense, { ...scope, confirm });
    await addEventNotices(tx, { before: stored, after: event }, scope);
    return { ...event, expenseId };
  });
  notifyEventChange(context, userId, updated);
  return getEvent(context, userId, eventId);
};

export const deleteEvent = async (context, userId, eventId, { confirm }) => {
  const deleted = await context.db.runTransaction(async (tx) => {
    const { scope, stored } = await beginEventWrite(tx, context, userId, eventId);
    await saveEventExpense(tx, stored, null, { ...scope, confirm });
    await queries.deleteEvent(tx, eventId);
    await addEventNotices(tx, { before: stored }, scope);
    return stored;
  });
  notifyEventChange(context, userId, deleted);
};
