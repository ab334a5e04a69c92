import { feeErrors } from './errors.js';
import { isUnpaid, isWaived, sumAmounts } from './payments.js';

const takesShare = (payment) => isUnpaid(payment) && !payment.hasCustomAmount;

/** Returns `count` integers that add up to `total`, larger ones first. */
const splitAmount = (total, count) =>
  Array.from(
    { length: count },
    (_, index) => Math.floor(total / count) + (index < total % count ? 1 : 0),
  );

/**
 * Returns the unpaid lines with new amounts, such that all lines that are not waived add up to
 * `total`. Paid lines and lines with a custom amount keep theirs.
 */
export const splitPayments = (payments, total) => {
  const sharing = payments.filter(takesShare);
  if (sharing.length === 0) throw feeErrors.nothingToSplit();

  const fixedTotal = sumAmounts(payments.filter((line) => !takesShare(line) && !isWaived(line)));
  const minTotal = fixedTotal + sharing.length;
  if (total < minTotal) throw feeErrors.splitTooSmall({ details: { minTotal } });

  const shares = splitAmount(total - fixedTotal, sharing.length);
  return sharing.map((payment, index) => ({ ...payment, amount: shares[index] }));
};
