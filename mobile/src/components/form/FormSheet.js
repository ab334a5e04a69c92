import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import AppText from '../AppText';
import Button from '../Button';
import ErrorText from '../ErrorText';
import ScrollBody from '../ScrollBody';
import Sheet from '../Sheet';

/**
 * A short form from `useAppForm` in a sheet. Closing it with unsaved changes asks first, in the
 * same sheet, since iOS does not reliably dismiss two nested modals at once.
 */
const FormSheet = ({ form, title, submitLabel, submitVariant, onClose, children }) => {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty, isSubmitting } = form.formState;
  const keepEditing = () => setIsConfirmingDiscard(false);

  const requestClose = () => {
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  };

  return (
    <Sheet
      title={isConfirmingDiscard ? t('common.discard.title') : title}
      onClose={isConfirmingDiscard ? keepEditing : requestClose}
    >
      <ScrollBody style={[isConfirmingDiscard && styles.hidden, isSubmitting && styles.locked]}>
        {children}
        <ErrorText message={form.errorMessage} />
        <Button
          label={submitLabel ?? t('common.save')}
          variant={submitVariant}
          busy={isSubmitting}
          onPress={form.submitForm}
        />
      </ScrollBody>
      {isConfirmingDiscard && (
        <ScrollBody>
          <AppText color="secondary">{t('common.discard.message')}</AppText>
          <Button variant="danger" label={t('common.discard.confirm')} onPress={onClose} />
          <Button variant="secondary" label={t('common.discard.cancel')} onPress={keepEditing} />
        </ScrollBody>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // The inputs stay mounted, so they keep their state.
  hidden: { display: 'none' },
  // A picker opened during the save would be dismissed together with this sheet.
  locked: { pointerEvents: 'none' },
});

export default FormSheet;
