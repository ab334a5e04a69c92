import { toZonedDay, toZonedTime } from '../../platform/timeZone.js';

const ANSWER_SYMBOLS = { yes: '○', no: '×', maybe: '△' };

const LABELS = {
  en: {
    name: 'Name',
    summary: ['Attended', 'Events held', 'Rate (%)'],
    totals: { yes: 'Yes', no: 'No', maybe: 'Maybe', noReply: 'No reply' },
  },
  ja: {
    name: '名前',
    summary: ['参加回数', '開催済みの回数', '参加率（%）'],
    totals: { yes: '参加', no: '不参加', maybe: '未定', noReply: '未回答' },
  },
};

const formatEvent = ({ allDay, start, title }, timeZone) =>
  allDay
    ? `${start} ${title}`
    : `${toZonedDay(start, timeZone)} ${toZonedTime(start, timeZone)} ${title}`;

/** Takes the result of `buildAttendanceTable`. */
export const buildCsvRows = ({ events, rows }, { language, timeZone }) => {
  const labels = LABELS[language];
  const header = [
    labels.name,
    ...events.map((event) => formatEvent(event, timeZone)),
    ...labels.summary,
  ];
  const memberRows = rows.map(({ displayName, cells, yesCount, eventCount, ratePercent }) => [
    displayName,
    ...cells.map((cell) => ANSWER_SYMBOLS[cell] ?? null),
    yesCount,
    eventCount,
    ratePercent,
  ]);
  const totalRows = Object.entries(labels.totals).map(([key, label]) => [
    label,
    ...events.map(({ tally }) => tally[key]),
    ...labels.summary.map(() => null),
  ]);
  return [header, ...memberRows, ...totalRows];
};
