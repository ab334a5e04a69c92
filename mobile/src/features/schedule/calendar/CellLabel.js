import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { useTheme } from '../../../theme/theme';

const LINE_HEIGHT = 15;
// Japanese may wrap between any two characters. Its ranges start at U+3000.
const JAPANESE_PATTERN = /[\u3000-\u9FFF\uFF00-\uFFEF]/;

export const getLineHeight = (textScales) => Math.ceil(LINE_HEIGHT * textScales.grid);

/**
 * `text` in a calendar cell, where a line holds about four characters. Each word is its own Text,
 * so a long one is truncated instead of broken. Lines after `maxLineCount` are hidden.
 */
const CellLabel = ({ text, color, centered, maxLineCount = 1, style, textStyle }) => {
  const { textScales } = useTheme();
  const maxHeight = maxLineCount * getLineHeight(textScales);
  return (
    <View style={[styles.frame, centered && styles.centered, { maxHeight }, style]}>
      {text.split(' ').map((word, index) => (
        <AppText
          key={index}
          variant="cell"
          color={color}
          centered={centered}
          numberOfLines={JAPANESE_PATTERN.test(word) ? undefined : 1}
          textBreakStrategy="simple"
          style={[styles.word, textStyle]}
        >
          {word}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 3,
    paddingLeft: 2,
    borderRadius: 4,
    overflow: 'hidden',
  },
  centered: { justifyContent: 'center', paddingLeft: 0 },
  word: { lineHeight: LINE_HEIGHT },
});

export default CellLabel;
