import { StyleSheet, View } from 'react-native';
import Chevron from '../../../components/Chevron';
import Column from '../../../components/Column';
import DetailLine from '../../../components/DetailLine';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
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
      {hasChevron && <Chevron />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default AmountRow;
