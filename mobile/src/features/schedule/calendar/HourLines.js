import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { createStylesHook } from '../../../theme/theme';

export const GUTTER_WIDTH = 48;
export const HOURS_PER_DAY = 24;

/** The timeline's background: a label and a line for each hour. */
const HourLines = ({ hourHeight }) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {Array.from({ length: HOURS_PER_DAY }, (_, hour) => (
        <View key={hour} style={[styles.hour, { height: hourHeight }]}>
          <AppText
            variant="caption"
            color="secondary"
            centered
            scaling="compact"
            style={styles.label}
          >
            {`${hour}:00`}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  hour: { flexDirection: 'row', alignItems: 'flex-start' },
  label: { width: GUTTER_WIDTH, marginTop: -8 },
  line: { flex: 1, height: 1, backgroundColor: colors.hairline },
}));

export default memo(HourLines);
