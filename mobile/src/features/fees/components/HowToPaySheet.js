import { paymentNoteSchema } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import { useSetPaymentNote } from '../balanceQueries';

const HowToPaySheet = ({ teamId, paymentNote, onClose }) => {
  const { t } = useTranslation();
  const setPaymentNote = useSetPaymentNote();
  const form = useAppForm({
    schema: paymentNoteSchema,
    defaultValues: { paymentNote },
    onSubmit: (input) => setPaymentNote.mutateAsync({ teamId, ...input }),
    onSuccess: onClose,
  });

  return (
    <FormSheet form={form} title={t('collection.howToPay.title')} onClose={onClose}>
      <Field
        form={form}
        name="paymentNote"
        label={t('collection.howToPay.label')}
        placeholder={t('collection.howToPay.placeholder')}
        multiline
      />
    </FormSheet>
  );
};

export default HowToPaySheet;
