import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../utils/useClock';
import { listWeekDays } from './periods';

/** Theme colour names by weekday number. */
export const WEEKEND_COLORS = { 0: 'bad', 6: 'info' };
export const WEEKDAY_LABELS_HEIGHT = 24;

const WeekdayLabels = () => {
  const { formatDay } = useFormat();
  const days = listWeekDays(useToday());
  return (
    <View aria-hidden style={styles.row}>
      {days.map((day, weekday) => (
        <AppText
          key={day}
          variant="caption"
          color={WEEKEND_COLORS[weekday] ?? 'secondary'}
          centered
          scaling="compact"
          style={styles.label}
        >
          {formatDay(day, 'weekday')}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { height: WEEKDAY_LABELS_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});

export default WeekdayLabels;
