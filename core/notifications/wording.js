import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { addDays, toLocalDate, toLocalDay, toLocalTime } from '../common/dates.js';
import { NOTICE_KINDS } from './kinds.js';

const DATE_FORMATS = {
  en: { pattern: 'EEE, MMM d', locale: enUS, rangeSeparator: '–' },
  ja: { pattern: 'M月d日(E)', locale: ja, rangeSeparator: '〜' },
};
const DEVICE_ZONE = { toDay: toLocalDay, toTime: toLocalTime };
const numberFormat = new Intl.NumberFormat('en-US');

const createFormatters = (language, { toDay, toTime }) => {
  const { pattern, locale, rangeSeparator } = DATE_FORMATS[language];
  const formatDay = (day) => format(toLocalDate(day), pattern, { locale });
  const formatInstant = (instant) => `${formatDay(toDay(instant))} ${toTime(instant)}`;

  const formatEventTime = ({ allDay, start, end }) => {
    if (allDay) {
      const lastDay = addDays(end, -1);
      return (lastDay === start ? [start] : [start, lastDay]).map(formatDay).join(rangeSeparator);
    }
    const endText = toDay(start) === toDay(end) ? toTime(end) : formatInstant(end);
    return formatInstant(start) + rangeSeparator + endText;
  };

  return { formatDay, formatEventTime, formatYen: (amount) => `¥${numberFormat.format(amount)}` };
};

/** Returns `{title, body, icon, target}`. `zone` has `toDay(instant)` and `toTime(instant)`. */
export const describeNotice = ({ kind, data }, language, zone = DEVICE_ZONE) => {
  const { title, body, icon, getTarget } = NOTICE_KINDS[kind];
  return {
    title: title[language](data),
    body: body[language](data, createFormatters(language, zone)),
    icon,
    target: getTarget?.(data),
  };
};
