import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { sizes, spacing } from '../theme/tokens';

/** The props shared by every scrolling screen body. `onRefresh` enables pull-to-refresh. */
export const useScrollProps = ({ onRefresh, hasFloatingButton } = {}) => {
  const { colors } = useTheme();
  // Not derived from isFetching: background refetches must not show the spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  };

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, hasFloatingButton && styles.floatingButtonInset],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.accentText}
        colors={[colors.accentText]}
        progressBackgroundColor={colors.raised}
      />
    ),
  };
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  floatingButtonInset: { paddingBottom: sizes.floatingButton + 2 * spacing.lg },
});
