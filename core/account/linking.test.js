import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeLinkedPayments } from './linking.js';

const UNPAID = { status: 'unpaid', amount: 1000, hasCustomAmount: false, method: null, note: '' };
const PAID = { ...UNPAID, status: 'paid', method: 'cash' };
const WAIVED = { ...UNPAID, status: 'waived' };
const DISCOUNTED = { ...UNPAID, amount: 500, hasCustomAmount: true };

const PRECEDENCE_CASES = {
  'a paid line replaces an unpaid one': [PAID, UNPAID],
  'a paid line replaces a waived one': [PAID, WAIVED],
  'a waived line replaces an unpaid one': [WAIVED, UNPAID],
  'a custom amount replaces the default amount': [DISCOUNTED, UNPAID],
};

for (const [title, [expected, replaced]] of Object.entries(PRECEDENCE_CASES)) {
  test(title, () => {
    assert.deepEqual(mergeLinkedPayments(expected, replaced), expected);
    assert.deepEqual(mergeLinkedPayments(replaced, expected), expected);
  });
}

test('both notes are kept', () => {
  assert.equal(mergeLinkedPayments({ ...UNPAID, note: 'A' }, { ...PAID, note: 'B' }).note, 'A\nB');
});
