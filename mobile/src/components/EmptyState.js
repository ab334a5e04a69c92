import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Column from './Column';
import IconDisc from './IconDisc';

/** `children` are the buttons that lead to the next step. */
const EmptyState = ({ icon, title, message, children }) => (
  <Column gap="md" centered style={styles.container}>
    <IconDisc icon={icon} size={88} background="accentTint" />
    <AppText role="heading" variant="title" centered>
      {title}
    </AppText>
    <AppText color="secondary" centered>
      {message}
    </AppText>
    <Column gap="sm" style={styles.actions}>
      {children}
    </Column>
  </Column>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  actions: { marginTop: spacing.sm },
});

export default EmptyState;
