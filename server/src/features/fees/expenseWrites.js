/** Writes shared by the expense routes and the event routes. The caller holds the team's lock. */
import {
  assertDeletionConfirmed,
  buildPayment,
  repricePayments,
} from '@takkyu/core/fees/payments.js';
import { listMembers } from '../teams/queries.js';
import {
  deletePayments,
  listPayments,
  retainPaidPayments,
  savePayments,
} from './paymentQueries.js';
import { deleteExpense, findExpenseAmount, saveExpense } from './queries.js';

export const insertExpenseWithPayments = async (tx, expense, actor) => {
  await saveExpense(tx, expense);
  const members = await listMembers(tx, expense.teamId);
  const payments = members.map(({ userId }) => buildPayment(expense, userId));
  await savePayments(tx, payments, { teamId: expense.teamId, action: 'created', actor });
};

export const updateExpenseWithPayments = async (tx, expense, actor) => {
  const previousAmount = await findExpenseAmount(tx, expense.id);
  await saveExpense(tx, expense);
  // The shares of a split differ from the expense's amount, and must survive other edits.
  if (expense.amount === previousAmount) return;
  const payments = repricePayments(await listPayments(tx, expense), expense.amount);
  await savePayments(tx, payments, { teamId: expense.teamId, action: 'repriced', actor });
};

export const deleteExpenseWithPayments = async (tx, expense, actor, { confirm, refunded }) => {
  assertDeletionConfirmed(await listPayments(tx, expense), confirm);
  if (!refunded) await retainPaidPayments(tx, expense.id);
  await deletePayments(tx, expense, actor);
  await deleteExpense(tx, expense.id);
};
