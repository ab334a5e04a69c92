import {
  clearableText,
  day,
  defineRule,
  id,
  instant,
  integer,
  oneOf,
  pageFields,
  periodFields,
  queryInteger,
  record,
  required,
} from '../common/fields.js';
import { LANGUAGES } from '../common/languages.js';
import { MAX_AMOUNT, typedYen, yen } from '../fees/amounts.js';
import { ENTRY_KINDS } from './kinds.js';

const MAX_OPENING_BALANCE = 100_000_000;

const requireIfPresent = ([sibling], field) => (sibling ? required(field) : field);

/** Either `from` and `to`, or a fiscal `year`, which defaults to the current one. */
export const periodSchema = record({ year: queryInteger(1970, 2198) }).shape(
  {
    from: periodFields.from.when('to', requireIfPresent),
    to: periodFields.to.when('from', requireIfPresent),
  },
  // Tells yup that the two fields depend on each other.
  [['from', 'to']],
);

export const booksQuerySchema = periodSchema.shape(pageFields);

export const csvQuerySchema = periodSchema.shape({ language: oneOf(LANGUAGES).default('ja') });

export const booksSettingsSchema = record({
  fiscalStartMonth: required(integer(1, 12)),
  openingBalance: required(integer(0, MAX_OPENING_BALANCE)),
});

export const booksSettingsFormSchema = booksSettingsSchema.shape({
  openingBalance: required(typedYen(0, MAX_OPENING_BALANCE)),
});

export const entrySchema = record({
  id: id(),
  date: required(day()),
  kind: required(oneOf([...ENTRY_KINDS.spending, ...ENTRY_KINDS.income])),
  label: clearableText(60).default(''),
  amount: required(yen()),
  updatedAt: instant(),
});

export const entryFormSchema = entrySchema.shape({ amount: required(typedYen()) });

/** An entry without a kind. A negative `amount` is spending. */
export const signedEntrySchema = entrySchema.pick(['id', 'date', 'label']).shape({
  amount: required(integer(-MAX_AMOUNT, MAX_AMOUNT)).test(
    defineRule('invalid', (amount) => amount !== 0),
  ),
});
