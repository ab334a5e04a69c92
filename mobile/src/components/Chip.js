import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import AppText from './AppText';
import ColorDot from './ColorDot';
import Icon from './Icon';
import Touchable from './Touchable';

/** `selected` sets only the appearance. Pass `role` and `aria-checked` for a radio or checkbox. */
const Chip = ({ label, selected, muted, dotColor, icon, trailingIcon, ...props }) => {
  const styles = useStyles();
  const unselectedColor = muted ? 'secondary' : 'text';
  const color = selected ? 'onAccent' : unselectedColor;
  const leadingIcon = selected ? 'check' : icon;
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.chip, muted && styles.muted, selected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        {!leadingIcon && dotColor && <ColorDot color={dotColor} />}
        <AppText variant="label" color={color} scaling="compact" numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors, textScales }) => ({
  target: { flexShrink: 1, maxWidth: 240 * textScales.compact, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.raised,
  },
  muted: { borderColor: colors.hairline, backgroundColor: colors.transparent },
  selected: { backgroundColor: colors.accent },
}));

export default Chip;
