import { isDeepStrictEqual } from 'node:util';
import { requireFound } from '@takkyu/core/common/errors.js';
import { applyPaymentChanges, buildPayment } from '@takkyu/core/fees/payments.js';
import { isMember } from '@takkyu/core/teams/roles.js';
import { requireRole } from '../teams/access.js';
import { findPayment, savePayments } from './paymentQueries.js';
import { lockExpense, notifyExpenseChange } from './service.js';

/** Adds an unpaid line for an active member. An existing line is returned unchanged. */
export const addPayment = async (context, userId, expenseId, memberId) => {
  const actor = { userId, now: context.clock.now() };
  const result = await context.db.runTransaction(async (tx) => {
    const expense = await lockExpense(tx, userId, expenseId);
    await requireRole(tx, memberId, expense.teamId, isMember);
    const stored = await findPayment(tx, expense, memberId);
    if (stored) return { expense, payment: stored };
    await savePayments(tx, [buildPayment(expense, memberId)], {
      expense,
      action: 'created',
      actor,
    });
    return { expense, payment: await findPayment(tx, expense, memberId) };
  });
  notifyExpenseChange(context, result.expense);
  return result.payment;
};

export const updatePayment = async (context, userId, expenseId, memberId, changes) => {
  const actor = { userId, now: context.clock.now() };
  const result = await context.db.runTransaction(async (tx) => {
    const expense = await lockExpense(tx, userId, expenseId);
    const stored = requireFound(await findPayment(tx, expense, memberId));
    const payment = applyPaymentChanges(stored, changes, actor);
    if (isDeepStrictEqual(payment, stored)) return { expense, payment };
    await savePayments(tx, [payment], { expense, action: 'updated', actor });
    return { expense, payment: await findPayment(tx, expense, memberId) };
  });
  notifyExpenseChange(context, result.expense);
  return result.payment;
};
