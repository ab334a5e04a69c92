import { EXPENSE_KINDS } from '../fees/schemas.js';

/** The kinds of cashbook entry, by direction. */
export const ENTRY_KINDS = {
  spending: ['gymHire', 'equipment', 'entryFees', 'otherSpending'],
  income: ['subsidy', 'otherIncome'],
};

/** The rows of a statement, in order. Fee income keeps the kind of its expense. */
export const STATEMENT_KINDS = {
  income: [...EXPENSE_KINDS, ...ENTRY_KINDS.income],
  spending: ENTRY_KINDS.spending,
};

export const getDirection = (kind) => (ENTRY_KINDS.spending.includes(kind) ? 'spending' : 'income');
