import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { applyOpacity, radii, spacing } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

const TINT_OPACITY = 0.12;

/** A status label. `tone` is "alert" (solid red) or a text colour name, which is also its tint. */
const Badge = ({ label, icon, tone = 'secondary' }) => {
  const { colors } = useTheme();
  const isSolid = tone === 'alert';
  const color = isSolid ? 'onAlert' : tone;
  const backgroundColor = isSolid ? colors.alert : applyOpacity(colors[tone], TINT_OPACITY);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="badge" color={color} scaling="compact" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
});

export default Badge;
