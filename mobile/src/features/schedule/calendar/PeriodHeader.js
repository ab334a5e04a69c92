import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import { useFormat } from '../../../i18n/useFormat';
import NoticeBell from '../../notifications/components/NoticeBell';
import { listWeekDays } from './periods';

// A narrower window has no room for a large title beside four buttons.
const MIN_LARGE_TITLE_WIDTH = 360;

/** The title of the month, week or day that contains `day`, and the buttons that move it. */
const PeriodHeader = ({ view, day, today, unit, onShift, onSelectDay }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { width } = useWindowDimensions();

  const getDayParts = (value) => {
    const [year, month, date] = value.split('-').map(Number);
    return {
      year,
      month,
      date,
      monthName: formatDay(value, 'month'),
      weekday: formatDay(value, 'weekday'),
    };
  };

  const getTitles = () => {
    if (view === 'month' || view === 'list') return { title: formatDay(day, 'yearMonth') };
    const parts = getDayParts(day);
    const subtitle =
      parts.year === getDayParts(today).year ? undefined : t('calendar.titles.year', parts);
    if (view === 'day') return { title: t('calendar.titles.day', parts), subtitle };
    const weekDays = listWeekDays(day);
    const week = { from: getDayParts(weekDays[0]), to: getDayParts(weekDays.at(-1)) };
    const isInOneMonth = week.from.month === week.to.month;
    return {
      title: isInOneMonth
        ? t('calendar.titles.week', week)
        : t('calendar.titles.weekAcrossMonths', week),
      subtitle,
    };
  };

  return (
    <Header root largeTitle={width >= MIN_LARGE_TITLE_WIDTH} {...getTitles()}>
      <IconButton
        icon="chevron-left"
        label={t(`calendar.previous.${unit}`)}
        onPress={() => onShift(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t(`calendar.next.${unit}`)}
        onPress={() => onShift(1)}
      />
      <IconButton
        icon="calendar-today"
        label={t('calendar.today')}
        onPress={() => onSelectDay(today)}
      />
      <NoticeBell />
    </Header>
  );
};

export default PeriodHeader;
