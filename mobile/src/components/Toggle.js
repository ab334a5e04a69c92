import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 140;

/** A switch. `children` are drawn before the track and are part of the touch target. */
const Toggle = ({ label, value, onChange, disabled, children }) => {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {children}
      <View style={[styles.track, value && styles.activeTrack, disabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, slideStyle]} />
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  target: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  activeTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.5 },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.secondary },
  activeThumb: { backgroundColor: colors.onAccent },
}));

export default Toggle;
