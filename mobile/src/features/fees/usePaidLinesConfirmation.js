import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { SUBMIT_CANCELLED } from '../../components/form/useAppForm';
import { useFormat } from '../../i18n/useFormat';

/**
 * Returns `runWithConfirmation(sendRequest)`, which calls `sendRequest({confirm: false})`. If that
 * would delete paid lines, it asks the user and repeats the request with `confirm: true`. It
 * resolves to the request's result, or to `SUBMIT_CANCELLED` if the user declines.
 */
export const usePaidLinesConfirmation = () => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const { confirmAction } = useFeedback();

  const confirmDeletion = ({ paidCount, paidAmount }) =>
    confirmAction({
      title: t('fees.paidLines.title'),
      message: t('fees.paidLines.message', { count: paidCount, amount: formatYen(paidAmount) }),
      confirmLabel: t('fees.paidLines.confirm'),
      destructive: true,
    });

  return async (sendRequest) => {
    try {
      return await sendRequest({ confirm: false });
    } catch (error) {
      if (error.code !== 'confirmationNeeded') throw error;
      const isConfirmed = await confirmDeletion(error.details);
      return isConfirmed ? sendRequest({ confirm: true }) : SUBMIT_CANCELLED;
    }
  };
};
