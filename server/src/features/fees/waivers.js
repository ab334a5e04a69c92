import { waiveUnpaidPayments } from '@takkyu/core/fees/payments.js';
import { listPayments, savePayments } from './paymentQueries.js';
import { findEventExpense } from './queries.js';

/**
 * Waives the unpaid lines of the event's expense. The caller holds the team's lock. Resolves to the
 * expense's id, or to undefined if the event has no expense.
 */
export const waiveEventLines = async (tx, eventId, actor) => {
  const expense = await findEventExpense(tx, eventId);
  if (!expense) return undefined;
  const payments = waiveUnpaidPayments(await listPayments(tx, expense));
  await savePayments(tx, payments, { expense, action: 'updated', actor });
  return expense.id;
};
