import { getDirection } from '@takkyu/core/books/kinds.js';
import { STATEMENT_WORDING } from '@takkyu/core/books/wording.js';

const WORDING = {
  en: {
    ...STATEMENT_WORDING.en,
    title: 'Statement',
    period: 'Period',
    total: 'Total',
    formerMember: 'Former member',
    ledgerColumns: ['Date', 'Category', 'Description', 'Income', 'Spending', 'Balance'],
    paymentColumns: [
      'Due date',
      'Expense',
      'Name',
      'Status',
      'Amount',
      'Paid on',
      'Method',
      'Note',
    ],
    statuses: { paid: 'Paid', unpaid: 'Unpaid', waived: 'Waived' },
    methods: { cash: 'Cash', paypay: 'PayPay', transfer: 'Transfer' },
  },
  ja: {
    ...STATEMENT_WORDING.ja,
    title: '収支報告書',
    period: '期間',
    total: '合計',
    formerMember: '退会したメンバー',
    ledgerColumns: ['日付', '科目', '摘要', '収入', '支出', '残高'],
    paymentColumns: ['支払期限', '集金名', '名前', '状況', '金額', '支払日', '支払方法', 'メモ'],
    statuses: { paid: '支払済', unpaid: '未払い', waived: '免除' },
    methods: { cash: '現金', paypay: 'PayPay', transfer: '振込' },
  },
};

const buildDirectionRows = (statement, direction, wording) => {
  const { kinds, total } = statement[direction];
  return [
    ...kinds.map(({ kind, amount }) => [wording[direction], wording.kinds[kind], amount]),
    [wording[direction], wording.total, total],
  ];
};

const formatDescription = ({ label, eventDate, eventTitle }) => {
  const eventText = [eventDate, eventTitle].filter(Boolean).join(' ');
  return eventText ? `${label} (${eventText})` : label;
};

const buildLedgerRows = (ledger, opening, wording) => {
  let balance = opening;
  return ledger.map((row) => {
    const { date, kind, amount } = row;
    const isIncome = getDirection(kind) === 'income';
    balance += isIncome ? amount : -amount;
    const amountCells = isIncome ? [amount, null] : [null, amount];
    return [date, wording.kinds[kind], formatDescription(row), ...amountCells, balance];
  });
};

/** The statement, followed by the ledger with a running balance. */
export const buildStatementRows = ({ teamName, statement, ledger }, language) => {
  const wording = WORDING[language];
  return [
    [wording.title, teamName],
    [wording.period, statement.from, statement.to],
    [],
    [wording.opening, null, statement.opening],
    ...buildDirectionRows(statement, 'income', wording),
    ...buildDirectionRows(statement, 'spending', wording),
    [wording.closing, null, statement.closing],
    [wording.arrears, null, statement.arrears],
    [],
    wording.ledgerColumns,
    ...buildLedgerRows(ledger, statement.opening, wording),
  ];
};

/** A waived line has the amount 0, so that it stays out of a sum of the column. */
export const buildPaymentRows = (lines, language) => {
  const wording = WORDING[language];
  const rows = lines.map((line) => [
    line.dueDate,
    line.label,
    line.displayName || wording.formerMember,
    wording.statuses[line.status],
    line.status === 'waived' ? 0 : line.amount,
    line.paidDate,
    wording.methods[line.method],
    line.note,
  ]);
  return [wording.paymentColumns, ...rows];
};
