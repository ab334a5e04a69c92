/** Expense reads and writes shared by the fees and schedule routes. */
import { buildExpenseDetail } from '@takkyu/core/fees/expenses.js';
import { buildPayment, repricePayments, waiveUnpaidPayments } from '@takkyu/core/fees/payments.js';
import { getEventDate } from '@takkyu/core/schedule/events.js';
import { findRole, listMembers, getMemberPhotoUrl } from './memberships.js';
import { listRows, sortRows } from './store.js';
import { zone } from './zone.js';

export const findEventExpense = (store, eventId) =>
  listRows(store.expenses).find((expense) => expense.eventId === eventId);

export const listPayments = (store, expenseId) =>
  listRows(store.paymentsByExpenseId.get(expenseId));

export const listEventPayments = (store, eventId) => {
  const expense = findEventExpense(store, eventId);
  return expense ? listPayments(store, expense.id) : [];
};

export const savePayment = (store, payment) =>
  store.paymentsByExpenseId.get(payment.expenseId).set(payment.userId, payment);

export const insertExpense = (store, expense) => {
  store.expenses.set(expense.id, expense);
  store.paymentsByExpenseId.set(expense.id, new Map());
  for (const { userId } of listMembers(store, expense.teamId)) {
    savePayment(store, buildPayment(expense, userId));
  }
};

export const replaceExpense = (store, expense) => {
  const previousAmount = store.expenses.get(expense.id).amount;
  store.expenses.set(expense.id, expense);
  if (expense.amount === previousAmount) return;
  for (const payment of repricePayments(listPayments(store, expense.id), expense.amount)) {
    savePayment(store, payment);
  }
};

export const waiveUnpaidLines = (store, payments) => {
  for (const payment of waiveUnpaidPayments(payments)) savePayment(store, payment);
};

/** The fake has no books, so it retains no paid lines. */
export const removeExpense = (store, expenseId) => {
  store.expenses.delete(expenseId);
  store.paymentsByExpenseId.delete(expenseId);
};

export const serializePayment = (store, payment) => {
  const { displayName } = store.users.get(payment.userId);
  const { teamId } = store.expenses.get(payment.expenseId);
  const photoUrl = getMemberPhotoUrl(store, payment.userId, teamId);
  const markedByName = store.users.get(payment.markedBy)?.displayName ?? null;
  return { ...payment, displayName, photoUrl, markedByName };
};

const serializePayments = (store, team, expenseId) => {
  const rows = listPayments(store, expenseId).map((payment) => ({
    ...serializePayment(store, payment),
    // A visitor has no membership, and sorts last as NULL does in PostgreSQL.
    joinedAt: team.memberships.get(payment.userId)?.joinedAt ?? 'infinity',
  }));
  return sortRows(rows, 'joinedAt', 'displayName', 'userId').map(({ joinedAt, ...row }) => row);
};

export const listAttendees = (store, { teamId, eventId }) => {
  const event = store.events.get(eventId);
  if (!event) return [];
  const answers = store.answersByEventId.get(eventId);
  const members = listMembers(store, teamId).filter(
    ({ userId }) => event.attendanceEnabled && answers.get(userId)?.answer === 'yes',
  );
  const visitors = listRows(store.visitorsByUserId).filter((row) => row.eventId === eventId);
  return [...members, ...visitors].map(({ userId }) => ({
    userId,
    displayName: store.users.get(userId).displayName,
    isVisitor: store.visitorsByUserId.has(userId),
  }));
};

export const serializeExpenseDetail = (store, userId, stored) => {
  const team = store.teams.get(stored.teamId);
  const event = store.events.get(stored.eventId);
  const expense = {
    ...stored,
    role: findRole(store, userId, team.id),
    teamName: team.name,
    teamColor: store.calendars.get(team.calendarId).color,
    eventTitle: event ? event.title : null,
    eventDate: event ? getEventDate(event, zone) : null,
    eventCancelled: Boolean(event?.cancelledAt),
  };
  const payments = serializePayments(store, team, stored.id);
  const members = listMembers(store, team.id);
  const attendees = listAttendees(store, stored);
  return buildExpenseDetail({ expense, payments, members, attendees }, userId);
};
