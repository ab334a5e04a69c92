import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import Touchable from './Touchable';

/** With `onPress`, the whole card is one button and must contain no other control. */
const Card = ({ stripeColor, highlighted, style, ...props }) => {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        highlighted && styles.highlighted,
        stripeColor && [styles.striped, { borderLeftColor: stripeColor }],
        style,
      ]}
      {...props}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  striped: { borderLeftWidth: 4 },
}));

export default Card;
