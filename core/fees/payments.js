import { DAY_MS } from '../common/dates.js';
import { handlesFees } from '../teams/roles.js';
import { feeErrors } from './errors.js';

export const isPaid = ({ status }) => status === 'paid';
export const isUnpaid = ({ status }) => status === 'unpaid';
export const isWaived = ({ status }) => status === 'waived';
export const sumAmounts = (payments) => payments.reduce((sum, { amount }) => sum + amount, 0);

export const buildPayment = (expense, userId) => ({
  expenseId: expense.id,
  userId,
  status: 'unpaid',
  amount: expense.amount,
  hasCustomAmount: false,
  paidAt: null,
  method: null,
  markedBy: null,
  note: '',
});

/**
 * Returns `payment` after a PUT by `actor` (`{userId, now}`). A line that is already paid keeps
 * `markedBy`, and keeps `paidAt` and `method` unless `changes` corrects them.
 */
export const applyPaymentChanges = (payment, changes, actor) => {
  const { status = payment.status, note = payment.note, amount = payment.amount } = changes;
  const hasCustomAmount = payment.hasCustomAmount || amount !== payment.amount;
  const changed = { ...payment, status, note, amount, hasCustomAmount };
  if (status !== 'paid') return { ...changed, paidAt: null, method: null, markedBy: null };
  // The margin allows any time of today, which is how a form sends a day.
  if (changes.paidAt && Date.parse(changes.paidAt) > actor.now.getTime() + DAY_MS) {
    throw feeErrors.paidInFuture();
  }
  return {
    ...changed,
    paidAt: changes.paidAt ?? payment.paidAt ?? actor.now.toISOString(),
    method: changes.method ?? payment.method ?? 'cash',
    markedBy: payment.markedBy ?? actor.userId,
  };
};

/** Returns the unpaid lines of `payments`, waived. */
export const waiveUnpaidPayments = (payments) =>
  payments.filter(isUnpaid).map((payment) => ({ ...payment, status: 'waived' }));

/** Returns only the lines that change. A paid line is never waived. */
export const applyWaiverChanges = (payments, { waivedUserIds, restoredUserIds }) => {
  const waivedIds = new Set(waivedUserIds);
  const restoredIds = new Set(restoredUserIds);
  const waived = waiveUnpaidPayments(payments.filter(({ userId }) => waivedIds.has(userId)));
  const restored = payments
    .filter((payment) => isWaived(payment) && restoredIds.has(payment.userId))
    .map((payment) => ({ ...payment, status: 'unpaid' }));
  return [...waived, ...restored];
};

/** Returns only the lines that change when their expense's amount becomes `amount`. */
export const repricePayments = (payments, amount) =>
  payments
    .filter((payment) => !isPaid(payment) && !payment.hasCustomAmount && payment.amount !== amount)
    .map((payment) => ({ ...payment, amount }));

export const filterVisiblePayments = (payments, { userId, role }) =>
  handlesFees(role) ? payments : payments.filter((payment) => payment.userId === userId);

export const summarizePayments = (payments) => ({
  collected: sumAmounts(payments.filter(isPaid)),
  outstanding: sumAmounts(payments.filter(isUnpaid)),
  unpaidCount: payments.filter(isUnpaid).length,
});

export const countPayments = (payments) => ({
  paidCount: payments.filter(isPaid).length,
  totalCount: payments.filter((payment) => !isWaived(payment)).length,
  unpaid: payments.some(isUnpaid),
});

/** Returns an event's badge: "unpaid", "collecting" or null. */
export const getFeeBadge = ({ unpaid, owes, role }) => {
  if (!unpaid) return null;
  return owes || handlesFees(role) ? 'unpaid' : 'collecting';
};

/** Returns an expense's badge: "unpaid", "cancelled", "settled", "paid" or null. */
export const getExpenseBadge = ({ unpaid, eventCancelled, totalCount, role }) => {
  if (totalCount === 0) return null;
  if (unpaid) return 'unpaid';
  if (!handlesFees(role)) return 'paid';
  return eventCancelled ? 'cancelled' : 'settled';
};

/**
 * Throws `confirmationNeeded`, with the paid lines' count and sum, unless `confirmation.confirm`
 * is true and `confirmation.paidAmount`, if present, equals that sum.
 */
export const assertDeletionConfirmed = (payments, confirmation) => {
  const paidPayments = payments.filter(isPaid);
  if (paidPayments.length === 0) return;
  const paidAmount = sumAmounts(paidPayments);
  const { confirm, paidAmount: expectedAmount = paidAmount } = confirmation;
  if (confirm && expectedAmount === paidAmount) return;
  throw feeErrors.confirmationNeeded({ details: { paidCount: paidPayments.length, paidAmount } });
};
