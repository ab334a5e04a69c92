import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount } from '../../services/context';
import { useIsInForeground } from '../../utils/useIsInForeground';

/** Queues a read marker whenever unread messages of `thread` are on screen. */
export const useMarkRead = (playerId, { conversationId, messages, readSeq, syncedSeq }) => {
  const { outbox } = useAccount();
  const { showError } = useFeedback();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const hasUnread = messages.some(
    ({ senderId, seq }) => senderId === playerId && seq > readSeq && seq <= syncedSeq,
  );
  const shouldMark = hasUnread && isFocused && isInForeground;

  useEffect(() => {
    if (!shouldMark) return;
    outbox.enqueueItem('readMarker', { conversationId, playerId, seq: syncedSeq }).catch(showError);
  }, [conversationId, outbox, playerId, shouldMark, showError, syncedSeq]);
};
