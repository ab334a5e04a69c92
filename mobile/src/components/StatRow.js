import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

/** Figures side by side. `stats` is a list of `{label, value, color?}`. */
const StatRow = ({ stats, style }) => (
  <Row gap="xs" style={[styles.row, style]}>
    {stats.map(({ label, value, color }) => (
      <Column key={label} fill centered accessible>
        <AppText variant="figure" color={color} compact numberOfLines={1} adjustsFontSizeToFit>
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
});

export default StatRow;
