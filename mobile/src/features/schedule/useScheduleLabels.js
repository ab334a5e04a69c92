import { toLocalTime } from '@takkyu/core/common/dates.js';
import { getHolidayKey } from '@takkyu/core/schedule/holidays.js';
import { getEventDays } from '@takkyu/core/schedule/layout.js';
import { listTallyParts } from '@takkyu/core/schedule/tally.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

export const useScheduleLabels = () => {
  const { t } = useTranslation();
  const { formatDay, formatInstant, formatRange, joinParts } = useFormat();
  const formatFullDay = (day) => formatDay(day, 'weekdayMonthDay');
  const formatFullInstant = (instant) => formatInstant(instant, 'weekdayMonthDay');

  const getHolidayName = (day) => {
    const holidayKey = getHolidayKey(day);
    return holidayKey && t(`calendar.holidays.${holidayKey}`);
  };

  /**
   * Returns the texts that make up an event's time, between which a line may break. An event on
   * several days always shows its dates. `withDay` adds the date to any other.
   */
  const listEventTimeParts = (event, { withDay } = {}) => {
    const { allDay, start, end } = event;
    const { firstDay, lastDay } = getEventDays(event);
    if (firstDay !== lastDay) {
      const from = allDay ? formatFullDay(firstDay) : formatFullInstant(start);
      const to = allDay ? formatFullDay(lastDay) : formatFullInstant(end);
      return [formatRange(from, ''), to];
    }
    const time = allDay ? t('schedule.allDay') : formatRange(toLocalTime(start), toLocalTime(end));
    return withDay ? [formatFullDay(firstDay) + t('common.partSeparator'), time] : [time];
  };

  /** Every term but the last ends with the separator. */
  const listTallyTerms = (tally) =>
    listTallyParts(tally)
      .map(({ key, count }) => t(`schedule.tally.${key}`, { total: count }))
      .map((term, index, terms) => (index < terms.length - 1 ? `${term} / ` : term));

  return {
    getHolidayName,
    listEventTimeParts,
    formatEventTime: (event, options) => listEventTimeParts(event, options).join(''),
    listTallyTerms,
    formatTally: (tally) => listTallyTerms(tally).join(''),
    formatDayHeading: (day, isToday) =>
      joinParts(isToday && t('calendar.today'), formatFullDay(day), getHolidayName(day)),
    formatTitle: ({ title, cancelledAt }) =>
      cancelledAt ? t('schedule.cancellation.titlePrefix', { title }) : title,
    formatCancellation: ({ cancelReason }) =>
      joinParts(t('schedule.cancellation.cancelled'), cancelReason),
    getCalendarName: ({ teamId, name }) => (teamId ? name : t('calendar.personal')),
  };
};
