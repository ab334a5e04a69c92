import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateInput } from '../common/validation.js';
import { eventExpenseFormSchema, eventExpenseSchema } from './schemas.js';

const validateAmount = (schema, amount) => validateInput(schema, { label: 'Gym', amount }).amount;
const OUT_OF_RANGE = { code: 'outOfRange', min: 1, max: 1_000_000 };

for (const typedText of [
  '1,000',
  '１０００',
  '¥1000',
  '￥１，０００',
  '1000円',
  '　1 000 円',
  '1、000',
  '¥1,000-',
  '\\1000',
  '\u200B1000',
]) {
  test(`a form reads ${JSON.stringify(typedText)} as 1000 yen`, () => {
    assert.equal(validateAmount(eventExpenseFormSchema, typedText), 1000);
  });
}

for (const [typedText, expected] of [
  ['10.5', { code: 'amountNotWhole' }],
  ['1.000', { code: 'amountNotWhole' }],
  ['-500', { code: 'amountNegative' }],
  ['ー５００', { code: 'amountNegative' }],
  ['1e3', { code: 'amountNotNumber' }],
  ['1,00', { code: 'amountNotNumber' }],
  ['10 5', { code: 'amountNotNumber' }],
  ['', { code: 'required' }],
  ['　', { code: 'required' }],
  ['0', OUT_OF_RANGE],
  ['1,000,001', OUT_OF_RANGE],
]) {
  test(`a form rejects ${JSON.stringify(typedText)} with ${expected.code}`, () => {
    assert.throws(() => validateAmount(eventExpenseFormSchema, typedText), {
      fields: { amount: expected },
    });
  });
}

test('the amount range includes 1 and 1,000,000', () => {
  assert.equal(validateAmount(eventExpenseSchema, 1), 1);
  assert.equal(validateAmount(eventExpenseSchema, 1_000_000), 1_000_000);
});

test('the API schema rejects an amount given as text', () => {
  assert.throws(() => validateAmount(eventExpenseSchema, '1000'), {
    fields: { amount: { code: 'invalid' } },
  });
});
