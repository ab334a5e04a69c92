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

  /** An event on several days always shows its dates. `withDay` adds the date to any other. */
  const formatEventTime = (event, { withDay } = {}) => {
    const { allDay, start, end } = event;
    const { firstDay, lastDay } = getEventDays(event);
    if (firstDay !== lastDay) {
      return allDay
        ? formatRange(formatFullDay(firstDay), formatFullDay(lastDay))
        : formatRange(formatFullInstant(start), formatFullInstant(end));
    }
    const time = allDay ? t('schedule.allDay') : formatRange(toLocalTime(start), toLocalTime(end));
    return joinParts(withDay && formatFullDay(firstDay), time);
  };

  const formatTally = (tally) =>
    listTallyParts(tally)
      .map(({ key, count }) => t(`schedule.tally.${key}`, { total: count }))
      .join(' / ');

  const formatAttendance = ({ tally, visitorCount }) =>
    joinParts(
      formatTally(tally),
      visitorCount > 0 && t('schedule.visitors.count', { count: visitorCount }),
    );

  return {
    getHolidayName,
    formatEventTime,
    formatTally,
    formatDayHeading: (day, isToday) =>
      joinParts(isToday && t('calendar.today'), formatFullDay(day), getHolidayName(day)),
    formatTitle: ({ title, cancelledAt }) =>
      cancelledAt ? t('schedule.cancellation.titlePrefix', { title }) : title,
    /** Returns the cancellation or the tally, or null if `event` has neither. */
    formatStatus: (event) =>
      event.cancelledAt
        ? joinParts(t('schedule.cancellation.cancelled'), event.cancelReason)
        : event.tally && formatAttendance(event),
    getCalendarName: ({ teamId, name }) => (teamId ? name : t('calendar.personal')),
  };
};
