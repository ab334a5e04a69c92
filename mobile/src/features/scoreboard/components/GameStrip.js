import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import { createStylesHook } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';

/** One cell for each of `bestOf` games: its entry in `scores` once finished, or else its number. */
const GameStrip = ({ bestOf, scores, currentIndex }) => {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {Array.from({ length: bestOf }, (_, index) => (
        <View
          key={index}
          aria-hidden={!scores[index]}
          style={[styles.cell, index === currentIndex && styles.currentCell]}
        >
          <AppText
            variant="badge"
            color={scores[index] ? 'text' : 'secondary'}
            centered
            scaling="grid"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {scores[index] ?? index + 1}
          </AppText>
        </View>
      ))}
    </Row>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: spacing.xxl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.raised,
  },
  currentCell: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
}));

export default GameStrip;
