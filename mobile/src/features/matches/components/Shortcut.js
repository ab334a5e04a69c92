import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import Touchable from '../../../components/Touchable';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';

/** A link in a wrapping Row: four to a line, or two with large text. */
const Shortcut = ({ icon, label, onPress }) => {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={hasLargeText ? styles.wide : styles.narrow}
    >
      {hasLargeText ? <Icon name={icon} size={20} /> : <IconDisc icon={icon} color="text" />}
      <AppText
        variant={hasLargeText ? 'label' : 'caption'}
        scaling={hasLargeText ? 'compact' : 'grid'}
        centered
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  narrow: { flex: 1, alignItems: 'center', gap: spacing.xs },
  wide: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));

export default Shortcut;
