import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { useTheme } from '../../../theme/theme';

const LINE_HEIGHT = 15;

export const getLineHeight = (textScales) => Math.ceil(LINE_HEIGHT * textScales.grid);

/**
 * Text in a month cell. It wraps and hides the lines after `maxLineCount`, because `numberOfLines`
 * ends with an ellipsis or half a character, and a line holds only four.
 */
const CellLabel = ({ maxLineCount = 1, style, textStyle, ...textProps }) => {
  const { textScales } = useTheme();
  return (
    <View style={[styles.frame, { maxHeight: maxLineCount * getLineHeight(textScales) }, style]}>
      <AppText
        variant="cell"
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
