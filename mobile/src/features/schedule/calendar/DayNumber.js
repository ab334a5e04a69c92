import { getWeekday } from '@takkyu/core/common/dates.js';
import { getHolidayKey } from '@takkyu/core/schedule/holidays.js';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { createStylesHook } from '../../../theme/theme';
import { radii } from '../../../theme/tokens';
import { getDayOfMonth } from './periods';
import { WEEKEND_COLORS } from './WeekdayLabels';

const getDayColor = ({ day, isFilled, isOutsideMonth }) => {
  if (isFilled) return 'onAccent';
  if (isOutsideMonth) return 'secondary';
  return getHolidayKey(day) ? 'bad' : (WEEKEND_COLORS[getWeekday(day)] ?? 'text');
};

/** `isChecked` is defined only in a date picker, where the fill marks it and today is outlined. */
const DayNumber = ({ day, isToday, isSelected, isChecked, isOutsideMonth }) => {
  const styles = useStyles();
  const isFilled = isChecked ?? isToday;
  const isOutlined = isSelected || isToday;
  return (
    <View style={[styles.frame, isOutlined && styles.outlined, isFilled && styles.filled]}>
      <AppText
        variant={isOutsideMonth ? 'caption' : 'label'}
        color={getDayColor({ day, isFilled, isOutsideMonth })}
        scaling="compact"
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
  outlined: { borderColor: colors.accentText },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

export default DayNumber;
