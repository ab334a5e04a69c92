import { defineErrors } from '../common/ApiError.js';

export const feeErrors = defineErrors({
  paidInFuture: [400, 'paidAt is more than 24 hours after the current time.'],
  confirmationNeeded: [409, 'The expense has paid lines. Repeat the request with confirm=true.'],
  eventHasExpense: [409, 'The event identified by eventId already has an expense.'],
  nothingToSplit: [409, 'The expense has no unpaid line without a custom amount.'],
  splitTooSmall: [409, 'total leaves less than 1 yen for a line.'],
});
