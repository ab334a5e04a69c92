import { StyleSheet, View } from 'react-native';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import DetailLine from './DetailLine';
import FigureRow from './FigureRow';

/**
 * A title and a yen `amount` above full-width `details`, the parts of a DetailLine. With `onPress`,
 * the whole row is one button.
 */
const AmountRow = ({ leading, title, amount, amountColor, details, hasChevron, ...props }) => {
  const { formatYen } = useFormat();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      <Column fill>
        <FigureRow
          variant="strong"
          label={title}
          value={formatYen(amount)}
          color={amountColor}
          accessible={false}
        />
        <DetailLine parts={details} />
      </Column>
      {hasChevron && <Icon name="chevron-right" size={20} color="secondary" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default AmountRow;
