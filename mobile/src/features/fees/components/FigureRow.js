import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';

const STRONG_LABEL = { variant: 'strong' };
const SECONDARY_LABEL = { variant: 'detail', color: 'secondary' };

// "headline" and "stat" summarize a list below them. "total" and "detail" are the content itself.
const VARIANTS = {
  headline: { labelProps: STRONG_LABEL, valueVariant: 'figure', scaling: 'compact' },
  stat: { labelProps: SECONDARY_LABEL, valueVariant: 'smallFigure', scaling: 'compact' },
  total: { labelProps: STRONG_LABEL, valueVariant: 'smallFigure', scaling: 'body' },
  detail: { labelProps: SECONDARY_LABEL, valueVariant: 'detail', scaling: 'body' },
};

/** A label and its figure. The figure moves to the next line if they do not fit side by side. */
const FigureRow = ({ label, value, color, variant = 'stat' }) => {
  const { labelProps, valueVariant, scaling } = VARIANTS[variant];
  return (
    <Row wrap accessible style={styles.row}>
      <AppText {...labelProps} scaling={scaling}>
        {label}
      </AppText>
      <AppText variant={valueVariant} color={color} scaling={scaling} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({ row: { rowGap: 0 }, value: { marginLeft: 'auto' } });

export default FigureRow;
