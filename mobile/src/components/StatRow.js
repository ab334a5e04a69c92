import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Column from './Column';

/** Figures side by side. `stats` is a list of `{label, value, color?}`. */
const StatRow = ({ stats, style }) => (
  <View style={[styles.row, style]}>
    {stats.map(({ label, value, color }) => (
      <Column key={label} centered accessible style={styles.stat}>
        <AppText variant="figure" color={color}>
          {value}
        </AppText>
        <AppText variant="caption" color="secondary" scaling="compact" centered>
          {label}
        </AppText>
      </Column>
    ))}
  </View>
);

const styles = StyleSheet.create({
  // Four figures fill the line, so a column gap would wrap the fourth.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', rowGap: spacing.sm },
  // Sized by content, so that a long figure takes width from the others or wraps, and is never cut.
  stat: { flexGrow: 1, minWidth: '24%', maxWidth: '100%', paddingHorizontal: spacing.xs },
});

export default StatRow;
