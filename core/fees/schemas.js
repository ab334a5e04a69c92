import {
  day,
  id,
  instant,
  nonEmpty,
  oneOf,
  pageFields,
  periodFields,
  queryBoolean,
  record,
  required,
  text,
} from '../common/fields.js';
import { typedYen, yen } from './amounts.js';

export const EXPENSE_KINDS = ['participation', 'membership', 'other'];
export const PAYMENT_STATUSES = ['unpaid', 'paid', 'waived'];
export const PAYMENT_METHODS = ['cash', 'paypay', 'transfer'];

const label = () => text(60);

/** Text that is stored as the empty string when the request clears it with null. */
export const clearableText = (max) => text(max).transform((value) => value ?? '');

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

export const expenseQuerySchema = record({ teamId: id(), ...periodFields, ...pageFields });

export const confirmationQuerySchema = record({
  confirm: queryBoolean(),
  refunded: queryBoolean(),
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
