import { countDaysBetween, toLocalDay, toLocalTime } from '@takkyu/core/common/dates.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useToday } from '../../utils/useClock';

export const useMessageDates = () => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = useToday();

  const formatRelativeDay = (instant, style) => {
    const day = toLocalDay(instant);
    if (day === today) return t('messages.today');
    return countDaysBetween(day, today) === 1 ? t('messages.yesterday') : formatDay(day, style);
  };

  return {
    formatRelativeDay,
    formatTimeOrDay: (instant) =>
      toLocalDay(instant) === today ? toLocalTime(instant) : formatRelativeDay(instant),
  };
};
