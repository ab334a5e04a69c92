/**
 * Writes shared by the expense routes and the event routes. `expenses` is a non-empty list from
 * one team, whose lock the caller holds.
 */
import {
  assertDeletionConfirmed,
  buildPayment,
  repricePayments,
} from '@takkyu/core/fees/payments.js';
import { listMembers } from '../teams/queries.js';
import {
  deletePayments,
  listPaymentsOfExpenses,
  retainPaidPayments,
  savePayments,
} from './paymentQueries.js';
import { deleteExpenses, listRepricedExpenses, saveExpenses } from './queries.js';

const listIds = (expenses) => expenses.map(({ id }) => id);

export const insertExpensesWithPayments = async (tx, expenses, actor) => {
  const [{ teamId }] = expenses;
  await saveExpenses(tx, expenses);
  const members = await listMembers(tx, teamId);
  const payments = expenses.flatMap((expense) =>
    members.map(({ userId }) => buildPayment(expense, userId)),
  );
  await savePayments(tx, payments, { teamId, action: 'created', actor });
};

export const updateExpensesWithPayments = async (tx, expenses, actor) => {
  const [{ teamId }] = expenses;
  // The shares of a split differ from the expense's amount, and must survive other edits.
  const repricedExpenses = await listRepricedExpenses(tx, expenses);
  await saveExpenses(tx, expenses);
  if (repricedExpenses.length === 0) return;
  const stored = await listPaymentsOfExpenses(tx, teamId, listIds(repricedExpenses));
  const payments = repricedExpenses.flatMap(({ id, amount }) => {
    const ownPayments = stored.filter(({ expenseId }) => expenseId === id);
    return repricePayments(ownPayments, amount);
  });
  await savePayments(tx, payments, { teamId, action: 'repriced', actor });
};

/** One confirmation covers the paid lines of all `expenses`. */
export const deleteExpensesWithPayments = async (tx, expenses, actor, confirmation) => {
  const [{ teamId }] = expenses;
  const expenseIds = listIds(expenses);
  assertDeletionConfirmed(await listPaymentsOfExpenses(tx, teamId, expenseIds), confirmation);
  if (!confirmation.refunded) await retainPaidPayments(tx, expenseIds);
  await deletePayments(tx, teamId, expenseIds, actor);
  await deleteExpenses(tx, expenseIds);
};
