import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import { COMPACT_FONT_SCALE } from '../../../theme/tokens';

const LINE_HEIGHT = 15;

export const getLineHeight = (fontScale) =>
  Math.ceil(LINE_HEIGHT * Math.min(fontScale, COMPACT_FONT_SCALE));

/**
 * Text in a month cell. It wraps and hides the lines after `maxLineCount`, because `numberOfLines`
 * ends with an ellipsis or half a character, and a line holds only four.
 */
const CellLabel = ({ maxLineCount = 1, style, textStyle, ...textProps }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.frame, { maxHeight: maxLineCount * getLineHeight(fontScale) }, style]}>
      <AppText
        variant="cell"
        compact
        textBreakStrategy="simple"
        style={[styles.text, textStyle]}
        {...textProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 2, borderRadius: 4, overflow: 'hidden' },
  text: { flexShrink: 0, lineHeight: LINE_HEIGHT },
});

export default CellLabel;
