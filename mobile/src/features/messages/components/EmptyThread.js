import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import ScrollBody from '../../../components/ScrollBody';
import { useIsNewConversation } from '../queries';

/** A conversation with no message to show: a new one, or one that has not loaded. */
const EmptyThread = ({ playerId, threadQuery, canWrite }) => {
  const { t } = useTranslation();
  const isNew = useIsNewConversation(playerId);
  const greeting = canWrite && (
    <EmptyState
      icon="hand-wave-outline"
      title={t('messages.emptyThread.title')}
      message={t('messages.emptyThread.message')}
    />
  );

  return (
    <ScrollBody>
      {isNew && canWrite ? greeting : <QueryState query={threadQuery}>{() => greeting}</QueryState>}
    </ScrollBody>
  );
};

export default EmptyThread;
