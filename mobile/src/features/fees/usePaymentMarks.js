import { toLocalDay } from '@takkyu/core/common/dates.js';
import { mergePayments } from '@takkyu/core/fees/expenses.js';
import { useMutationState } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { useFormat } from '../../i18n/useFormat';
import { useUpdatePayment } from './queries';

/** The lines of `expense` with a status request in flight, from any screen. */
const useSavingPayments = (expense) => {
  const pendingMarks = useMutationState({
    filters: { status: 'pending' },
    select: ({ state }) => state.variables,
  }).filter((input) => input?.expenseId === expense.id && input.status);

  return expense.payments.flatMap((payment) => {
    const mark = pendingMarks.find(({ userId }) => userId === payment.userId);
    return mark ? { ...payment, status: mark.status, isSaving: true } : [];
  });
};

/** True if `payment` has a date or method that marking it paid again (cash, today) would lose. */
const hasCustomDetails = ({ paidAt, method }) =>
  Boolean(paidAt) && (method !== 'cash' || toLocalDay(paidAt) !== toLocalDay(new Date()));

/**
 * Returns `markPayment(payment, status)`, and `savedExpense` with in-flight marks applied as
 * `expense`. The cache holds only saved marks, so a failed request needs no rollback.
 */
export const usePaymentMarks = (savedExpense) => {
  const { t } = useTranslation();
  const { formatError, formatName } = useFormat();
  const { showError, showToast } = useFeedback();
  const { mutateAsync: updatePayment } = useUpdatePayment();
  const savingPayments = useSavingPayments(savedExpense);

  const markPayment = useCallback(
    async (payment, status) => {
      const { expenseId, userId, paidAt, method } = payment;
      const name = formatName(payment.displayName);
      const restorePayment = () =>
        updatePayment({ expenseId, userId, status: 'paid', paidAt, method }).catch(showError);
      try {
        await updatePayment({ expenseId, userId, status });
      } catch (error) {
        showToast(t('fees.payment.markFailed', { name, reason: formatError(error) }));
        return;
      }
      if (hasCustomDetails(payment)) {
        showToast(t('fees.payment.markedUnpaid', { name }), {
          label: t('collection.undo'),
          onPress: restorePayment,
        });
      }
    },
    [updatePayment, showError, showToast, formatError, formatName, t],
  );

  return { expense: mergePayments(savedExpense, savingPayments), markPayment };
};
