import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import { spacing } from '../theme/tokens';

// The gap stands for a space, which a Japanese separator does not end with.
const getDefaultGap = (separator) => (/\S$/.test(separator) ? 'none' : 'xs');

/**
 * Text that wraps between `phrases`, each followed by `separator` except the last. In one Text, a
 * Japanese name would break after any character. Empty phrases are omitted.
 */
const PhraseRow = ({
  phrases,
  separator = '',
  gap = getDefaultGap(separator),
  centered,
  ...textProps
}) => (
  <View style={[styles.row, { columnGap: spacing[gap] }, centered && styles.centered]}>
    {phrases.filter(Boolean).map((phrase, index, { length }) => (
      <AppText key={index} centered={centered} {...textProps}>
        {index < length - 1 ? phrase + separator.trimEnd() : phrase}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  centered: { alignSelf: 'stretch', justifyContent: 'center' },
});

export default PhraseRow;
