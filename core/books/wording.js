/** The words that the Books screen and its CSV files share. */
export const STATEMENT_WORDING = {
  en: {
    opening: 'Opening balance',
    closing: 'Closing balance',
    income: 'Income',
    spending: 'Spending',
    arrears: 'Arrears',
    kinds: {
      participation: 'Participation fees',
      membership: 'Membership dues',
      other: 'Other fees',
      subsidy: 'Grants and gifts',
      otherIncome: 'Other income',
      gymHire: 'Gym hire',
      equipment: 'Balls and equipment',
      entryFees: 'Entry and registration',
      otherSpending: 'Other spending',
    },
  },
  ja: {
    opening: '前期繰越',
    closing: '次期繰越',
    income: '収入',
    spending: '支出',
    arrears: '未収金',
    kinds: {
      participation: '参加費',
      membership: '会費',
      other: 'その他の集金',
      subsidy: '補助金・寄付',
      otherIncome: '雑収入',
      gymHire: '体育館使用料',
      equipment: 'ボール・備品',
      entryFees: '大会参加料・登録料',
      otherSpending: 'その他の支出',
    },
  },
};
