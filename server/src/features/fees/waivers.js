import { applyWaiverChanges, waiveUnpaidPayments } from '@takkyu/core/fees/payments.js';
import { listPayments, savePayments } from './paymentQueries.js';
import { lockExpense, publishExpense } from './service.js';

/** Waives every unpaid line of `expense`. The caller holds the team's lock. */
export const waiveUnpaidLines = async (tx, expense, actor) => {
  const payments = waiveUnpaidPayments(await listPayments(tx, expense));
  await savePayments(tx, payments, { teamId: expense.teamId, action: 'updated', actor });
};

/** Waives the line of `userId` if it is unpaid. The caller holds the team's lock. */
export const waiveLine = async (tx, expense, userId, actor) => {
  const changes = { waivedUserIds: [userId], restoredUserIds: [] };
  const payments = applyWaiverChanges(await listPayments(tx, expense), changes);
  await savePayments(tx, payments, { teamId: expense.teamId, action: 'updated', actor });
};

export const changeWaivers = async (context, userId, expenseId, changes) => {
  const actor = { userId, now: context.clock.now() };
  await context.db.runTransaction(async (tx) => {
    const expense = await lockExpense(tx, userId, expenseId);
    const payments = applyWaiverChanges(await listPayments(tx, expense), changes);
    await savePayments(tx, payments, { teamId: expense.teamId, action: 'updated', actor });
  });
  return publishExpense(context, userId, expenseId);
};
