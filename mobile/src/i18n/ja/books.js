import { STATEMENT_WORDING } from '@takkyu/core/books/wording.js';

export default {
  ...STATEMENT_WORDING.ja,
  title: '帳簿',
  balance: '残高',
  periods: { year: '年度', range: '期間指定' },
  fiscalYear: '{{year}}年度',
  previousYear: '前の年度',
  nextYear: '次の年度',
  view: '表示',
  views: { statement: '収支報告', cashbook: '出納帳' },
  outsideBalance: '{{label}}（残高には含みません）',
  paymentCount_other: '{{count}}人分',
  deletedExpense: '削除済みの集金',
  empty:
    'この期間の記録はありません。集金は自動で記帳されます。支出やその他の収入は下のボタンから追加してください。',
  chart: { title: '月別の収支', month: '{{month}}：収入 {{income}}、支出 {{spending}}' },
  csv: {
    statement: { label: '収支報告を共有（CSV）', fileName: '収支報告_{{from}}_{{to}}.csv' },
    payments: { label: '支払い状況を共有（CSV）', fileName: '支払い状況_{{from}}_{{to}}.csv' },
  },
  settings: {
    title: '帳簿の設定',
    openingBalance: '最初の残高（繰越金）',
    openingBalanceHint: 'このアプリで記録を始める前の残高です。翌年度からは自動で繰り越します。',
    fiscalStartMonth: '年度の開始月',
  },
  entry: {
    create: '支出・収入を記帳',
    edit: '記帳を編集',
    direction: '支出・収入',
    kind: '科目',
    date: '日付',
    label: '摘要（任意）',
    hint: '支払済にした集金は自動で記帳されるため、入力は不要です。',
    conflictTitle: 'ほかの人がこの記帳を変更しました',
    conflictMessage: 'あなたの入力内容で上書きしますか？',
    delete: '記帳を削除',
    deleteTitle: 'この記帳を削除しますか？',
    deleteMessage: '残高は計算し直されます。元には戻せません。',
  },
};
