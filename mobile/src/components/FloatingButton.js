import { createStylesHook } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

const FloatingButton = ({ label, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
    <IconDisc icon="plus" size={sizes.floatingButton} color="onAccent" background="accent" />
  </Touchable>
);

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.full,
    // Separates it from an accent button that scrolls beneath it.
    borderWidth: 2,
    borderColor: colors.page,
    boxShadow: `0 2px 12px ${colors.accentBorder}`,
  },
}));

export default FloatingButton;
