import { randomUUID } from 'node:crypto';
import { requireFound } from '@takkyu/core/common/errors.js';
import {
  applyCancellation,
  getEventInstants,
  getEventMonth,
} from '@takkyu/core/schedule/events.js';
import { applySeriesChanges, buildSeries } from '@takkyu/core/schedule/series.js';
import { buildRoster, countAnswers } from '@takkyu/core/schedule/tally.js';
import { createOnce, reserveIds } from '../../platform/createOnce.js';
import { findExpenseDetail } from '../fees/service.js';
import { waiveUnpaidLines } from '../fees/waivers.js';
import { listMemberAnswers } from './attendanceQueries.js';
import { saveEventExpenses } from './eventExpenses.js';
import { addEventNotices, checkMonthCapacity, saveEvents } from './eventWrites.js';
import * as queries from './queries.js';
import { listVisitors } from './visitorQueries.js';
import { beginCalendarWrite, beginEventWrite } from './writeScope.js';
import { createZone } from './zone.js';

const notifyEventChange = ({ live }, userId, { id, teamId, expenseId }) => {
  if (teamId) live.notifyTeam(teamId, 'schedule', id);
  else live.notifyUser(userId, 'schedule', id);
  if (expenseId) live.notifyTeam(teamId, 'fees', expenseId);
};

const getAttendance = async ({ db, settings }, event) => {
  if (!event.attendanceEnabled) return { roster: [], tally: null };
  const { endsAt } = getEventInstants(event, createZone(settings.TIME_ZONE));
  const roster = buildRoster(await listMemberAnswers(db, event), endsAt);
  return { roster, tally: countAnswers(roster) };
};

export const listEventsAsJson = ({ db }, userId, range) =>
  queries.listEventsAsJson(db, userId, range);

export const getEvent = async (context, userId, eventId) => {
  const event = requireFound(await queries.findEvent(context.db, userId, eventId));
  const [attendance, expense, visitors, laterCount] = await Promise.all([
    getAttendance(context, event),
    event.expenseId && findExpenseDetail(context, userId, event.expenseId),
    event.visitorCount > 0 ? listVisitors(context.db, eventId) : [],
    event.seriesId ? queries.countLaterEvents(context.db, eventId) : 0,
  ]);
  return { ...event, ...attendance, expense, visitors, laterCount };
};

export const createEvent = async (context, userId, input) => {
  const eventId = await createOnce(context.db, input.id, async (tx, id) => {
    const scope = await beginCalendarWrite(tx, context, userId, input.calendarId);
    const events = buildSeries({ ...input, id }, scope, randomUUID);
    const revisions = events.map((after) => ({ after }));
    await reserveIds(tx, events);
    await saveEvents(tx, events, scope);
    await checkMonthCapacity(tx, events, scope);
    await saveEventExpenses(tx, events, input.expense, scope);
    await addEventNotices(tx, revisions, scope);
  });
  const detail = await getEvent(context, userId, eventId);
  notifyEventChange(context, userId, detail);
  return detail;
};

/** Like `beginEventWrite`. `events` are the event and, with `andLater`, the rest of its series. */
const beginSeriesWrite = async (tx, context, userId, eventId, options) => {
  const { andLater, timeZone = context.settings.TIME_ZONE, ...confirmation } = options;
  const callerZone = createZone(timeZone);
  const { scope, stored } = await beginEventWrite(tx, context, userId, eventId);
  const laterEvents = andLater ? await queries.listLaterEvents(tx, userId, eventId) : [];
  return { scope: { ...scope, confirmation, callerZone }, events: [stored, ...laterEvents] };
};

export const updateEvent = async (context, userId, eventId, changes, options = {}) => {
  const savedEvents = await context.db.runTransaction(async (tx) => {
    const { scope, events } = await beginSeriesWrite(tx, context, userId, eventId, options);
    const revisions = applySeriesChanges(events, changes, scope);
    const changedEvents = revisions.map(({ after }) => after);
    const eventsInNewMonth = revisions
      .filter(
        ({ before, after }) =>
          getEventMonth(before, scope.zone) !== getEventMonth(after, scope.zone),
      )
      .map(({ after }) => after);
    await saveEvents(tx, changedEvents, scope);
    await checkMonthCapacity(tx, eventsInNewMonth, scope);
    await addEventNotices(tx, revisions, scope);
    return saveEventExpenses(tx, changedEvents, changes.expense, scope);
  });
  for (const event of savedEvents) notifyEventChange(context, userId, event);
  return getEvent(context, userId, eventId);
};

export const deleteEvent = async (context, userId, eventId, options) => {
  const deletedEvents = await context.db.runTransaction(async (tx) => {
    const { scope, events } = await beginSeriesWrite(tx, context, userId, eventId, options);
    const revisions = events.map((before) => ({ before }));
    await saveEventExpenses(tx, events, null, scope);
    await queries.deleteEvents(tx, events);
    await addEventNotices(tx, revisions, scope);
    return events;
  });
  for (const event of deletedEvents) notifyEventChange(context, userId, event);
};

/** Cancels the event with `{reason, waiveFees}`, or restores it if `cancellation` is null. */
export const setCancellation = async (context, userId, eventId, cancellation) => {
  const savedEvent = await context.db.runTransaction(async (tx) => {
    const { scope, stored } = await beginEventWrite(tx, context, userId, eventId);
    const event = applyCancellation(stored, cancellation, scope.actor.now);
    await saveEvents(tx, [event], scope);
    if (cancellation?.waiveFees && event.expenseId) {
      await waiveUnpaidLines(tx, { id: event.expenseId, teamId: event.teamId }, scope.actor);
    }
    await addEventNotices(tx, [{ before: stored, after: event }], scope);
    return event;
  });
  notifyEventChange(context, userId, savedEvent);
  return getEvent(context, userId, eventId);
};
