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
 * `trackChange` comes from `useLastChange`.
 */
export const usePaymentMarks = (savedExpense, trackChange) => {
  const { t } = useTranslation();
  const { formatError, formatName } = useFormat();
  const { showToast } = useFeedback();
  const { mutateAsync: updatePayment } = useUpdatePayment();
  const savingPayments = useSavingPayments(savedExpense);

  const markPayment = useCallback(
    (payment, status) => {
      const { expenseId, userId, status: previousStatus, paidAt, method } = payment;
      const name = formatName(payment.displayName);
      const previousFields = { status: previousStatus, ...(paidAt && { paidAt, method }) };
      const saveMark = async () => {
        await updatePayment({ expenseId, userId, status });
        return {
          message: t(`fees.payment.marked.${status}`, { name }),
          undo: () => updatePayment({ expenseId, userId, ...previousFields }),
        };
      };
      return trackChange(saveMark).catch((error) =>
        showToast(t('fees.payment.markFailed', { name, reason: formatError(error) })),
      );
    },
    [updatePayment, trackChange, showToast, formatError, formatName, t],
  );

  return { expense: mergePayments(savedExpense, savingPayments), markPayment };
};
