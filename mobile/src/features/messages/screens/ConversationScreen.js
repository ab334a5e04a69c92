import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Divider from '../../../components/Divider';
import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import ConversationFooter from '../components/ConversationFooter';
import ConversationHeader from '../components/ConversationHeader';
import MessageList from '../components/MessageList';
import { usePlayerFallback } from '../playerQueries';
import { useThread } from '../queries';
import { EMPTY_THREAD } from '../thread';
import { useMarkRead } from '../useMarkRead';
import { useMessageRows } from '../useMessageRows';

const ConversationScreen = ({ route }) => {
  const { t } = useTranslation();
  const playerId = route.params.userId;
  const threadQuery = useThread(playerId);
  const thread = threadQuery.data ?? EMPTY_THREAD;
  const player = usePlayerFallback(playerId, thread.player);
  const rows = useMessageRows(playerId, thread.messages);
  const listRef = useRef(null);
  useMarkRead(playerId, thread);

  const footer = (
    <ConversationFooter
      playerId={playerId}
      player={player}
      isUnavailable={threadQuery.error?.code === 'notFound' || player?.hasAccount === false}
      onQueued={() => listRef.current?.scrollToOffset({ offset: 0 })}
    />
  );

  return (
    <Screen footer={footer}>
      <ConversationHeader player={player} />
      <Divider />
      {rows.length > 0 ? (
        <MessageList listRef={listRef} playerId={playerId} thread={thread} rows={rows} />
      ) : (
        <ScrollBody>
          <QueryState query={threadQuery}>
            {() => (
              <EmptyState
                icon="hand-wave-outline"
                title={t('messages.emptyThread.title')}
                message={t('messages.emptyThread.message')}
              />
            )}
          </QueryState>
        </ScrollBody>
      )}
    </Screen>
  );
};

export default ConversationScreen;
