import { toLocalDay } from '@takkyu/core/common/dates.js';
import { useMemo } from 'react';
import { useOutboxItems } from '../../services/context';
import { includesMessage } from './thread';

/** Stored and queued messages as `{id, text, sentAt, isOwn, startsDay, outboxItem?}`, newest first. */
export const useMessageRows = (playerId, messages) => {
  const outboxItems = useOutboxItems('message');

  return useMemo(() => {
    const storedRows = messages.map(({ id, text, sentAt, senderId }) => ({
      id,
      text,
      sentAt,
      isOwn: senderId !== playerId,
    }));
    const queuedRows = outboxItems
      .filter(({ payload }) => payload.to === playerId && !includesMessage(messages, payload.id))
      .map((item) => ({
        id: item.payload.id,
        text: item.payload.text,
        sentAt: item.queuedAt,
        isOwn: true,
        outboxItem: item,
      }));

    let latestDay = '';
    const rows = [...storedRows, ...queuedRows].map((row) => {
      const day = toLocalDay(row.sentAt);
      const startsDay = day > latestDay;
      if (startsDay) latestDay = day;
      return { ...row, startsDay };
    });
    return rows.reverse();
  }, [messages, outboxItems, playerId]);
};
