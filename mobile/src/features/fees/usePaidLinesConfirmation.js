import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { SUBMIT_CANCELLED } from '../../components/form/useAppForm';
import { useFormat } from '../../i18n/useFormat';

/** The dialog actions that say what happened to the money of deleted paid lines. */
export const listRefundActions = (t) => [
  { value: 'retained', label: t('fees.paidLines.retained'), destructive: true },
  { value: 'refunded', label: t('fees.paidLines.refunded'), destructive: true },
];

/**
 * Returns `runWithRefundChoice({paidCount, paidAmount}, sendRequest)`, which asks whether the money
 * was refunded and then calls `sendRequest({confirm: true, refunded})`. It resolves to the
 * request's result, or to `SUBMIT_CANCELLED` if the user cancels.
 */
export const useRefundChoice = () => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const { chooseAction } = useFeedback();

  return async ({ paidCount, paidAmount }, sendRequest) => {
    const choice = await chooseAction({
      title: t('fees.paidLines.title'),
      message: t('fees.paidLines.message', { count: paidCount, amount: formatYen(paidAmount) }),
      actions: listRefundActions(t),
    });
    if (choice === null) return SUBMIT_CANCELLED;
    return sendRequest({ confirm: true, refunded: choice === 'refunded' });
  };
};

/**
 * Returns `runWithConfirmation(sendRequest)`, which calls `sendRequest({confirm, refunded})` with
 * both false. If that would delete paid lines, it repeats the request through `useRefundChoice`.
 */
export const usePaidLinesConfirmation = () => {
  const runWithRefundChoice = useRefundChoice();

  return async (sendRequest) => {
    try {
      return await sendRequest({ confirm: false, refunded: false });
    } catch (error) {
      if (error.code !== 'confirmationNeeded') throw error;
      return runWithRefundChoice(error.details, sendRequest);
    }
  };
};
