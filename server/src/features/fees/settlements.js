import { revertSettledPayments, settlePayments } from '@takkyu/core/fees/settlements.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { runTeamWrite } from '../teams/access.js';
import { listPaymentsByKeys, savePayments } from './paymentQueries.js';

/** Saves the lines that `changePayments(stored, input, actor)` returns, and resolves to them. */
const updateLines = async (context, userId, teamId, input, changePayments) => {
  const actor = { userId, now: context.clock.now() };
  const payments = await runTeamWrite(context.db, userId, teamId, handlesFees, async (tx) => {
    const changed = changePayments(await listPaymentsByKeys(tx, teamId, input.lines), input, actor);
    await savePayments(tx, changed, { teamId, action: 'updated', actor });
    return listPaymentsByKeys(tx, teamId, changed);
  });
  for (const expenseId of new Set(payments.map((payment) => payment.expenseId))) {
    context.live.notifyTeam(teamId, 'fees', expenseId);
  }
  return { payments };
};

export const settleLines = (context, userId, teamId, input) =>
  updateLines(context, userId, teamId, input, settlePayments);

export const undoSettlement = (context, userId, teamId, input) =>
  updateLines(context, userId, teamId, input, revertSettledPayments);
