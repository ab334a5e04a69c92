import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { createStylesHook, useTheme } from '../../../theme/theme';

export const HOURS_PER_DAY = 24;

const DAY_GUTTER_WIDTH = 52;
// A week's labels omit the minutes, which leaves more width for its seven columns.
const WEEK_GUTTER_WIDTH = 28;

/** The width of the hour labels beside one day's column, or beside a week's if `isWeek`. */
export const useGutterWidth = ({ isWeek }) =>
  (isWeek ? WEEK_GUTTER_WIDTH : DAY_GUTTER_WIDTH) * useTheme().textScales.grid;

/** The timeline's background: a label and a line for each hour. */
const HourLines = ({ hourHeight, isWeek }) => {
  const styles = useStyles();
  const gutterWidth = useGutterWidth({ isWeek });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { top: -hourHeight / 2 }]}>
      {Array.from({ length: HOURS_PER_DAY }, (_, hour) => (
        <View key={hour} style={[styles.hour, { height: hourHeight }]}>
          <AppText
            variant="caption"
            color="secondary"
            centered
            scaling="compact"
            style={{ width: gutterWidth }}
          >
            {isWeek ? hour : `${hour}:00`}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  hour: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 1, backgroundColor: colors.hairline },
}));

export default memo(HourLines);
