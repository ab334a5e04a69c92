import { entrySchema } from '@takkyu/core/books/schemas.js';
import { addDays, getMonthStart } from '@takkyu/core/common/dates.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { createEntry } from '../../../server/src/features/books/entries.js';
import { updateSettings } from '../../../server/src/features/books/service.js';
import { pickOption } from '../pickOption.js';
import { PAST_MONTH_COUNT } from './fees.js';

const SETTINGS = { fiscalStartMonth: 4, openingBalance: 48_200 };
const GYM_HIRE_AMOUNTS = [12_800, 14_400, 16_000];

const YEARLY_ENTRIES = [
  { month: 1, kind: 'otherSpending', label: '初打ちのお茶菓子', amount: 3240 },
  { month: 2, kind: 'equipment', label: '練習球 10ダース', amount: 7920 },
  { month: 4, kind: 'entryFees', label: '市卓球連盟 登録料', amount: 10_000 },
  { month: 4, kind: 'otherSpending', label: 'スポーツ保険', amount: 14_400 },
  { month: 6, kind: 'subsidy', label: '地域スポーツ活動助成金', amount: 20_000 },
  { month: 7, kind: 'equipment', label: 'ネット・サポート 2組', amount: 11_880 },
  { month: 10, kind: 'entryFees', label: '秋季団体戦 参加料', amount: 6000 },
  { month: 11, kind: 'otherIncome', label: '公民館まつり バザー', amount: 8350 },
  { month: 12, kind: 'equipment', label: '試合球 3ダース', amount: 9900 },
];

const planMonth = ({ context, timeline, userIds, teams }, monthStart) => {
  const planEntry = (dayOffset, fields) => {
    const input = validateInput(entrySchema, { ...fields, date: addDays(monthStart, dayOffset) });
    timeline.addAction(input.date, '10:00', () =>
      createEntry(context, userIds.treasurer, teams.main.id, input),
    );
  };
  const month = new Date(monthStart).getUTCMonth() + 1;
  const amount = pickOption(GYM_HIRE_AMOUNTS, `gym hire ${monthStart}`);
  planEntry(1, { kind: 'gymHire', label: `体育館 ${month}月分`, amount });
  for (const entry of YEARLY_ENTRIES) {
    if (entry.month === month) planEntry(4, entry);
  }
};

export const planBooks = (sample) => {
  const { context, timeline, userIds, teams } = sample;
  timeline.addAction(getMonthStart(timeline.today, -PAST_MONTH_COUNT), '00:00', () =>
    updateSettings(context, userIds.treasurer, teams.main.id, SETTINGS),
  );
  for (let monthOffset = -PAST_MONTH_COUNT; monthOffset <= 0; monthOffset += 1) {
    planMonth(sample, getMonthStart(timeline.today, monthOffset));
  }
};
