import { useTranslation } from 'react-i18next';
import { useFeedback } from '../FeedbackProvider';

/**
 * Returns `saveOrOverwrite({updatedAt, sendRequest, loadConflict})`, which calls
 * `sendRequest(updatedAt)` and, after a `staleEdit` error, asks before sending again. If the user
 * declines, it rejects with that error, so the form says that nothing was saved.
 *
 * `loadConflict()` returns the dialog's `{title, message, confirmLabel}`. If that shows the stored
 * version, add its `updatedAt`, so that a further edit is not overwritten unseen.
 */
export const useConfirmedOverwrite = () => {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();

  const saveOrOverwrite = async ({ updatedAt, sendRequest, loadConflict }) => {
    try {
      return await sendRequest(updatedAt);
    } catch (error) {
      if (error.code !== 'staleEdit') throw error;
      const { updatedAt: shownUpdatedAt, ...dialog } = await loadConflict();
      const isConfirmed = await confirmAction({
        ...dialog,
        cancelLabel: t('common.discard.cancel'),
      });
      if (!isConfirmed) throw error;
      return saveOrOverwrite({ updatedAt: shownUpdatedAt, sendRequest, loadConflict });
    }
  };
  return saveOrOverwrite;
};
