import { assertNotStale, getNextUpdatedAt } from '../common/versions.js';
import { handlesFees } from '../teams/roles.js';
import { countPayments, filterVisiblePayments, summarizePayments } from './payments.js';

/** Builds an expense from validated `input`. `eventDate` is the day of the event, if it has one. */
export const buildExpense = (input, eventDate, actor) => ({
  ...input,
  kind: input.kind ?? (input.eventId ? 'participation' : 'other'),
  dueDate: input.dueDate ?? eventDate,
  dueDateFollowsEvent: !input.dueDate,
  createdBy: actor.userId,
  updatedAt: actor.now.toISOString(),
});

/** Returns `expense` after a PATCH, or the same object if no value differs. Throws `staleEdit`. */
export const applyExpenseChanges = (expense, changes, now) => {
  assertNotStale(expense, changes);
  const { updatedAt, ...values } = changes;
  if (Object.entries(values).every(([field, value]) => value === expense[field])) return expense;
  const merged = { ...expense, ...values };
  return {
    ...merged,
    dueDateFollowsEvent: expense.dueDateFollowsEvent && merged.dueDate === expense.dueDate,
    updatedAt: getNextUpdatedAt(expense, now),
  };
};

/** Like `applyExpenseChanges`, for an edit of the event, whose day is now `eventDate`. */
export const syncExpenseWithEvent = (expense, changes, eventDate, now) => {
  const changed = applyExpenseChanges(expense, changes, now);
  if (!expense.dueDateFollowsEvent || expense.dueDate === eventDate) return changed;
  return { ...changed, dueDate: eventDate, updatedAt: getNextUpdatedAt(expense, now) };
};

/**
 * Builds the detail that `userId`, whose role is `expense.role`, may see. `attendees` are the
 * event's visitors and the members who answered Yes, as `{userId, displayName, isVisitor}`.
 */
export const buildExpenseDetail = ({ expense, payments, members, attendees = [] }, userId) => {
  const { role } = expense;
  const visiblePayments = filterVisiblePayments(payments, { userId, role });
  const billedUserIds = new Set(payments.map((payment) => payment.userId));
  const visitors = attendees.filter(({ isVisitor }) => isVisitor);
  return {
    ...expense,
    ...countPayments(visiblePayments),
    ...summarizePayments(visiblePayments),
    payments: visiblePayments,
    attendeeIds: handlesFees(role) ? attendees.map((attendee) => attendee.userId).sort() : [],
    membersWithoutLine: handlesFees(role)
      ? [...members, ...visitors].filter((member) => !billedUserIds.has(member.userId))
      : [],
  };
};

/** Returns an expense detail with `changedPayments` replaced or appended, and its totals updated. */
export const mergePayments = (expense, changedPayments) => {
  const paymentsByUserId = new Map(
    [...expense.payments, ...changedPayments].map((payment) => [payment.userId, payment]),
  );
  const payments = [...paymentsByUserId.values()];
  return {
    ...expense,
    ...countPayments(payments),
    ...summarizePayments(payments),
    payments,
    membersWithoutLine: expense.membersWithoutLine.filter(
      ({ userId }) => !paymentsByUserId.has(userId),
    ),
  };
};

/** Returns those of `membersWithoutLine` who attend the event. A cancelled event has none. */
export const listUnbilledAttendees = ({ membersWithoutLine, attendeeIds, eventCancelled }) =>
  eventCancelled ? [] : membersWithoutLine.filter(({ userId }) => attendeeIds.includes(userId));
