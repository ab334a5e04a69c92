/** The steps of an event write. The caller holds the calendar's lock. */
import { randomUUID } from 'node:crypto';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { buildExpense, syncExpenseWithEvent } from '@takkyu/core/fees/expenses.js';
import { getAnswersCloseAt } from '@takkyu/core/schedule/attendance.js';
import {
  assertMonthCapacity,
  getEventDate,
  getEventInstants,
  getEventMonth,
} from '@takkyu/core/schedule/events.js';
import { buildEventNotice } from '@takkyu/core/schedule/notices.js';
import * as expenseWrites from '../fees/expenseWrites.js';
import { findExpense, reserveExpenseId } from '../fees/queries.js';
import { addNotices } from '../notifications/queries.js';
import * as queries from './queries.js';

export const checkMonthCapacity = async (tx, event, zone) => {
  const month = getEventMonth(event, zone);
  const range = { from: zone.toInstant(month), to: zone.toInstant(getMonthStart(month, 1)) };
  assertMonthCapacity(await queries.countEventsStartingIn(tx, event.calendarId, range));
};

export const saveEvent = (tx, event, zone) =>
  queries.upsertEvent(tx, {
    ...event,
    ...getEventInstants(event, zone),
    answersCloseAt: getAnswersCloseAt(event, zone),
  });

/** `versions` is the event's `{before, after}`, as `buildEventNotice` takes it. */
export const addEventNotices = async (tx, versions, scope) => {
  const notice = buildEventNotice(versions, scope);
  if (notice) await addNotices(tx, notice, scope.actor);
};

/**
 * Applies a request's `expense` field: `{label, amount}` creates or edits the event's expense, null
 * deletes it, and undefined only updates its due date. Resolves to the affected expense's id.
 */
export const saveEventExpense = async (tx, event, input, { calendar, zone, actor, confirm }) => {
  const eventDate = getEventDate(event, zone);
  if (!event.expenseId) {
    if (!input) return null;
    const values = { ...input, id: randomUUID(), teamId: calendar.teamId, eventId: event.id };
    await reserveExpenseId(tx, values.id);
    await expenseWrites.insertExpenseWithPayments(
      tx,
      buildExpense(values, eventDate, actor),
      actor,
    );
    return values.id;
  }

  const stored = await findExpense(tx, actor.userId, event.expenseId);
  if (input === null) {
    await expenseWrites.deleteExpenseWithPayments(tx, stored, actor, { confirm });
  } else {
    const expense = syncExpenseWithEvent(stored, input ?? {}, eventDate, actor.now);
    if (expense !== stored) await expenseWrites.updateExpenseWithPayments(tx, expense, actor);
  }
  return stored.id;
};
