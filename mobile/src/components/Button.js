import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'raised', foreground: 'text', iconColor: 'accentText' },
  danger: { background: 'alert', foreground: 'onAlert' },
  text: { background: 'transparent', foreground: 'accentText' },
  dangerText: { background: 'transparent', foreground: 'bad' },
};
const DISABLED = { background: 'raised', foreground: 'secondary' };

const Button = ({ label, icon, variant = 'primary', small, busy, disabled, style, ...props }) => {
  const { colors } = useTheme();
  const { background, foreground, iconColor } = disabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, small && styles.small, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={small ? 18 : 20} color={iconColor ?? foreground} />}
          <AppText
            variant={small ? 'label' : 'strong'}
            color={foreground}
            scaling="compact"
            centered
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  small: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.md },
});

export default Button;
