import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';

/** The bar pinned beneath the scrolling content of a Sheet. */
const SheetFooter = ({ children }) => <View style={useStyles().bar}>{children}</View>;

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));

export default SheetFooter;
