// Of two lines for one expense, the one whose status is earlier in this list is kept.
const STATUS_PRECEDENCE = ['paid', 'waived', 'unpaid'];

const pickPayment = (accountPayment, memberPayment) => {
  if (accountPayment.status === memberPayment.status) {
    const hasOnlyCustomAmount = memberPayment.hasCustomAmount && !accountPayment.hasCustomAmount;
    return hasOnlyCustomAmount ? memberPayment : accountPayment;
  }
  const getRank = ({ status }) => STATUS_PRECEDENCE.indexOf(status);
  return getRank(memberPayment) < getRank(accountPayment) ? memberPayment : accountPayment;
};

/** Merges the lines that an account and the member being linked to it have for one expense. */
export const mergeLinkedPayments = (accountPayment, memberPayment) => {
  const notes = new Set([accountPayment.note, memberPayment.note].filter(Boolean));
  const note = Array.from(notes).join('\n');
  if (accountPayment.status === 'paid' && memberPayment.status === 'paid') {
    const amount = accountPayment.amount + memberPayment.amount;
    return { ...accountPayment, amount, hasCustomAmount: true, note };
  }
  return { ...pickPayment(accountPayment, memberPayment), note };
};
