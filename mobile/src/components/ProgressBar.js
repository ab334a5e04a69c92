import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { radii } from '../theme/tokens';

/** A decorative bar that fills a Row. Show `value` and `max` as text beside it. */
const ProgressBar = ({ value, max }) => {
  const styles = useStyles();
  const percent = max === 0 ? 0 : (100 * value) / max;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  track: { flex: 1, borderRadius: radii.full, backgroundColor: colors.hairline },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.accent },
}));

export default ProgressBar;
