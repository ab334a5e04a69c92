import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';

/** Shows `parts` as one text whose lines break between parts. Each has its trailing separator. */
const TextParts = ({ parts, ...textProps }) => (
  <View style={styles.parts}>
    {parts.map((part) => (
      <AppText key={part} {...textProps}>
        {part}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});

export default TextParts;
