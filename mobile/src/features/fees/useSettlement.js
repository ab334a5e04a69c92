import { sumAmounts } from '@takkyu/core/fees/payments.js';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { useFormat } from '../../i18n/useFormat';
import { useSettleLines, useUndoSettlement } from './balanceQueries';

/** Returns `settleLines({lines, method})`, which marks `lines` paid and shows a toast with Undo. */
export const useSettlement = (teamId) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const { showError, showToast } = useFeedback();
  const settleMutation = useSettleLines();
  const undoMutation = useUndoSettlement();

  const showResult = (payments, requestedCount) => {
    if (payments.length === 0) return showToast(t('collection.settle.nothingChanged'));
    const values = { count: payments.length, amount: formatYen(sumAmounts(payments)) };
    const message =
      payments.length < requestedCount
        ? t('collection.settle.partlyDone', values)
        : t('collection.settle.done', values);
    return showToast(message, {
      label: t('collection.undo'),
      onPress: () => undoMutation.mutateAsync({ teamId, payments }).catch(showError),
    });
  };

  return async ({ lines, method }) => {
    const { payments } = await settleMutation.mutateAsync({ teamId, lines, method });
    showResult(payments, lines.length);
  };
};
