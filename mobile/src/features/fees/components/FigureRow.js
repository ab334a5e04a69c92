import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { spacing } from '../../../theme/tokens';

const STRONG_LABEL = { variant: 'strong' };
const SECONDARY_LABEL = { variant: 'detail', color: 'secondary' };

// "headline" and "stat" summarize a list below them. "strong" and "detail" are the content itself.
const VARIANTS = {
  headline: { labelProps: STRONG_LABEL, valueVariant: 'figure', scaling: 'compact' },
  stat: { labelProps: SECONDARY_LABEL, valueVariant: 'smallFigure', scaling: 'compact' },
  strong: { labelProps: STRONG_LABEL, valueVariant: 'smallFigure', scaling: 'body' },
  detail: { labelProps: SECONDARY_LABEL, valueVariant: 'detail', scaling: 'body' },
};

/** A label and its figure. The figure moves to the next line if they do not fit side by side. */
const FigureRow = ({ label, value, color, variant = 'stat', accessible = true }) => {
  const { labelProps, valueVariant, scaling } = VARIANTS[variant];
  return (
    <View accessible={accessible} style={styles.row}>
      <AppText {...labelProps} scaling={scaling}>
        {label}
      </AppText>
      <AppText variant={valueVariant} color={color} scaling={scaling} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  value: { marginLeft: 'auto' },
});

export default FigureRow;
