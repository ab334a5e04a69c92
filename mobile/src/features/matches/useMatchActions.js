import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { useConfirmedOverwrite } from '../../components/form/useConfirmedOverwrite';
import { useAccount } from '../../services/context';
import { useDeleteMatch, useUpdateMatch } from './queries';
import { useMatchLabels } from './useMatchLabels';

/** The writes to one `match` and their confirmation dialogs. */
export const useMatchActions = (match) => {
  const { t } = useTranslation();
  const { formatSide } = useMatchLabels();
  const { confirmAction, showError } = useFeedback();
  const saveOrOverwrite = useConfirmedOverwrite();
  const { outbox } = useAccount();
  const updateMutation = useUpdateMatch();
  const deleteMutation = useDeleteMatch();

  const getDeleteDialog = () => ({
    title: t('matches.delete.title'),
    message: t('matches.delete.message', { a: formatSide(match, 'A'), b: formatSide(match, 'B') }),
    confirmLabel: t('common.delete'),
    destructive: true,
  });

  const saveChanges = (changes) =>
    saveOrOverwrite({
      updatedAt: match.updatedAt,
      sendRequest: (updatedAt) => updateMutation.mutateAsync({ ...changes, updatedAt }),
      loadConflict: () => ({
        title: t('matches.staleEdit.title'),
        message: t('matches.staleEdit.message'),
        confirmLabel: t('matches.staleEdit.confirm'),
      }),
    });

  const discardQueuedMatch = async () => {
    if (!(await confirmAction(getDeleteDialog()))) return;
    const { id, teamId, leagueId } = match;
    await outbox.enqueueItem('match', { id, teamId, leagueId, isDeleted: true }).catch(showError);
  };

  const discardRefusedEdit = async () => {
    const isConfirmed = await confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      destructive: true,
    });
    if (isConfirmed) await outbox.discardItem(match.outboxItem).catch(showError);
  };

  return {
    saveChanges,
    getDeleteDialog,
    deleteMatch: () => deleteMutation.mutateAsync(match),
    discardQueuedMatch,
    discardRefusedEdit,
  };
};
