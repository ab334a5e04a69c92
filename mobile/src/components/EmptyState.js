import { createStylesHook, useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Column from './Column';
import IconDisc from './IconDisc';

/** `children` are the buttons that lead to the next step. */
const EmptyState = ({ icon, title, message, children }) => {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Column gap="md" centered style={styles.container}>
      <IconDisc icon={icon} size={hasLargeText ? 56 : 88} background="accentTint" />
      <AppText role="heading" variant={hasLargeText ? 'heading' : 'title'} centered>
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
};

const useStyles = createStylesHook(({ hasLargeText }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: hasLargeText ? spacing.xs : spacing.lg,
  },
  actions: { maxWidth: '100%', marginTop: spacing.sm },
}));

export default EmptyState;
