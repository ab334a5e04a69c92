import { toLocalDate, toLocalDay } from '@takkyu/core/common/dates.js';
import { PAYMENT_STATUSES, paymentFormSchema } from '@takkyu/core/fees/schemas.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import DateTimeInput from '../../../components/form/DateTimeInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import SegmentedInput from '../../../components/form/SegmentedInput';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../utils/useClock';
import { pickChangedFields } from '../pickChangedFields';
import { useUpdatePayment } from '../queries';
import AmountInput from './AmountInput';
import MethodInput from './MethodInput';
import PaymentHistorySheet from './PaymentHistorySheet';

// Noon stays on the same day in the server's zone for any nearby phone.
const toPaidAt = (day) => toLocalDate(day, '12:00').toISOString();

const toInput = ({ paidDay, ...values }) => ({ ...values, paidAt: toPaidAt(paidDay) });

/** Edits one line. It sends only the changed fields, so it cannot revert someone else's mark. */
const PaymentSheet = ({ teamId, payment, trackChange, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { expenseId, userId, status, amount, note } = payment;
  const name = useFormat().formatName(payment.displayName);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const updatePayment = useUpdatePayment();
  const original = {
    status,
    amount,
    note,
    method: payment.method ?? 'cash',
    paidDay: payment.paidAt ? toLocalDay(payment.paidAt) : today,
  };

  const saveChanges = async (input) => {
    const changes = pickChangedFields(input, toInput(original));
    if (Object.keys(changes).length === 0) return;
    await trackChange(async () => {
      await updatePayment.mutateAsync({ expenseId, userId, ...changes });
      return { message: t('fees.payment.saved', { name }) };
    });
  };

  const form = useAppForm({
    schema: paymentFormSchema,
    defaultValues: { ...original, amount: String(amount) },
    toInput,
    onSubmit: saveChanges,
    onSuccess: onClose,
  });
  const isPaid = useWatch({ control: form.control, name: 'status' }) === 'paid';

  return (
    <FormSheet form={form} title={name} onClose={onClose}>
      <Field
        form={form}
        name="status"
        as={SegmentedInput}
        hideLabel
        label={t('collection.status')}
        options={PAYMENT_STATUSES}
        getLabel={(option) => t(`fees.statuses.${option}`)}
      />
      <Field form={form} name="amount" as={AmountInput} hint={t('collection.customAmountHint')} />
      {isPaid && (
        <>
          <Field form={form} name="method" as={MethodInput} />
          <Field form={form} name="paidDay" as={DateTimeInput} label={t('collection.paidDay')} />
        </>
      )}
      <Field
        form={form}
        name="note"
        label={t('fees.payment.note')}
        hint={t('fees.payment.noteHint', { name })}
      />
      <Button
        small
        variant="text"
        icon="history"
        label={t('collection.history.title')}
        onPress={() => setIsHistoryOpen(true)}
      />
      {isHistoryOpen && (
        <PaymentHistorySheet
          teamId={teamId}
          payment={payment}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </FormSheet>
  );
};

export default PaymentSheet;
