import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays } from '@takkyu/core/common/dates.js';
import { sumAmounts } from '@takkyu/core/fees/payments.js';
import { EXPENSE_KINDS } from '@takkyu/core/fees/schemas.js';
import fc from 'fast-check';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const SEED = 20270331;
const RUN_COUNT = 12;
// These cover every generated day, whichever month starts the fiscal year.
const FISCAL_YEARS = [2023, 2024, 2025, 2026];

const selectItem = (items, index) => items[index % items.length];

const createExpense = async (club, { amount, day, index }) => {
  const input = { teamId: club.team.id, label: 'Fee', amount, dueDate: day };
  const { id } = await club.admin.post('/expenses', {
    ...input,
    kind: selectItem(EXPENSE_KINDS, index),
  });
  club.expensePaths.push(`/expenses/${id}`);
};

const updateLine = async (club, { index, lineIndex }, changes) => {
  const path = selectItem(club.expensePaths, index);
  const { userId } = selectItem((await club.admin.get(path)).payments, lineIndex);
  await club.admin.put(`${path}/payments/${userId}`, changes);
};

/** Deletes an expense and creates another, so that the club always has one. */
const replaceExpense = async (club, step, refunded) => {
  const [path] = club.expensePaths.splice(step.index % club.expensePaths.length, 1);
  if (!refunded) club.retainedTotal += (await club.admin.get(path)).collected;
  await club.admin.delete(`${path}?confirm=true&refunded=${refunded}`);
  await createExpense(club, step);
};

const createEntry = async (club, { amount, day }, kind) => {
  await club.admin.post(`${club.booksPath}/entries`, { date: day, kind, amount });
  club.cashbookNet += kind === 'subsidy' ? amount : -amount;
};

const ACTIONS = {
  createExpense,
  markPaid: (club, step) =>
    updateLine(club, step, { status: 'paid', paidAt: `${step.day}T${step.time}+09:00` }),
  markUnpaid: (club, step) => updateLine(club, step, { status: 'unpaid' }),
  waiveLine: (club, step) => updateLine(club, step, { status: 'waived' }),
  repriceLine: (club, step) => updateLine(club, step, { amount: step.amount }),
  repriceExpense: (club, { index, amount }) =>
    club.admin.patch(selectItem(club.expensePaths, index), { amount }),
  deleteRetaining: (club, step) => replaceExpense(club, step, false),
  deleteRefunding: (club, step) => replaceExpense(club, step, true),
  addIncome: (club, step) => createEntry(club, step, 'subsidy'),
  addSpending: (club, step) => createEntry(club, step, 'gymHire'),
  removeMember: async ({ admin, team, removableMembers }) => {
    const member = removableMembers.pop();
    if (member) await admin.delete(`/teams/${team.id}/members/${member.id}`);
  },
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    { arbitrary: fc.constant('markPaid'), weight: 1 },
    { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 2 },
  ),
  index: fc.nat(99),
  lineIndex: fc.nat(2),
  amount: fc.integer({ min: 1, max: 1_000_000 }),
  day: fc.oneof(
    fc.constantFrom('2024-12-31', '2025-01-01', '2025-03-31', '2025-04-01'),
    fc.nat(1000).map((dayCount) => addDays('2024-01-01', dayCount)),
  ),
  time: fc.constantFrom('00:00:00', '12:00:00', '23:59:59.999'),
});

const settingsArbitrary = fc.record({
  fiscalStartMonth: fc.constantFrom(4, 1, 10),
  openingBalance: fc.nat(100_000),
});

const runSteps = async (settings, steps) => {
  const { team, admin, treasurer, member } = await server.createClub();
  const club = {
    team,
    admin,
    booksPath: `/teams/${team.id}/books`,
    removableMembers: [treasurer, member],
    expensePaths: [],
    retainedTotal: 0,
    cashbookNet: 0,
  };
  await admin.put(`${club.booksPath}/settings`, settings);
  await createExpense(club, steps[0]);
  for (const step of steps) await ACTIONS[step.action](club, step);
  return club;
};

const assertBooksReconcile = async (settings, steps) => {
  const { admin, booksPath, retainedTotal, cashbookNet } = await runSteps(settings, steps);
  let previousClosing = settings.openingBalance;
  let feeIncome = 0;
  for (const year of FISCAL_YEARS) {
    const { statement } = await admin.get(`${booksPath}?year=${year}`);
    const { opening, income, spending, closing } = statement;
    assert.equal(closing, opening + income.total - spending.total);
    assert.equal(opening, previousClosing);
    previousClosing = closing;
    feeIncome += sumAmounts(income.kinds.filter(({ kind }) => EXPENSE_KINDS.includes(kind)));
  }
  const { summary } = await admin.get('/expenses');
  assert.equal(feeIncome, summary.collected + retainedTotal);
  assert.equal(previousClosing, settings.openingBalance + feeIncome + cashbookNet);
};

test('the books reconcile with each other and with Fees after any sequence of changes', () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 35 });
  return fc.assert(fc.asyncProperty(settingsArbitrary, stepsArbitrary, assertBooksReconcile), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
});
