import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { SUBMIT_CANCELLED } from '../../components/form/useAppForm';
import { useFormat } from '../../i18n/useFormat';

/** The dialog text for deleting an expense whose paid lines are `paid`, a `{count, amount}`. */
export const getPaidExpenseText = (t, paid) => ({
  title: t('fees.paidLines.title'),
  message: t('fees.paidLines.message', paid),
});

/**
 * Returns `confirmAndDelete({paidLines, getDialogText, sendRequest})`, which asks first and
 * resolves to the request's result, or to `SUBMIT_CANCELLED` if the user declines.
 *
 * - `paidLines`: the expected `{paidCount, paidAmount}`. If the server's sum differs, it asks again.
 * - `getDialogText({count, amount})`: returns the `{title, message}` for those paid lines.
 * - `sendRequest({confirm, paidAmount, refunded})`: sends the request that deletes them.
 */
export const useConfirmedDeletion = () => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const { chooseAction } = useFeedback();
  const deleteActions = [{ value: 'delete', label: t('common.delete'), destructive: true }];
  const refundActions = [
    { value: 'retained', label: t('fees.paidLines.retained'), destructive: true },
    { value: 'refunded', label: t('fees.paidLines.refunded'), destructive: true },
  ];

  const confirmAndDelete = async ({ paidLines, getDialogText, sendRequest }) => {
    const { paidCount, paidAmount } = paidLines;
    const choice = await chooseAction({
      ...getDialogText({ count: paidCount, amount: formatYen(paidAmount) }),
      actions: paidCount > 0 ? refundActions : deleteActions,
    });
    if (choice === null) return SUBMIT_CANCELLED;
    try {
      return await sendRequest({ confirm: true, paidAmount, refunded: choice === 'refunded' });
    } catch (error) {
      if (error.code !== 'confirmationNeeded') throw error;
      return confirmAndDelete({ paidLines: error.details, getDialogText, sendRequest });
    }
  };

  return confirmAndDelete;
};
