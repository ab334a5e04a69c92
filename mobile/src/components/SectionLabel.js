import { StyleSheet } from 'react-native';
import AppText from './AppText';

const SectionLabel = ({ color = 'secondary', style, ...textProps }) => (
  <AppText
    role="heading"
    variant="badge"
    scaling="compact"
    color={color}
    style={[styles.label, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.8 },
});

export default SectionLabel;
