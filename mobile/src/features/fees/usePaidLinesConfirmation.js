import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { SUBMIT_CANCELLED } from '../../components/form/useAppForm';
import { useFormat } from '../../i18n/useFormat';

/**
 * Returns `runWithConfirmation(sendRequest)`, which calls `sendRequest({confirm, refunded})` with
 * both false. If that would delete paid lines, it asks whether the money was refunded, asks for
 * confirmation, and repeats the request. It resolves to the request's result, or to
 * `SUBMIT_CANCELLED` if the user declines.
 */
export const usePaidLinesConfirmation = () => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const { confirmAction } = useFeedback();

  const askConfirmation = async ({ paidCount, paidAmount }) => {
    const amount = formatYen(paidAmount);
    // Asked first, so that the last dialog states the outcome and can still cancel it.
    const refunded = await confirmAction({
      title: t('fees.paidLines.refundTitle'),
      message: t('fees.paidLines.refundMessage', { count: paidCount, amount }),
      confirmLabel: t('fees.paidLines.refunded'),
      cancelLabel: t('fees.paidLines.retained'),
    });
    const confirm = await confirmAction({
      title: t('fees.paidLines.title'),
      message: refunded
        ? t('fees.paidLines.refundedOutcome', { amount })
        : t('fees.paidLines.retainedOutcome', { amount }),
      confirmLabel: t('fees.paidLines.confirm'),
      destructive: true,
    });
    return { confirm, refunded };
  };

  return async (sendRequest) => {
    try {
      return await sendRequest({ confirm: false, refunded: false });
    } catch (error) {
      if (error.code !== 'confirmationNeeded') throw error;
      const confirmation = await askConfirmation(error.details);
      return confirmation.confirm ? sendRequest(confirmation) : SUBMIT_CANCELLED;
    }
  };
};
