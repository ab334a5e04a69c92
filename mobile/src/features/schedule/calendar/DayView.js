import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import { spacing } from '../../../theme/tokens';
import { useScheduleLabels } from '../useScheduleLabels';
import CompactCalendar from './CompactCalendar';
import Timeline from './Timeline';

const HOUR_HEIGHT = 68;

const DayView = ({ query, events, day, today, swipe, onSelectDay }) => {
  const holidayName = useScheduleLabels().getHolidayName(day);
  return (
    <>
      <CompactCalendar
        unit="week"
        day={day}
        today={today}
        events={events}
        swipe={swipe}
        onSelectDay={onSelectDay}
      />
      {holidayName && (
        <AppText variant="label" color="bad" centered scaling="compact" style={styles.holiday}>
          {holidayName}
        </AppText>
      )}
      <Timeline
        query={query}
        events={events}
        days={[day]}
        today={today}
        hourHeight={HOUR_HEIGHT}
        swipe={swipe}
      />
    </>
  );
};

const styles = StyleSheet.create({
  holiday: { flexShrink: 0, paddingTop: spacing.xs },
});

export default DayView;
