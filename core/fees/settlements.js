import { applyPaymentChanges, isUnpaid } from './payments.js';

const formatLineKey = ({ expenseId, userId }) => `${expenseId} ${userId}`;

/**
 * Returns, marked paid, those of `payments` that are still as `settlement.lines` showed them:
 * unpaid and of the same amount.
 */
export const settlePayments = (payments, { lines, method }, actor) => {
  const shownAmounts = new Map(lines.map((line) => [formatLineKey(line), line.amount]));
  return payments
    .filter(isUnpaid)
    .filter((payment) => shownAmounts.get(formatLineKey(payment)) === payment.amount)
    .map((payment) => applyPaymentChanges(payment, { status: 'paid', method }, actor));
};

/** Returns, marked unpaid, those of `payments` that `actor` marked paid at `paidAt`. */
export const revertSettledPayments = (payments, { paidAt }, actor) =>
  payments
    .filter((payment) => payment.paidAt === paidAt && payment.markedBy === actor.userId)
    .map((payment) => applyPaymentChanges(payment, { status: 'unpaid' }, actor));
