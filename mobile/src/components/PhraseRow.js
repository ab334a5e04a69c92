import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import { spacing } from '../theme/tokens';

/**
 * Text that wraps between `phrases`, each followed by `separator` except the last. In one Text, a
 * Japanese name would break after any character. Empty phrases are omitted.
 */
const PhraseRow = ({ phrases, separator = '', gap = 'xs', centered, ...textProps }) => (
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
