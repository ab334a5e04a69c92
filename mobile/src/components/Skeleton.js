import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

const PULSE_DURATION_MS = 700;
const DEFAULT_HEIGHTS = [80, 80, 80];

/** Pulsing placeholder blocks, one for each of `heights`. */
const Skeleton = ({ heights = DEFAULT_HEIGHTS }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: spacing.md },
  block: { borderRadius: radii.md, backgroundColor: colors.raised },
}));

export default Skeleton;
