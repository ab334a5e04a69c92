import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import AppText from './AppText';
import Button from './Button';

const ConfirmDialog = ({ title, message, confirmLabel, cancelLabel, destructive, onResult }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={() => onResult(false)}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView>
          <View role="alertdialog" aria-label={title} style={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="secondary" style={styles.message}>
              {message}
            </AppText>
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onResult(true)}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onResult(false)}
            />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    maxHeight: '90%',
    margin: spacing.xxl,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
}));

export default ConfirmDialog;
