import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import AppText from './AppText';
import Button from './Button';

/** `onResult` receives the `value` of the chosen action, or null when the dialog is cancelled. */
const ActionDialog = ({ title, message, actions, cancelLabel, onResult }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollView = useRef(null);
  // iOS has no persistent scrollbar to show that the message continues.
  const showScrollbar = () => scrollView.current?.flashScrollIndicators();
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={() => onResult(null)}
        contentContainerStyle={styles.dialog}
      >
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <ScrollView ref={scrollView} persistentScrollbar onContentSizeChange={showScrollbar}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="secondary" style={styles.message}>
              {message}
            </AppText>
          </ScrollView>
          {actions.map(({ value, label, destructive }) => (
            <Button
              key={label}
              variant={destructive ? 'danger' : 'primary'}
              label={label}
              onPress={() => onResult(value)}
            />
          ))}
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onResult(null)}
          />
        </View>
      </Modal>
    </Portal>
  );
};

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: hasLargeText ? spacing.sm : spacing.xxl,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { flexShrink: 1, gap: spacing.sm, padding: spacing.xl },
  message: { marginVertical: spacing.sm },
}));

export default ActionDialog;
