import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { SUBMIT_CANCELLED } from '../../components/form/useAppForm';
import { useConfirmedOverwrite } from '../../components/form/useConfirmedOverwrite';
import { useFormat } from '../../i18n/useFormat';
import { useNewId } from '../../utils/ids';
import { useCreateExpense, useDeleteExpense, useExpense, useUpdateExpense } from './queries';
import { getPaidExpenseText, useConfirmedDeletion } from './useConfirmedDeletion';

/** The writes to one expense. Each resolves to `SUBMIT_CANCELLED` if the user declines a dialog. */
export const useExpenseActions = ({ id, label, paidCount, collected }) => {
  const { t } = useTranslation();
  const { formatDay, formatYen, joinParts } = useFormat();
  const { confirmAction } = useFeedback();
  const saveOrOverwrite = useConfirmedOverwrite();
  const confirmAndDelete = useConfirmedDeletion();
  const { refetch: refetchExpense } = useExpense(id);
  const newId = useNewId();
  const createMutation = useCreateExpense();
  const updateMutation = useUpdateExpense();
  const deleteMutation = useDeleteExpense();

  const loadConflict = async () => {
    const { data: expense } = await refetchExpense({ throwOnError: true });
    const latest = joinParts(
      expense.label,
      formatYen(expense.amount),
      t(`fees.kinds.${expense.kind}`),
      t('fees.dueOn', { day: formatDay(expense.dueDate) }),
    );
    return {
      title: t('fees.conflict.title'),
      message: t('fees.conflict.message', { latest }),
      confirmLabel: t('fees.conflict.confirm'),
      updatedAt: expense.updatedAt,
    };
  };

  const saveChanges = (changes, openedUpdatedAt) =>
    saveOrOverwrite({
      updatedAt: openedUpdatedAt,
      sendRequest: (updatedAt) => updateMutation.mutateAsync({ ...changes, id, updatedAt }),
      loadConflict,
    });

  /** Saves `input` as a new expense, after someone else deleted this one. */
  const recreateExpense = async (input) => {
    const isConfirmed = await confirmAction({
      title: t('fees.recreate.title'),
      message: t('fees.recreate.message'),
      confirmLabel: t('fees.recreate.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
    if (!isConfirmed) return SUBMIT_CANCELLED;
    try {
      return await createMutation.mutateAsync({ ...input, id: newId });
    } catch (error) {
      if (error.code !== 'notFound' || !input.eventId) throw error;
      // The event was deleted too.
      return createMutation.mutateAsync({ ...input, id: newId, eventId: null });
    }
  };

  const deleteExpense = () =>
    confirmAndDelete({
      paidLines: { paidCount, paidAmount: collected },
      getDialogText: (paid) =>
        paid.count > 0
          ? getPaidExpenseText(t, paid)
          : { title: t('fees.delete.title', { label }), message: t('fees.delete.message') },
      sendRequest: (confirmation) => deleteMutation.mutateAsync({ id, ...confirmation }),
    });

  return { saveChanges, recreateExpense, deleteExpense };
};
