import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergePayments } from './expenses.js';
import { buildPayment } from './payments.js';

const buildLine = (userId) => buildPayment({ id: 'expense', amount: 1000 }, userId);

const EXPENSE = {
  payments: ['aoi', 'mei'].map(buildLine),
  membersWithoutLine: [{ userId: 'haru' }],
};
const PAID_LINE = { ...buildLine('aoi'), status: 'paid' };

test('a merged line keeps its index', () => {
  assert.deepEqual(mergePayments(EXPENSE, [PAID_LINE]).payments, [PAID_LINE, buildLine('mei')]);
});

test('merging a line updates the totals', () => {
  const { paidCount, collected, outstanding } = mergePayments(EXPENSE, [PAID_LINE]);
  assert.deepEqual(
    { paidCount, collected, outstanding },
    { paidCount: 1, collected: 1000, outstanding: 1000 },
  );
});

test('merging a new line removes its member from membersWithoutLine', () => {
  assert.deepEqual(mergePayments(EXPENSE, [buildLine('haru')]).membersWithoutLine, []);
});
