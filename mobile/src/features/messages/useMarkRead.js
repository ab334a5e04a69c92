import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount } from '../../services/context';

const subscribeToAppState = (listener) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const isAppInForeground = () => AppState.currentState !== 'background';

/** Queues a read marker whenever unread messages of `thread` are on screen. */
export const useMarkRead = (playerId, { conversationId, messages, readSeq, syncedSeq }) => {
  const { outbox } = useAccount();
  const { showError } = useFeedback();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const hasUnread = messages.some(
    ({ senderId, seq }) => senderId === playerId && seq > readSeq && seq <= syncedSeq,
  );
  const shouldMark = hasUnread && isFocused && isInForeground;

  useEffect(() => {
    if (!shouldMark) return;
    outbox.enqueueItem('readMarker', { conversationId, playerId, seq: syncedSeq }).catch(showError);
  }, [conversationId, outbox, playerId, shouldMark, showError, syncedSeq]);
};
