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

/**
 * Returns `markPayment(payment, status)`, and `savedExpense` with in-flight marks applied as
 * `expense`. The cache holds only saved marks, so a failed request needs no rollback.
 */
export const usePaymentMarks = (savedExpense) => {
  const { t } = useTranslation();
  const { formatError, formatName } = useFormat();
  const { showToast } = useFeedback();
  const { mutateAsync: updatePayment } = useUpdatePayment();
  const savingPayments = useSavingPayments(savedExpense);

  const markPayment = useCallback(
    async ({ expenseId, userId, displayName }, status) => {
      try {
        await updatePayment({ expenseId, userId, status });
      } catch (error) {
        showToast(
          t('fees.payment.markFailed', {
            name: formatName(displayName),
            reason: formatError(error),
          }),
        );
      }
    },
    [updatePayment, showToast, formatError, formatName, t],
  );

  return { expense: mergePayments(savedExpense, savingPayments), markPayment };
};
