import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useFormat } from '../i18n/useFormat';
import { createStylesHook, useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

const MAX_COLUMN_HEIGHT = 88;
const ROW_BAR_HEIGHT = 12;
// A zero value keeps a visible baseline.
const MIN_RATIO = 0.02;
const MUTED_OPACITY = 0.55;

const BarShape = ({ bar: { value, highlighted }, height }) => {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={height}>
      <Rect
        width="100%"
        height={height}
        rx={radii.xs}
        fill={value > 0 ? colors.accent : colors.inputBorder}
        opacity={highlighted ? 1 : MUTED_OPACITY}
      />
    </Svg>
  );
};

const VerticalBar = ({ bar, ratio }) => {
  const styles = useStyles();
  const { label, captions = [], valueText, description } = bar;
  return (
    <Column gap="xs" fill accessible role="img" aria-label={description} style={styles.column}>
      <AppText variant="cell" centered numberOfLines={1}>
        {valueText}
      </AppText>
      <View style={styles.columnShape}>
        <BarShape bar={bar} height={MAX_COLUMN_HEIGHT * ratio} />
      </View>
      <Column>
        {[label, ...captions].map((text, index) => (
          <AppText key={index} variant="cell" color="secondary" centered numberOfLines={1}>
            {text}
          </AppText>
        ))}
      </Column>
    </Column>
  );
};

const HorizontalBar = ({ bar, ratio }) => {
  const styles = useStyles();
  const { joinParts } = useFormat();
  const { label, captions, valueText, description } = bar;
  return (
    <Row accessible role="img" aria-label={description}>
      <AppText variant="label" scaling="compact" numberOfLines={1} style={styles.rowLabel}>
        {label}
      </AppText>
      <Column fill style={styles.rowShape}>
        <View style={{ width: `${100 * ratio}%` }}>
          <BarShape bar={bar} height={ROW_BAR_HEIGHT} />
        </View>
        {captions && (
          <AppText variant="caption" color="secondary" scaling="compact">
            {joinParts(...captions)}
          </AppText>
        )}
      </Column>
      <AppText variant="label" scaling="compact" style={styles.rowValue}>
        {valueText}
      </AppText>
    </Row>
  );
};

/**
 * `bars` is a list of `{key, label, captions?, value, valueText, description, highlighted}`. With
 * large text the bars are horizontal, because a column is too narrow for its label to grow.
 */
const BarChart = ({ bars, maxValue }) => {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const Bar = hasLargeText ? HorizontalBar : VerticalBar;
  return (
    <View style={hasLargeText ? styles.rows : styles.columns}>
      {bars.map((bar) => (
        <Bar key={bar.key} bar={bar} ratio={Math.max(MIN_RATIO, bar.value / maxValue)} />
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ textScales }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
  column: { maxWidth: 56 },
  columnShape: { width: '84%', alignSelf: 'center' },
  rows: { gap: spacing.xs },
  rowLabel: { width: 52 * textScales.compact },
  rowShape: { paddingVertical: spacing.xs },
  rowValue: { minWidth: 40 * textScales.compact, textAlign: 'right' },
}));

export default BarChart;
