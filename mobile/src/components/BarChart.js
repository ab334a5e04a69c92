import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { radii } from '../theme/tokens';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;
const MUTED_OPACITY = 0.55;

/** `bars` is a list of `{key, label, caption?, value, valueText, description, highlighted}`. */
const BarChart = ({ bars, maxValue }) => {
  const { colors } = useTheme();
  return (
    <Row style={styles.chart}>
      {bars.map(({ key, label, caption, value, valueText, description, highlighted }) => {
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maxValue);
        return (
          <Column
            key={key}
            gap="xs"
            fill
            accessible
            role="img"
            aria-label={description}
            style={styles.bar}
          >
            <AppText variant="cell" centered numberOfLines={1}>
              {valueText}
            </AppText>
            <Svg width="84%" height={height} style={styles.drawing}>
              <Rect
                width="100%"
                height={height}
                rx={radii.xs}
                fill={value > 0 ? colors.accent : colors.inputBorder}
                opacity={highlighted ? 1 : MUTED_OPACITY}
              />
            </Svg>
            <AppText variant="cell" color="secondary" centered numberOfLines={1}>
              {label}
            </AppText>
            {caption ? (
              <AppText variant="cell" color="secondary" centered numberOfLines={1}>
                {caption}
              </AppText>
            ) : null}
          </Column>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  chart: { gap: 0, alignItems: 'flex-end', justifyContent: 'space-around' },
  bar: { maxWidth: 56 },
  drawing: { alignSelf: 'center' },
});

export default BarChart;
