import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

/** Figures side by side. `stats` is a list of `{label, value, color?}`. */
const StatRow = ({ stats, style }) => (
  <Row wrap style={[styles.row, style]}>
    {stats.map(({ label, value, color }) => (
      <Column key={label} centered accessible style={styles.stat}>
        <AppText variant="figure" color={color} compact>
          {value}
        </AppText>
        <AppText variant="caption" color="secondary" centered>
          {label}
        </AppText>
      </Column>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  // Sized by content, so that a long figure takes width from the others or wraps, and is never cut.
  stat: { flexGrow: 1, minWidth: '25%', maxWidth: '100%' },
});

export default StatRow;
