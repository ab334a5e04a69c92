import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Card from './Card';
import Chevron from './Chevron';
import Column from './Column';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** A two-line button above a screen's body, with its own margins. `onDismiss` adds a close button. */
const Banner = ({ icon, caption, text, busy, dismissLabel, onPress, onDismiss }) => {
  const { colors } = useTheme();
  return (
    <Card highlighted style={styles.card}>
      <Touchable aria-busy={busy} disabled={busy} style={styles.button} onPress={onPress}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <Icon name={icon} size={22} color="accentText" />
        )}
        <Column fill>
          <AppText variant="caption" color="accentText" scaling="compact" numberOfLines={1}>
            {caption}
          </AppText>
          <AppText variant="label" scaling="compact" numberOfLines={1}>
            {text}
          </AppText>
        </Column>
        {!onDismiss && <Chevron />}
      </Touchable>
      {onDismiss && (
        <IconButton
          icon="close"
          background="transparent"
          label={dismissLabel}
          onPress={onDismiss}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
});

export default Banner;
