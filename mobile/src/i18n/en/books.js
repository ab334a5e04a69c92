import { STATEMENT_WORDING } from '@takkyu/core/books/wording.js';

export default {
  ...STATEMENT_WORDING.en,
  title: 'Books',
  balance: 'Balance',
  periods: { year: 'Fiscal year', range: 'Range' },
  fiscalYear: 'Fiscal {{year}}',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  view: 'View',
  views: { statement: 'Statement', cashbook: 'Cashbook' },
  outsideBalance: '{{label}} (not in the balance)',
  paymentCount_one: '{{count}} payment',
  paymentCount_other: '{{count}} payments',
  eventFeeLabel: '{{label}} ({{day}})',
  deletedExpense: 'Fee deleted',
  empty:
    'Nothing in this period. Collected fees appear here by themselves. Add gym hire, balls or other income below.',
  chart: { title: 'By month', month: '{{month}}: income {{income}}, spending {{spending}}' },
  csv: {
    statement: { label: 'Share the statement (CSV)', fileName: 'statement_{{from}}_{{to}}.csv' },
    payments: { label: 'Share who has paid (CSV)', fileName: 'payments_{{from}}_{{to}}.csv' },
  },
  settings: {
    title: 'Books settings',
    openingBalance: 'Starting balance',
    enterOpeningBalance: 'Enter the starting balance',
    openingBalanceHint:
      'What the team had before its first record here. Later years carry over by themselves.',
    fiscalStartMonth: 'Fiscal year starts in',
  },
  entry: {
    create: 'Add an entry',
    edit: 'Edit entry',
    direction: 'Spending or income',
    kind: 'Category',
    date: 'Date',
    label: 'Description (optional)',
    incomeHint: 'Fees marked paid are already in the books. Do not enter them again.',
    saved: 'Recorded {{amount}} on {{day}}.',
    conflictTitle: 'Someone else changed this entry',
    conflictMessage: 'Replace their version with yours?',
    delete: 'Delete entry',
    deleteTitle: 'Delete this entry?',
    deleteMessage: 'The balance is recalculated without it. This cannot be undone.',
  },
};
