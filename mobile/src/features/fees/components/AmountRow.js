import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import DetailLine from './DetailLine';

/**
 * A title and a yen `amount` above full-width `details`, the parts of a DetailLine. With `onPress`,
 * the whole row is one button.
 */
const AmountRow = ({ leading, title, amount, amountColor, details, hasChevron, ...props }) => {
  const { formatYen } = useFormat();
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      <Column fill>
        <View style={styles.titleLine}>
          <AppText variant="strong">{title}</AppText>
          <AppText
            variant="smallFigure"
            color={amountColor}
            scaling="compact"
            style={styles.amount}
          >
            {formatYen(amount)}
          </AppText>
        </View>
        <DetailLine parts={details} />
      </Column>
      {hasChevron && <Icon name="chevron-right" size={20} color="secondary" />}
    </Container>
  );
};

const useStyles = createStylesHook(({ hasLargeText }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Large text beside the amount would leave the title a few characters per line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: hasLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  amount: { flexShrink: 0 },
}));

export default AmountRow;
