import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import { sizes, spacing } from '../../../theme/tokens';
import { useCalendars } from '../queries';
import { calendarHidden, calendarShown, selectScheduleSettings } from '../scheduleSlice';
import { useScheduleLabels } from '../useScheduleLabels';

const CalendarChips = () => {
  const dispatch = useDispatch();
  const { getCalendarName } = useScheduleLabels();
  const { hiddenCalendarIds } = useSelector(selectScheduleSettings);
  const calendars = useCalendars().data ?? [];

  const renderChip = (calendar) => {
    const isHidden = hiddenCalendarIds.includes(calendar.id);
    return (
      <Chip
        key={calendar.id}
        role="checkbox"
        aria-checked={!isHidden}
        label={getCalendarName(calendar)}
        dotColor={calendar.color}
        icon={isHidden ? 'eye-off-outline' : undefined}
        muted={isHidden}
        onPress={() =>
          dispatch(isHidden ? calendarShown(calendar.id) : calendarHidden(calendar.id))
        }
      />
    );
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {calendars.map(renderChip)}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginVertical: 2 },
  chips: { minHeight: sizes.touchTarget, gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default CalendarChips;
