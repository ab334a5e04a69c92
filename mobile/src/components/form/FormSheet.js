import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../Button';
import ErrorText from '../ErrorText';
import ScrollBody from '../ScrollBody';
import SheetFooter from '../SheetFooter';
import GuardedSheet from './GuardedSheet';

/** A short form from `useAppForm` in a sheet, with its submit button pinned beneath the fields. */
const FormSheet = ({ form, title, submitLabel, submitVariant, onClose, children }) => {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  return (
    <GuardedSheet title={title} isDirty={isDirty} onClose={onClose}>
      <ScrollBody style={isSubmitting && styles.locked}>{children}</ScrollBody>
      <SheetFooter>
        <ErrorText message={form.errorMessage} scaling="compact" />
        <Button
          label={submitLabel ?? t('common.save')}
          variant={submitVariant}
          busy={isSubmitting}
          onPress={form.submitForm}
        />
      </SheetFooter>
    </GuardedSheet>
  );
};

const styles = StyleSheet.create({
  // A picker opened during the save would be dismissed together with this sheet.
  locked: { pointerEvents: 'none' },
});

export default FormSheet;
