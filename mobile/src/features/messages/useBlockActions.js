import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { useFormat } from '../../i18n/useFormat';
import { useSetBlocked } from './playerQueries';

export const useBlockActions = () => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { confirmAction, showError } = useFeedback();
  const { mutateAsync, isPending } = useSetBlocked();
  const setBlocked = (playerId, blocked) => mutateAsync({ playerId, blocked }).catch(showError);

  return {
    isPending,
    blockPlayer: async ({ id, displayName }) => {
      const isConfirmed = await confirmAction({
        title: t('messages.block.title', { name: formatName(displayName) }),
        message: t('messages.block.message'),
        confirmLabel: t('messages.block.label'),
        destructive: true,
      });
      if (isConfirmed) await setBlocked(id, true);
    },
    unblockPlayer: ({ id }) => setBlocked(id, false),
  };
};
