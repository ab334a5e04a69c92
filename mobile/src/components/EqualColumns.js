import { Children } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';

/** Gives each child an equal share of the width. With large text, the children are stacked. */
const EqualColumns = ({ style, children, ...viewProps }) => {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]} {...viewProps}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
};

const useStyles = createStylesHook(({ hasLargeText }) => ({
  container: { flexDirection: hasLargeText ? 'column' : 'row', gap: spacing.sm },
  column: hasLargeText ? {} : { flex: 1 },
}));

export default EqualColumns;
