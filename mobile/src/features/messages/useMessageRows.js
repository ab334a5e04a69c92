import { toLocalDay } from '@takkyu/core/common/dates.js';
import { useEffect, useMemo } from 'react';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount, useOutboxItems } from '../../services/context';

const isStored = (item, messages) => messages.some(({ id }) => id === item.payload.id);

/** Stored and queued messages as `{id, text, sentAt, isOwn, startsDay, outboxItem?}`, newest first. */
export const useMessageRows = (playerId, messages) => {
  const { outbox } = useAccount();
  const { showError } = useFeedback();
  const outboxItems = useOutboxItems('message');

  // A failed message that the server has stored lost only its acknowledgement.
  useEffect(() => {
    for (const item of outboxItems) {
      if (item.status === 'failed' && isStored(item, messages))
        outbox.discardItem(item).catch(showError);
    }
  }, [messages, outbox, outboxItems, showError]);

  return useMemo(() => {
    const storedRows = messages.map(({ id, text, sentAt, senderId }) => ({
      id,
      text,
      sentAt,
      isOwn: senderId !== playerId,
    }));
    const queuedRows = outboxItems
      .filter((item) => item.payload.to === playerId && !isStored(item, messages))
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
