import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

const SLIDE_DURATION_MS = 160;
const MAX_WIDE_SEGMENT_COUNT = 3;

/** `options` is a list of `{value, label}`. */
const SegmentedControl = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  const widthPercent = 100 / options.length;
  const offsetPercent = options.findIndex((option) => option.value === value) * widthPercent;
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPercent}%`, { duration: SLIDE_DURATION_MS }),
  }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.thumbFrame, { width: `${widthPercent}%` }, slideStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            variant="label"
            color={option.value === value ? 'onAccent' : 'secondary'}
            centered
            scaling={options.length > MAX_WIDE_SEGMENT_COUNT ? 'grid' : 'compact'}
            style={styles.label}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: colors.raised },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  thumb: { flex: 1, borderRadius: radii.md - 3, backgroundColor: colors.accent },
  segment: { flex: 1, justifyContent: 'center', padding: spacing.xs },
  label: { lineHeight: 17 },
}));

export default SegmentedControl;
