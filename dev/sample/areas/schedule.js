import {
  addDays,
  countDaysBetween,
  getMonthStart,
  getWeekday,
  getWeekStart,
  listDays,
} from '@takkyu/core/common/dates.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { newEventSchema } from '@takkyu/core/schedule/schemas.js';
import { setAnswer } from '../../../server/src/features/schedule/attendance.js';
import { listCalendars } from '../../../server/src/features/schedule/calendars.js';
import { createEvent } from '../../../server/src/features/schedule/service.js';
import { pickOption } from '../pickOption.js';
import { toJapanInstant } from '../timeline.js';
import { planPayments } from './fees.js';
import { planSeries } from './series.js';
import { listMembersBefore, MAIN_TEAM, SMALL_TEAM } from './teams.js';

const WEEKLY_PRACTICES = [
  {
    team: MAIN_TEAM,
    weekday: 3,
    times: ['19:00', '21:00'],
    fields: { title: '夜練習', place: '常盤公民館 体育室', note: '台の準備は18:45からです。' },
  },
  {
    team: MAIN_TEAM,
    weekday: 6,
    times: ['13:00', '17:00'],
    fields: {
      title: '定期練習',
      place: '駒場体育館 卓球場',
      note: '前半は基礎練習、後半はゲーム練習です。',
      expense: { label: '体育館使用料', amount: 300 },
    },
  },
  {
    team: SMALL_TEAM,
    weekday: 1,
    times: ['10:00', '12:00'],
    fields: { title: 'ラージ練習', place: '与野体育館' },
  },
];

const POSTING_LEAD_DAYS = 28;
// Later practices have no fee yet, so that lines not yet due do not dominate the fees list.
const FEE_HORIZON_DAYS = 7;
// null is a member who never answers.
const ANSWERS = ['yes', 'yes', 'yes', 'yes', 'yes', 'yes', 'no', 'no', 'maybe', null];
const ANSWER_LEAD_DAYS = [1, 2, 4, 6, 8, 10, 13, 16, 18, 20];
const ANSWER_TIMES = ['09:40', '12:15', '17:30', '20:05', '21:50'];

const buildTimeRange = (day, startTime, endTime) => ({
  start: toJapanInstant(day, startTime),
  end: toJapanInstant(day, endTime),
});

/** Returns the day on which an event on `day` is created, which is yesterday at the latest. */
const getPostingDay = ({ today }, day) => {
  const postingDay = addDays(day, -POSTING_LEAD_DAYS);
  return postingDay < today ? postingDay : addDays(today, -1);
};

const planAnswers = ({ context, timeline, userIds }, team, { getEventId, closingDay }) => {
  for (const login of listMembersBefore(timeline, team, closingDay)) {
    const seed = `${login} ${closingDay}`;
    const answer = login === team.admin ? 'yes' : pickOption(ANSWERS, `answer ${seed}`);
    const answerDay = addDays(closingDay, -pickOption(ANSWER_LEAD_DAYS, `day ${seed}`));
    if (answer && listMembersBefore(timeline, team, answerDay).includes(login)) {
      timeline.addAction(answerDay, pickOption(ANSWER_TIMES, `time ${seed}`), () =>
        setAnswer(context, userIds[login], getEventId(), userIds[login], { answer }),
      );
    }
  }
};

const planTeamEvent = (sample, team, day, { deadlineDay, ...fields }) => {
  const { context, timeline, userIds, teams } = sample;
  const createdDay = getPostingDay(timeline, day);
  let event;
  timeline.addAction(createdDay, '08:00', async () => {
    const input = validateInput(newEventSchema, {
      ...fields,
      calendarId: teams[team.key].calendarId,
      attendanceEnabled: true,
      responseDeadline: deadlineDay ? toJapanInstant(deadlineDay, '21:00') : null,
    });
    event = await createEvent(context, userIds[team.admin], input);
  });
  planAnswers(sample, team, { getEventId: () => event.id, closingDay: deadlineDay ?? day });
  if (fields.expense) {
    // The fee of an event with a deadline is collected in advance.
    const collectionDay = deadlineDay ? createdDay : day;
    planPayments(sample, team, { getExpenseId: () => event.expenseId, createdDay, collectionDay });
  }
};

