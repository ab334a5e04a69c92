import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyPaymentChanges,
  buildPayment,
  getExpenseBadge,
  getFeeBadge,
  repricePayments,
} from './payments.js';

const ACTOR = { userId: 'aoi', now: new Date('2027-01-07T03:00:00Z') };
const UNPAID = buildPayment({ id: 'expense', amount: 1000 }, 'mei');
const PAID = {
  ...UNPAID,
  status: 'paid',
  paidAt: '2027-01-05T10:00:00.000Z',
  method: 'cash',
  markedBy: 'kenji',
};

test('marking a line unpaid clears its date and marker', () => {
  assert.deepEqual(applyPaymentChanges(PAID, { status: 'unpaid' }, ACTOR), UNPAID);
});

test('paidAt corrects the date of a paid line and keeps its marker', () => {
  const paidAt = '2027-01-02T00:00:00.000Z';
  assert.deepEqual(applyPaymentChanges(PAID, { status: 'paid', paidAt }, ACTOR), {
    ...PAID,
    paidAt,
  });
});

test('repricing skips paid lines and lines with a custom amount', () => {
  const payments = [UNPAID, PAID, { ...UNPAID, hasCustomAmount: true }];
  assert.deepEqual(repricePayments(payments, 1500), [{ ...UNPAID, amount: 1500 }]);
});

for (const [event, expected] of [
  [{ unpaid: false, owes: false, role: 'admin' }, null],
  [{ unpaid: true, owes: false, role: 'admin' }, 'unpaid'],
  [{ unpaid: true, owes: false, role: 'treasurer' }, 'unpaid'],
  [{ unpaid: true, owes: true, role: 'member' }, 'unpaid'],
  [{ unpaid: true, owes: false, role: 'member' }, 'collecting'],
]) {
  test(`the badge for ${JSON.stringify(event)} is ${expected}`, () => {
    assert.equal(getFeeBadge(event), expected);
  });
}

for (const [expense, expected] of [
  [{ role: 'member', totalCount: 0, unpaid: false }, null],
  [{ role: 'member', totalCount: 1, unpaid: true }, 'unpaid'],
  [{ role: 'member', totalCount: 1, unpaid: false }, 'paid'],
  [{ role: 'treasurer', totalCount: 3, unpaid: false }, 'settled'],
]) {
  test(`the badge of the expense ${JSON.stringify(expense)} is ${expected}`, () => {
    assert.equal(getExpenseBadge(expense), expected);
  });
}

test('a payment date in the future is refused', () => {
  const changes = { paidAt: '2028-01-05T03:00:00.000Z' };
  assert.throws(() => applyPaymentChanges(PAID, changes, ACTOR), { code: 'paidInFuture' });
});
