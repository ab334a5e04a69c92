import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Divider from '../../../components/Divider';
import Footer from '../../../components/Footer';
import Screen from '../../../components/Screen';
import { canMessagePlayer } from '../canMessagePlayer';
import Composer from '../components/Composer';
import ConversationHeader from '../components/ConversationHeader';
import EmptyThread from '../components/EmptyThread';
import MessageList from '../components/MessageList';
import UnreachableFooter from '../components/UnreachableFooter';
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
  const canWrite = canMessagePlayer(player, threadQuery.error);
  const listRef = useRef(null);
  useMarkRead(playerId, thread);

  const composerFooter = (
    <Footer offlineMessage={t('messages.offline')}>
      <Composer
        playerId={playerId}
        recipientName={player?.displayName}
        onQueued={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
    </Footer>
  );

  return (
    <Screen footer={canWrite ? composerFooter : <UnreachableFooter player={player} />}>
      <ConversationHeader player={player} />
      <Divider />
      {rows.length > 0 ? (
        <MessageList
          listRef={listRef}
          playerId={playerId}
          thread={thread}
          rows={rows}
          canWrite={canWrite}
        />
      ) : (
        <EmptyThread playerId={playerId} threadQuery={threadQuery} canWrite={canWrite} />
      )}
    </Screen>
  );
};

export default ConversationScreen;
