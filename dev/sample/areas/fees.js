import { addDays, getMonthStart } from '@takkyu/core/common/dates.js';
import { getMonthRange } from '@takkyu/core/common/periods.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { newExpenseSchema, paymentChangesSchema } from '@takkyu/core/fees/schemas.js';
import { getMemberBalance, setPaymentNote } from '../../../server/src/features/fees/balances.js';
import {
  billMonthlyDues,
  createMonthlyDues,
} from '../../../server/src/features/fees/monthlyDues.js';
import { addPayment, updatePayment } from '../../../server/src/features/fees/payments.js';
import {
  createExpense,
  getExpense,
  listExpenses,
} from '../../../server/src/features/fees/service.js';
import { settleLines } from '../../../server/src/features/fees/settlements.js';
import { pickOption } from '../pickOption.js';
import { listMembersBefore, MAIN_TEAM } from './teams.js';

// The long delays leave a few lines of recent expenses unpaid.
const PAYMENT_DELAY_DAYS = [0, 0, 0, 0, 0, 0, 0, 3, 3, 7, 14, 45];
const PAYMENT_NOTES = [...Array(14).fill(''), '領収書お渡し済み', 'ご家族が代わりにお支払い'];
const PAYMENT_METHODS = ['cash', 'cash', 'cash', 'paypay', 'transfer'];
const MONTHLY_DUES = { label: '会費', amount: 1500, dueDay: 31, start: 'thisMonth' };
const PAYMENT_NOTE = '練習のときに現金で会計へお渡しください。PayPayや振込でも受け付けています。';
// Older months are paid in full with one settlement, which keeps seeding fast.
const OPEN_MONTH_COUNT = 3;
// By this day, the newest member and those without accounts have joined the main team.
const LATE_JOINER_DAY_OFFSET = -9;

export const PAST_MONTH_COUNT = 12;

/** Marks, from `collectionDay` on, the lines of an expense that was created on `createdDay`. */
export const planPayments = (sample, team, { getExpenseId, createdDay, collectionDay }) => {
  const { context, timeline, userIds } = sample;
  for (const login of listMembersBefore(timeline, team, createdDay)) {
    const seed = `${login} ${collectionDay}`;
    const paymentDay = addDays(collectionDay, pickOption(PAYMENT_DELAY_DAYS, `payment ${seed}`));
    const note = pickOption(PAYMENT_NOTES, `note ${seed}`);
    const method = pickOption(PAYMENT_METHODS, `method ${login}`);
    const changes = validateInput(paymentChangesSchema, { status: 'paid', method, note });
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

const planDuesMonth = (sample, monthOffset) => {
  const { context, timeline, userIds, teams } = sample;
  const month = getMonthRange(timeline.today, monthOffset);
  let expenseId;
  timeline.addAction(month.from, '00:00', async () => {
    await billMonthlyDues(context);
    const filter = { ...month, teamId: teams.main.id, limit: 200 };
    const { items } = await listExpenses(context, userIds.treasurer, filter);
    expenseId = items.find(({ kind }) => kind === 'membership').id;
  });

  if (monthOffset > -OPEN_MONTH_COUNT) {
    planPayments(sample, MAIN_TEAM, {
      getExpenseId: () => expenseId,
      createdDay: month.from,
      collectionDay: month.from,
    });
    return;
  }
  timeline.addAction(addDays(month.from, 9), '21:15', async () => {
    const { payments } = await getExpense(context, userIds.treasurer, expenseId);
    await settleLines(context, userIds.treasurer, teams.main.id, {
      lines: payments,
      method: 'cash',
    });
  });
};

/** Adds the newest members to each expense not yet due, and a week later settles their arrears. */
const planLateJoiners = ({ context, timeline, userIds, teams }) => {
  const day = addDays(timeline.today, LATE_JOINER_DAY_OFFSET);
  const lateJoinerIds = new Set();
  timeline.addAction(day, '10:00', async () => {
    const filter = { teamId: teams.main.id, from: day, limit: 200 };
    const { items } = await listExpenses(context, userIds.treasurer, filter);
    for (const { id } of items) {
      const { membersWithoutLine } = await getExpense(context, userIds.treasurer, id);
      for (const { userId } of membersWithoutLine) {
        await addPayment(context, userIds.treasurer, id, userId);
        lateJoinerIds.add(userId);
      }
    }
  });
  timeline.addAction(addDays(day, 7), '21:30', async () => {
    const teamId = teams.main.id;
    for (const userId of lateJoinerIds) {
      const { due } = await getMemberBalance(context, userIds.treasurer, teamId, userId);
      await settleLines(context, userIds.treasurer, teamId, { lines: due, method: 'cash' });
    }
  });
};

export const planFees = (sample) => {
  const { context, timeline, userIds, teams } = sample;
  const { today } = timeline;
  timeline.addAction(getMonthStart(today, -PAST_MONTH_COUNT), '00:00', async () => {
    await setPaymentNote(context, userIds.treasurer, teams.main.id, { paymentNote: PAYMENT_NOTE });
    await createMonthlyDues(context, userIds.treasurer, teams.main.id, MONTHLY_DUES);
  });
  for (let monthOffset = -PAST_MONTH_COUNT; monthOffset <= 0; monthOffset += 1) {
    planDuesMonth(sample, monthOffset);
  }
  planExpense(sample, MAIN_TEAM, addDays(today, -12), {
    label: 'ユニフォーム代',
    amount: 4800,
    kind: 'other',
    dueDate: addDays(today, 9),
  });
  planLateJoiners(sample);
};
