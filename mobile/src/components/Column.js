import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** A vertical layout. `gap` is a spacing token, and `fill` takes the parent's remaining space. */
const Column = ({ gap, fill, centered, style, ...viewProps }) => (
  <View
    style={[{ gap: spacing[gap] }, fill && styles.fill, centered && styles.centered, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
});

export default Column;
