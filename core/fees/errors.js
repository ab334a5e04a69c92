import { defineErrors } from '../common/ApiError.js';

export const feeErrors = defineErrors({
  paidInFuture: [400, 'paidAt is more than 24 hours after the current time.'],
  confirmationNeeded: [
    409,
    'Deleting paid lines requires confirm=true, and any paidAmount must equal their sum.',
  ],
  eventHasExpense: [409, 'The event identified by eventId already has an expense.'],
  nothingToSplit: [409, 'The expense has no unpaid line without a custom amount.'],
  splitTooSmall: [409, 'total leaves less than 1 yen for a line.'],
});
