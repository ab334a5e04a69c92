/** The expense steps of an event write. The caller holds the calendar's lock. */
import { randomUUID } from 'node:crypto';
import { buildExpense, syncExpenseWithEvent } from '@takkyu/core/fees/expenses.js';
import { getEventDate } from '@takkyu/core/schedule/events.js';
import { reserveIds } from '../../platform/createOnce.js';
import * as expenseWrites from '../fees/expenseWrites.js';
import { listExpensesByIds } from '../fees/queries.js';

const createExpenses = async (tx, events, input, { calendar, zone, actor }) => {
  const expenses = events.map((event) => {
    const values = { ...input, id: event.expenseId, teamId: calendar.teamId, eventId: event.id };
    return buildExpense(values, getEventDate(event, zone), actor);
  });
  await reserveIds(tx, expenses);
  await expenseWrites.insertExpensesWithPayments(tx, expenses, actor);
};

const updateExpenses = async (tx, events, changes, { zone, actor }) => {
  const expenseIds = events.map(({ expenseId }) => expenseId);
  const storedExpenses = await listExpensesByIds(tx, actor.userId, expenseIds);
  const expenses = events.flatMap((event) => {
    const stored = storedExpenses.find(({ id }) => id === event.expenseId);
    const expense = syncExpenseWithEvent(stored, changes, getEventDate(event, zone), actor.now);
    return expense === stored ? [] : [expense];
  });
  if (expenses.length > 0) await expenseWrites.updateExpensesWithPayments(tx, expenses, actor);
};

const deleteExpenses = (tx, events, { actor, confirmation }) => {
  const expenses = events.map(({ expenseId, teamId }) => ({ id: expenseId, teamId }));
  return expenseWrites.deleteExpensesWithPayments(tx, expenses, actor, confirmation);
};

/**
 * Applies a request's `expense` field to `events`: `{label, amount}` creates or edits each one's
 * expense, null deletes it, and undefined only updates its due date. Resolves to the events with
 * the affected `expenseId`.
 */
export const saveEventExpenses = async (tx, events, input, scope) => {
  const billedEvents = events.filter(({ expenseId }) => expenseId);
  if (billedEvents.length > 0) {
    if (input === null) await deleteExpenses(tx, billedEvents, scope);
    else await updateExpenses(tx, billedEvents, input ?? {}, scope);
  }
  if (!input || billedEvents.length === events.length) return events;

  const newlyBilledEvents = events
    .filter(({ expenseId }) => !expenseId)
    .map((event) => ({ ...event, expenseId: randomUUID() }));
  await createExpenses(tx, newlyBilledEvents, input, scope);
  return [...billedEvents, ...newlyBilledEvents];
};
