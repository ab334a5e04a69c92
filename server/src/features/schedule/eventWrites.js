/** The steps of an event write. The caller holds the calendar's lock. */
import { randomUUID } from 'node:crypto';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { buildExpense, syncExpenseWithEvent } from '@takkyu/core/fees/expenses.js';
import { assertDeletionConfirmed } from '@takkyu/core/fees/payments.js';
import { getAnswersCloseAt } from '@takkyu/core/schedule/attendance.js';
import {
  assertMonthCapacity,
  getEventDate,
  getEventInstants,
  getEventMonth,
} from '@takkyu/core/schedule/events.js';
import { buildEventNotice } from '@takkyu/core/schedule/notices.js';
import { getAutoRequestAt } from '@takkyu/core/schedule/replyRequests.js';
import * as expenseWrites from '../fees/expenseWrites.js';
import { listPayments } from '../fees/paymentQueries.js';
import { findExpense, reserveExpenseId } from '../fees/queries.js';
import { addNotices } from '../notifications/queries.js';
import * as queries from './queries.js';

/** Call it after saving `events`. It throws, which rolls the write back, if a month is over its limit. */
export const checkMonthCapacity = async (tx, events, { calendar, zone }) => {
  if (events.length === 0) return;
  const months = new Set(events.map((event) => getEventMonth(event, zone)));
  const ranges = Array.from(months, (month) => ({
    from: zone.toInstant(month),
    to: zone.toInstant(getMonthStart(month, 1)),
  }));
  for (const { count } of await queries.countEventsStartingIn(tx, calendar.id, ranges)) {
    assertMonthCapacity(count);
  }
};

export const saveEvents = (tx, events, { zone, actor }) => {
  const rows = events.map((event) => {
    const answersCloseAt = getAnswersCloseAt(event, zone);
    return {
      ...event,
      ...getEventInstants(event, zone),
      startDate: event.allDay ? event.start : null,
      endDate: event.allDay ? event.end : null,
      answersCloseAt,
      autoRequestAt: getAutoRequestAt(answersCloseAt, actor.now),
    };
  });
  return queries.upsertEvents(tx, rows);
};

/** `revisions` are as `buildEventNotice` takes them. */
export const addEventNotices = async (tx, revisions, scope) => {
  const notice = buildEventNotice(revisions, scope);
  if (notice) await addNotices(tx, notice, scope.actor);
};

/**
 * Applies a request's `expense` field: `{label, amount}` creates or edits the event's expense, null
 * deletes it, and undefined only updates its due date. Resolves to the affected expense's id.
 */
const saveEventExpense = async (tx, event, input, { calendar, zone, actor, confirmation }) => {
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
    await expenseWrites.deleteExpenseWithPayments(tx, stored, actor, confirmation);
  } else {
    const expense = syncExpenseWithEvent(stored, input ?? {}, eventDate, actor.now);
    if (expense !== stored) await expenseWrites.updateExpenseWithPayments(tx, expense, actor);
  }
  return stored.id;
};

/** One confirmation covers all of `events`, so it must report the paid lines of them all. */
const checkExpenseDeletion = async (tx, events, { confirm }) => {
  const payments = [];
  for (const { expenseId, teamId } of events) {
    if (expenseId) payments.push(...(await listPayments(tx, { id: expenseId, teamId })));
  }
  assertDeletionConfirmed(payments, confirm);
};

/** Runs `saveEventExpense` for each of `events`. Resolves to them with the affected `expenseId`. */
export const saveEventExpenses = async (tx, events, input, scope) => {
  if (input === null && scope.confirmation)
    await checkExpenseDeletion(tx, events, scope.confirmation);
  const savedEvents = [];
  for (const event of events) {
    savedEvents.push({ ...event, expenseId: await saveEventExpense(tx, event, input, scope) });
  }
  return savedEvents;
};
