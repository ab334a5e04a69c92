import { useTranslation } from 'react-i18next';
import { useAccount, useOutboxItems } from '../../services/context';
import { listPageItems } from '../../services/pages';
import { useConversations } from './queries';

const isReadLocally = (conversation, markerItems) =>
  markerItems.some(
    ({ payload }) =>
      payload.conversationId === conversation.id && payload.seq >= conversation.lastSeq,
  );

export const useUnreadTotal = () => {
  const { data } = useConversations();
  const markerItems = useOutboxItems('readMarker');
  return listPageItems(data)
    .filter((conversation) => isReadLocally(conversation, markerItems))
    .reduce((total, { unread }) => total - unread, data?.pages[0].unreadTotal ?? 0);
};

/** The conversations in `data` with queued messages and read markers applied, newest first. */
export const useConversationRows = (data) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const markerItems = useOutboxItems('readMarker');
  const messageItems = useOutboxItems('message');

  const rowsByPlayerId = new Map();
  for (const conversation of listPageItems(data)) {
    const unread = isReadLocally(conversation, markerItems) ? 0 : conversation.unread;
    rowsByPlayerId.set(conversation.player.id, { ...conversation, unread });
  }
  for (const { payload, queuedAt, status } of messageItems) {
    const row = rowsByPlayerId.get(payload.to) ?? {
      player: { id: payload.to, displayName: payload.recipientName ?? t('messages.unknownPlayer') },
      unread: 0,
    };
    const hasNewerMessage = status === 'failed' && Date.parse(row.lastMessageAt) > queuedAt;
    const preview = {
      lastMessageAt: new Date(queuedAt).toISOString(),
      lastMessageText: payload.text,
      lastSenderId: userId,
    };
    rowsByPlayerId.set(payload.to, {
      ...row,
      ...(!hasNewerMessage && preview),
      queueStatus: row.queueStatus === 'failed' ? 'failed' : status,
    });
  }
  return Array.from(rowsByPlayerId.values()).sort(
    (a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt),
  );
};
