import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPayment } from './payments.js';
import { splitPayments } from './split.js';

const UNPAID = buildPayment({ id: 'expense', amount: 500 }, 'mei');
const PAID = { ...UNPAID, status: 'paid' };

test('1,000 among three is 334, 333, 333', () => {
  const shares = splitPayments([UNPAID, UNPAID, UNPAID], 1000);
  assert.deepEqual(
    shares.map(({ amount }) => amount),
    [334, 333, 333],
  );
});

test('paid and custom amounts count toward the total, and waived lines do not', () => {
  const student = { ...UNPAID, amount: 200, hasCustomAmount: true };
  const waived = { ...UNPAID, status: 'waived' };
  const shares = splitPayments([PAID, student, waived, UNPAID, UNPAID], 2001);
  assert.deepEqual(
    shares.map(({ amount }) => amount),
    [651, 650],
  );
});

test('a total that leaves a line nothing is refused with the minimum', () => {
  assert.throws(() => splitPayments([PAID, UNPAID], 500), {
    code: 'splitTooSmall',
    details: { minTotal: 501 },
  });
});

test('a split without unpaid lines is refused', () => {
  assert.throws(() => splitPayments([PAID], 1000), { code: 'nothingToSplit' });
});
