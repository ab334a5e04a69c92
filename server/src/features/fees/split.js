import { getNextUpdatedAt } from '@takkyu/core/common/versions.js';
import { isWaived, repricePayments } from '@takkyu/core/fees/payments.js';
import { splitPayments } from '@takkyu/core/fees/split.js';
import { listPayments, savePayments } from './paymentQueries.js';
import { saveExpenses } from './queries.js';
import { bumpEventVersion, lockExpense, publishExpense } from './service.js';

/** The smallest share becomes the expense's amount, and the amount of a line restored later. */
export const splitExpense = async (context, userId, expenseId, { total }) => {
  const actor = { userId, now: context.clock.now() };
  await context.db.runTransaction(async (tx) => {
    const expense = await lockExpense(tx, userId, expenseId);
    const stored = await listPayments(tx, expense);
    const shares = splitPayments(stored, total);
    const { amount } = shares.at(-1);
    const payments = [...shares, ...repricePayments(stored.filter(isWaived), amount)];
    const updatedAt = getNextUpdatedAt(expense, actor.now);
    await saveExpenses(tx, [{ ...expense, amount, updatedAt }]);
    await savePayments(tx, payments, { teamId: expense.teamId, action: 'repriced', actor });
    await bumpEventVersion(tx, expense, actor.now);
  });
  return publishExpense(context, userId, expenseId);
};
