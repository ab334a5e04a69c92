import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** A horizontal layout. `gap` is a spacing token, and `spread` pushes children to both ends. */
const Row = ({ gap = 'sm', spread, wrap, style, ...viewProps }) => (
  <View
    style={[styles.row, { gap: spacing[gap] }, spread && styles.spread, wrap && styles.wrap, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

export default Row;
