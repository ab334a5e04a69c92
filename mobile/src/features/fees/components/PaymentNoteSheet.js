import { paymentChangesSchema } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFormat } from '../../../i18n/useFormat';
import { useUpdatePayment } from '../queries';

const PaymentNoteSheet = ({ payment, onClose }) => {
  const { t } = useTranslation();
  const { expenseId, userId, displayName, note } = payment;
  const name = useFormat().formatName(displayName);
  const updatePayment = useUpdatePayment();
  const form = useAppForm({
    schema: paymentChangesSchema,
    defaultValues: { note },
    onSubmit: (changes) => updatePayment.mutateAsync({ expenseId, userId, ...changes }),
    onSuccess: onClose,
  });

  return (
    <FormSheet form={form} title={t('fees.payment.noteFor', { name })} onClose={onClose}>
      <Field
        form={form}
        name="note"
        label={t('fees.payment.note')}
        hint={t('fees.payment.noteHint', { name })}
        multiline
      />
    </FormSheet>
  );
};

export default PaymentNoteSheet;
