import { getWeekday } from '@takkyu/core/common/dates.js';
import { getHolidayKey } from '@takkyu/core/schedule/holidays.js';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { createStylesHook } from '../../../theme/theme';
import { radii } from '../../../theme/tokens';
import { getDayOfMonth } from './periods';
import { WEEKEND_COLORS } from './WeekdayLabels';

const getDayColor = ({ day, isToday, isOutsideMonth }) => {
  if (isToday) return 'onAccent';
  if (isOutsideMonth) return 'secondary';
  return getHolidayKey(day) ? 'bad' : (WEEKEND_COLORS[getWeekday(day)] ?? 'text');
};

const DayNumber = ({ day, isToday, isSelected, isOutsideMonth }) => {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isSelected && styles.selected, isToday && styles.today]}>
      <AppText
        variant={isOutsideMonth ? 'caption' : 'label'}
        color={getDayColor({ day, isToday, isOutsideMonth })}
        compact
      >
        {getDayOfMonth(day)}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    minWidth: 28,
    minHeight: 26,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accentText },
  today: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

export default DayNumber;
