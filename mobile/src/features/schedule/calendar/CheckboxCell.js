import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme/tokens';
import DotCell from './DotCell';

/** A `dayComponent` that is checked while its day is one of the grid's `checkedDays`. */
const CheckboxCell = (cellProps) => <DotCell {...cellProps} style={styles.cell} />;

const styles = StyleSheet.create({
  cell: { minHeight: sizes.touchTarget, paddingTop: 8 },
});

export default CheckboxCell;
