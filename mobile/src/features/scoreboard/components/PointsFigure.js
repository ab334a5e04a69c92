import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { fontSizes } from '../../../theme/tokens';

const LINE_HEIGHT_RATIO = 1.25;

/** The width in ems, with a margin, that fits any score up to `points` in the figure font. */
const getWidthInEms = (points) => {
  if (points < 10) return 0.8;
  return points < 20 ? 1.15 : 1.4;
};

/** `points` at the largest size that also fits `leadingPoints`, so that both halves match. */
const PointsFigure = ({ points, leadingPoints, highlighted }) => {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const fittedSize = Math.min(width / getWidthInEms(leadingPoints), height / LINE_HEIGHT_RATIO);
  const fontSize = Math.max(Math.floor(fittedSize), fontSizes.hero);
  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={styles.frame}>
      <AppText
        variant="hero"
        color={highlighted ? 'accentText' : 'text'}
        allowFontScaling={false}
        centered
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {points}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
});

export default PointsFigure;
