import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import OfflineBar from './OfflineBar';

/** The bar pinned to the bottom of a Screen, or above the keyboard while that is open. */
const Footer = ({ offlineMessage, onLayout, children }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} onLayout={onLayout}>
      <OfflineBar message={offlineMessage} />
      <View style={[styles.bar, { paddingBottom: bottom + spacing.md }]}>{children}</View>
    </KeyboardStickyView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));

export default Footer;
