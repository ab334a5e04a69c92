import { mixed } from 'yup';
import { defineRule, integer } from '../common/fields.js';
import { normalizeNumericText, normalizeWidth } from '../common/text.js';

const MIN_AMOUNT = 1;
export const MAX_AMOUNT = 1_000_000;

// Japanese fonts on Windows render U+005C as ¥, and receipts end an amount with a dash.
const CURRENCY_MARKS = /^[¥\\]|(円|-)$/g;
// Japanese input methods produce 、 for the comma key.
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([,、]\d{3})+)$/;
// Treated as a thousands separator, so `1 000` parses and `10 5` does not.
const SPACE_BETWEEN_DIGITS = /(\d)\s+(?=\d)/g;
const NEGATIVE_NUMBER = /^-¥?\d/;
const DECIMAL_NUMBER = /^[\d,]*[.。]\d+$/;

/** Parses typed text such as `￥１，０００`. Returns `{amount}`, or `{errorCode}` with the cause. */
const parseYen = (typedText) => {
  const groupedText = normalizeWidth(typedText).replace(SPACE_BETWEEN_DIGITS, '$1,');
  const numberText = normalizeNumericText(groupedText).replace(CURRENCY_MARKS, '');
  if (WHOLE_NUMBER.test(numberText)) return { amount: Number(numberText.replace(/\D/g, '')) };
  if (numberText === '') return { errorCode: 'required' };
  if (NEGATIVE_NUMBER.test(numberText)) return { errorCode: 'amountNegative' };
  return { errorCode: DECIMAL_NUMBER.test(numberText) ? 'amountNotWhole' : 'amountNotNumber' };
};

/** The API's amount field: an integer number of yen. */
export const yen = () => integer(MIN_AMOUNT, MAX_AMOUNT);

/** The forms' amount field: typed text, cast to the integer that `yen()` accepts. */
export const typedYen = (min = MIN_AMOUNT, max = MAX_AMOUNT) =>
  mixed()
    .transform((value) => (typeof value === 'string' ? (parseYen(value).amount ?? value) : value))
    .test('parseYen', (value, { createError }) =>
      typeof value === 'string'
        ? createError({ message: { code: parseYen(value).errorCode } })
        : true,
    )
    .test(
      defineRule(
        'outOfRange',
        (value) => typeof value === 'string' || integer(min, max).isValidSync(value),
        { min, max },
      ),
    );
