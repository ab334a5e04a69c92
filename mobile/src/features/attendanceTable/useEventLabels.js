import { toLocalTime } from '@takkyu/core/common/dates.js';
import { getEventDays } from '@takkyu/core/schedule/layout.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** Returns `events`, each with its local `day`, its `time` and a full `label`. */
export const useEventLabels = (events) => {
  const { t } = useTranslation();
  const { formatDay, joinParts } = useFormat();
  return useMemo(
    () =>
      events.map((event) => {
        const day = getEventDays(event).firstDay;
        const time = event.allDay ? t('schedule.allDay') : toLocalTime(event.start);
        return {
          ...event,
          day,
          time,
          label: joinParts(formatDay(day, 'weekdayMonthDay'), time, event.title),
        };
      }),
    [events, t, formatDay, joinParts],
  );
};
