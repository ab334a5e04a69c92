import { isDeepStrictEqual } from 'node:util';
import { requireFound } from '@takkyu/core/common/errors.js';
import { applyPaymentChanges, buildPayment } from '@takkyu/core/fees/payments.js';
import { isMember } from '@takkyu/core/teams/roles.js';
import { toSinglePage } from '../../platform/pagination.js';
import { requireRole } from '../teams/access.js';
import { requireLineAccess } from './access.js';
import { findPayment, listPaymentHistory, savePayments } from './paymentQueries.js';
import { findExpense, listAttendees } from './queries.js';
import { lockExpense, notifyExpenseChange } from './service.js';

/** Adds an unpaid line for a member or a visitor. An existing line is returned unchanged. */
export const addPayment = async (context, userId, expenseId, memberId) => {
  const actor = { userId, now: context.clock.now() };
  const result = await context.db.runTransaction(async (tx) => {
    const expense = await lockExpense(tx, userId, expenseId);
    const attendees = await listAttendees(tx, expense);
    const isAttendee = attendees.some((attendee) => attendee.userId === memberId);
    if (!isAttendee) await requireRole(tx, memberId, expense.teamId, isMember);
    const stored = await findPayment(tx, expense, memberId);
    if (stored) return { expense, payment: stored };
    await savePayments(tx, [buildPayment(expense, memberId)], {
      teamId: expense.teamId,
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
    await savePayments(tx, [payment], { teamId: expense.teamId, action: 'updated', actor });
    return { expense, payment: await findPayment(tx, expense, memberId) };
  });
  notifyExpenseChange(context, result.expense);
  return result.payment;
};

export const getPaymentHistory = async ({ db }, userId, expenseId, memberId) => {
  const expense = requireFound(await findExpense(db, userId, expenseId));
  await requireLineAccess(db, userId, expense.teamId, memberId);
  return toSinglePage(await listPaymentHistory(db, expense, memberId));
};
