import { sumAmounts } from '@takkyu/core/fees/payments.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useSettleLines, useUndoSettlement } from './balanceQueries';

/** Returns `settleLines({lines, method})`, which marks `lines` paid and resolves to `{message, undo?}`. */
export const useSettlement = (teamId) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const settleMutation = useSettleLines();
  const undoMutation = useUndoSettlement();

  return async ({ lines, method }) => {
    const { payments } = await settleMutation.mutateAsync({ teamId, lines, method });
    if (payments.length === 0) return { message: t('collection.settle.nothingChanged') };
    const values = { count: payments.length, amount: formatYen(sumAmounts(payments)) };
    const message =
      payments.length < lines.length
        ? t('collection.settle.partlyDone', values)
        : t('collection.settle.done', values);
    return { message, undo: () => undoMutation.mutateAsync({ teamId, payments }) };
  };
};
