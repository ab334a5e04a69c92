import { addDays, getMonthEnd, getMonthStart } from '@takkyu/core/common/dates.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { newExpenseSchema, paymentChangesSchema } from '@takkyu/core/fees/schemas.js';
import { updatePayment } from '../../../server/src/features/fees/payments.js';
import { createExpense } from '../../../server/src/features/fees/service.js';
import { pickOption } from '../pickOption.js';
import { listMembersBefore, MAIN_TEAM } from './teams.js';

// The long delays leave a few lines of recent expenses unpaid.
const PAYMENT_DELAY_DAYS = [0, 0, 0, 0, 0, 0, 0, 3, 3, 7, 14, 45];
const PAYMENT_NOTES = ['', '', '', '', '現金', '振込', '練習のときに手渡し'];

/** Marks, from `collectionDay` on, the lines of an expense that was created on `createdDay`. */
export const planPayments = (sample, team, { getExpenseId, createdDay, collectionDay }) => {
  const { context, timeline, userIds } = sample;
  for (const login of listMembersBefore(timeline, team, createdDay)) {
    const seed = `${login} ${collectionDay}`;
    const paymentDay = addDays(collectionDay, pickOption(PAYMENT_DELAY_DAYS, `payment ${seed}`));
    const note = pickOption(PAYMENT_NOTES, `note ${seed}`);
    const changes = validateInput(paymentChangesSchema, { status: 'paid', note });
    timeline.addAction(paymentDay, '21:15', () =>
      updatePayment(context, userIds[team.treasurer], getExpenseId(), userIds[login], changes),
    );
  }
};

const planExpense = (sample, team, createdDay, fields) => {
  const { context, timeline, userIds, teams } = sample;
  let expense;
  timeline.addAction(createdDay, '09:00', async () => {
    const input = validateInput(newExpenseSchema, { ...fields, teamId: teams[team.key].id });
    expense = await createExpense(context, userIds[team.treasurer], input);
  });
  planPayments(sample, team, {
    getExpenseId: () => expense.id,
    createdDay,
    collectionDay: createdDay,
  });
};

export const planFees = (sample) => {
  const { today } = sample.timeline;
  for (const monthOffset of [-2, -1, 0]) {
    const monthStart = getMonthStart(today, monthOffset);
    planExpense(sample, MAIN_TEAM, addDays(monthStart, -3), {
      label: `${new Date(monthStart).getUTCMonth() + 1}月分 会費`,
      amount: 1500,
      kind: 'membership',
      dueDate: getMonthEnd(monthStart),
    });
  }
  planExpense(sample, MAIN_TEAM, addDays(today, -12), {
    label: 'ユニフォーム代',
    amount: 4800,
    kind: 'other',
    dueDate: addDays(today, 9),
  });
};