const planPractices = (sample) => {
  const firstDay = getMonthStart(sample.timeline.today, -1);
  const endDay = getMonthStart(sample.timeline.today, 3);
  const lastFeeDay = addDays(sample.timeline.today, FEE_HORIZON_DAYS);
  const days = listDays(firstDay, countDaysBetween(firstDay, endDay));
  for (const { team, weekday, times, fields } of WEEKLY_PRACTICES) {
    for (const day of days.filter((candidate) => getWeekday(candidate) === weekday)) {
      const expense = day <= lastFeeDay ? fields.expense : undefined;
      planTeamEvent(sample, team, day, { ...fields, ...buildTimeRange(day, ...times), expense });
    }
  }
};

const planSpecialEvents = (sample) => {
  const weekStart = getWeekStart(sample.timeline.today);
  const tournamentDay = addDays(weekStart, 14);
  planTeamEvent(sample, MAIN_TEAM, tournamentDay, {
    title: '市民卓球大会（団体戦）',
    isPractice: false,
    ...buildTimeRange(tournamentDay, '08:30', '17:00'),
    place: '記念総合体育館 メインアリーナ',
    note: '8:15に正面入口へ集合してください。ゼッケンと昼食をお忘れなく。',
    deadlineDay: addDays(tournamentDay, -6),
    expense: { label: '大会参加費', amount: 1000 },
  });
  const campDay = addDays(weekStart, 42);
  planTeamEvent(sample, MAIN_TEAM, campDay, {
    title: '秩父合宿',
    allDay: true,
    start: campDay,
    end: addDays(campDay, 2),
    place: '秩父市内の旅館',
    note: '1泊2日です。車を出せる方は佐藤までお知らせください。',
    deadlineDay: addDays(campDay, -7),
  });
};

const planPersonalEvent = ({ context, timeline, userIds }, login, dayOffset, times, fields) => {
  const day = addDays(timeline.today, dayOffset);
  timeline.addAction(getPostingDay(timeline, day), '22:00', async () => {
    const { items } = await listCalendars(context, userIds[login]);
    const calendarId = items.find(({ teamId }) => teamId === null).id;
    const input = { ...fields, ...buildTimeRange(day, ...times), calendarId };
    await createEvent(context, userIds[login], validateInput(newEventSchema, input));
  });
};

const planPersonalEvents = (sample) => {
  const rubberChange = { title: 'ラバー貼り替え', place: '駅前の卓球ショップ' };
  const lesson = {
    title: '個人レッスン',
    place: '卓球スタジオ',
    note: '課題はバックドライブ',
    isPractice: true,
  };
  planPersonalEvent(sample, 'organiser', 0, ['17:30', '18:30'], rubberChange);
  planPersonalEvent(sample, 'organiser', 6, ['09:00', '09:30'], { title: '体育館の抽選申込' });
  planPersonalEvent(sample, 'treasurer', 4, ['10:00', '10:30'], { title: '会費の入金' });
  planPersonalEvent(sample, 'member', 3, ['17:30', '18:30'], lesson);
  planPersonalEvent(sample, 'solo', 2, ['12:00', '13:00'], rubberChange);
  for (const dayOffset of [-56, -42, -35, -28, -21, -14, -7, 0, 7, 14, 21]) {
    planPersonalEvent(sample, 'solo', dayOffset, ['20:00', '21:00'], lesson);
  }
};

export const planSchedule = (sample) => {
  planPractices(sample);
  planSpecialEvents(sample);
  planSeries(sample);
  planPersonalEvents(sample);
};
