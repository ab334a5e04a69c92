import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { radii } from '../theme/tokens';
import AppText from './AppText';

const MAX_COUNT = 99;
const HEIGHT = 20;
const CHARACTER_WIDTH = 7;

/** An unread count. The control that it decorates must include the count in its own label. */
const CountBadge = ({ count, style }) => {
  const styles = useStyles();
  if (!count) return null;
  const text = count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
  // An absolutely positioned badge is otherwise limited to its parent's width.
  const width = HEIGHT + (text.length - 1) * CHARACTER_WIDTH;
  return (
    <View style={[styles.badge, { width }, style]}>
      <AppText variant="badge" color="onAlert" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.alert,
  },
}));

export default CountBadge;
