import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import { useFormat } from '../../../i18n/useFormat';

/** A yen amount at the end of a row. The text beside it wraps instead. */
const Amount = ({ value, color, variant = 'smallFigure' }) => (
  <AppText variant={variant} color={color} scaling="compact" style={styles.amount}>
    {useFormat().formatYen(value)}
  </AppText>
);

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });

export default Amount;
