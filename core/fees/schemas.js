import {
  arrayOf,
  clearableText,
  day,
  id,
  instant,
  integer,
  nonEmpty,
  oneOf,
  pageFields,
  periodFields,
  queryBoolean,
  queryInteger,
  record,
  required,
  text,
} from '../common/fields.js';
import { typedYen, yen } from './amounts.js';
import { LAST_DUE_DAY } from './monthlyDues.js';

export const EXPENSE_KINDS = ['participation', 'membership', 'other'];
export const PAYMENT_STATUSES = ['unpaid', 'paid', 'waived'];
export const PAYMENT_METHODS = ['cash', 'paypay', 'transfer'];

// Keeps a request within the 256 KB body limit.
const MAX_BATCH_SIZE = 2000;

const batchOf = (item, minCount) => required(arrayOf(required(item), minCount, MAX_BATCH_SIZE));

const label = () => text(60);

/** The `expense` field of an event. */
export const eventExpenseSchema = record({ label: required(label()), amount: required(yen()) });

export const eventExpenseFormSchema = eventExpenseSchema.shape({ amount: required(typedYen()) });

export const newExpenseSchema = eventExpenseSchema.shape({
  id: id(),
  teamId: required(id()),
  eventId: id().nullable().default(null),
  dueDate: day().when('eventId', ([eventId], field) => (eventId ? field : required(field))),
  kind: oneOf(EXPENSE_KINDS),
});

export const expenseFormSchema = newExpenseSchema.shape({ amount: required(typedYen()) });

export const expenseChangesSchema = record({
  label: nonEmpty(label()),
  amount: yen(),
  dueDate: day(),
  kind: oneOf(EXPENSE_KINDS),
  updatedAt: instant(),
});

export const expenseQuerySchema = record({
  teamId: id(),
  arrearsOnly: queryBoolean(),
  ...periodFields,
  ...pageFields,
});

export const confirmationQuerySchema = record({
  confirm: queryBoolean(),
  refunded: queryBoolean(),
  paidAmount: queryInteger(0, Number.MAX_SAFE_INTEGER),
});

export const newPaymentSchema = record({ userId: required(id()) });

export const paymentChangesSchema = record({
  // The other fields need no status, so saving one cannot revert another treasurer's mark.
  status: oneOf(PAYMENT_STATUSES).when(['note', 'amount', 'method', 'paidAt'], (values, field) =>
    values.every((value) => value === undefined) ? required(field) : field,
  ),
  note: clearableText(200),
  amount: yen(),
  method: oneOf(PAYMENT_METHODS),
  paidAt: instant().nullable(),
});

export const paymentFormSchema = paymentChangesSchema.shape({ amount: required(typedYen()) });

export const waiverChangesSchema = record({
  waivedUserIds: batchOf(id(), 0),
  restoredUserIds: batchOf(id(), 0),
});

export const splitSchema = record({ total: required(yen()) });

export const splitFormSchema = record({ total: required(typedYen()) });

const lineKeySchema = record({ expenseId: required(id()), userId: required(id()) });

export const settlementSchema = record({
  lines: batchOf(lineKeySchema.shape({ amount: required(yen()) }), 1),
  method: required(oneOf(PAYMENT_METHODS)),
});

export const settlementUndoSchema = record({
  lines: batchOf(lineKeySchema, 1),
  paidAt: required(instant()),
});

export const paymentNoteSchema = record({ paymentNote: clearableText(500).default('') });

// Leaves room for the month within the 60 characters of an expense's label.
const MAX_DUES_LABEL_LENGTH = 40;

export const monthlyDuesSchema = record({
  label: required(text(MAX_DUES_LABEL_LENGTH)),
  amount: required(yen()),
  dueDay: required(integer(1, LAST_DUE_DAY)),
});

export const DUES_STARTS = ['thisMonth', 'nextMonth'];

export const newMonthlyDuesSchema = monthlyDuesSchema.shape({
  id: id(),
  start: oneOf(DUES_STARTS).default('thisMonth'),
});

export const monthlyDuesFormSchema = newMonthlyDuesSchema.shape({ amount: required(typedYen()) });
