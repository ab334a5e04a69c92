import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../AppText';
import Button from '../Button';
import ErrorText from '../ErrorText';
import ScrollBody from '../ScrollBody';
import Sheet from '../Sheet';

/** A short form from `useAppForm` in a sheet. Closing it with unsaved changes asks first. */
const FormSheet = ({ form, title, submitLabel, submitVariant, onClose, children }) => {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty, isSubmitting } = form.formState;
  const keepEditing = () => setIsConfirmingDiscard(false);

  return (
    <Sheet title={title} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      <ScrollBody>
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
        <Sheet title={t('common.discard.title')} onClose={keepEditing}>
          <ScrollBody>
            <AppText color="secondary">{t('common.discard.message')}</AppText>
            <Button variant="danger" label={t('common.discard.confirm')} onPress={onClose} />
            <Button variant="secondary" label={t('common.discard.cancel')} onPress={keepEditing} />
          </ScrollBody>
        </Sheet>
      )}
    </Sheet>
  );
};

export default FormSheet;
