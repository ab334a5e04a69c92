import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import AppText from '../components/AppText';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

const useNoBadge = () => 0;

const TabButton = ({ tab: { labelKey, icon, useBadgeCount = useNoBadge }, isActive, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCount = useBadgeCount();
  const label = t(labelKey);
  const color = isActive ? 'accentText' : 'secondary';
  const iconStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withSpring(isActive ? -1 : 1) },
      { scale: withSpring(isActive ? 1.15 : 1) },
    ],
  }));

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={
        badgeCount > 0 ? t('common.labelWithUnread', { label, count: badgeCount }) : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Animated.View style={iconStyle}>
          <Icon name={icon} color={color} />
        </Animated.View>
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <View style={[styles.indicator, isActive && styles.activeIndicator]} />
      <AppText
        variant="caption"
        color={color}
        scaling="grid"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const TabBar = ({ tabs, state, navigation, insets }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={index === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  // Keeps five full-width characters clear of the next tab on the narrowest phone.
  label: { letterSpacing: -0.4 },
  badge: { position: 'absolute', top: -spacing.xs, left: spacing.lg },
  indicator: { width: 18, height: 3, borderRadius: radii.full },
  activeIndicator: { backgroundColor: colors.accentText },
}));

export default TabBar;
