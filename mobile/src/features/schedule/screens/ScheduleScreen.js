import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Column from '../../../components/Column';
import FloatingButton from '../../../components/FloatingButton';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import { spacing } from '../../../theme/tokens';
import { useToday } from '../../../utils/useClock';
import PinnedAnnouncements from '../../announcements/components/PinnedAnnouncements';
import EmailOffer from '../../notifications/components/EmailOffer';
import CalendarChips from '../calendar/CalendarChips';
import DaySheet from '../calendar/DaySheet';
import DayView from '../calendar/DayView';
import GridToggle from '../calendar/GridToggle';
import ListView from '../calendar/ListView';
import MonthView from '../calendar/MonthView';
import PeriodHeader from '../calendar/PeriodHeader';
import { shiftPeriod } from '../calendar/periods';
import ScheduleMenu from '../calendar/ScheduleMenu';
import { useSwipe } from '../calendar/SwipeArea';
import { useHasRoomForMonth } from '../calendar/useHasRoomForMonth';
import WeekView from '../calendar/WeekView';
import RefusedAnswerNotice from '../components/RefusedAnswerNotice';
import { useMonthEvents } from '../queries';
import { selectScheduleSettings, viewChanged } from '../scheduleSlice';

const VIEWS = { month: MonthView, week: WeekView, day: DayView, list: ListView };

/** `route.params.day` is the selected day. Without it, the selection follows today. */
const ScheduleScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasRoomForMonth = useHasRoomForMonth();
  const { view, hiddenCalendarIds, isGridExpanded } = useSelector(selectScheduleSettings);
  const [openDay, setOpenDay] = useState(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const today = useToday();
  const day = route.params?.day ?? today;
  const query = useMonthEvents(day);
  const events = (query.data ?? []).filter(
    ({ calendarId }) => !hiddenCalendarIds.includes(calendarId),
  );

  const isExpanded = isGridExpanded ?? hasRoomForMonth;
  const listUnit = isExpanded ? 'month' : 'week';
  const period = { day, today, unit: view === 'list' ? listUnit : view };
  const selectDay = useCallback(
    (selectedDay) => navigation.setParams({ day: selectedDay === today ? undefined : selectedDay }),
    [navigation, today],
  );
  const swipe = useSwipe((offset) => selectDay(shiftPeriod(period, offset)));
  const CalendarView = VIEWS[view];

  return (
    <Screen>
      <PeriodHeader {...period} view={view} onShift={swipe.slidePeriod} onSelectDay={selectDay} />
      <PinnedAnnouncements fallback={<EmailOffer />} />
      {!openDay && <RefusedAnswerNotice />}
      <Row gap="xs" style={styles.views}>
        <Column fill>
          <SegmentedControl
            label={t('calendar.view')}
            options={Object.keys(VIEWS).map((value) => ({
              value,
              label: t(`calendar.views.${value}`),
            }))}
            value={view}
            onChange={(value) => dispatch(viewChanged(value))}
          />
        </Column>
        <IconButton
          icon="dots-horizontal"
          label={t('calendar.menu.title')}
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      <Row gap="xs" style={view === 'list' && styles.toggleInset}>
        <Column fill>
          <CalendarChips />
        </Column>
        {view === 'list' && <GridToggle isExpanded={isExpanded} />}
      </Row>
      <View style={styles.body}>
        <CalendarView
          {...period}
          query={query}
          events={events}
          swipe={swipe}
          onSelectDay={selectDay}
          onOpenDay={setOpenDay}
        />
      </View>
      <FloatingButton
        label={t('schedule.editor.newTitle')}
        onPress={() => navigation.navigate('EventEditor', { day })}
      />
      {isMenuOpen && (
        <ScheduleMenu day={day} events={query.data ?? []} onClose={() => setIsMenuOpen(false)} />
      )}
      {openDay && (
        <DaySheet
          query={query}
          day={openDay}
          today={today}
          events={events}
          onClose={() => setOpenDay(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  views: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  toggleInset: { paddingRight: spacing.md },
  body: { flex: 1, overflow: 'hidden' },
});

export default ScheduleScreen;
