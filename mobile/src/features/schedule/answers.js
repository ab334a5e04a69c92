import { isTransientError } from '@takkyu/core/common/errors.js';
import { applyPendingAnswer } from '@takkyu/core/schedule/tally.js';
import { useMemo } from 'react';
import { putAnswer } from '../../api/events';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount, useOutboxItem, useOutboxItems } from '../../services/context';
import { invalidateAffectedQueries } from '../../services/invalidation';
import { updateCachedEvent } from './eventCache';

const getAnswerKey = ({ eventId, userId }) => `${eventId}/${userId}`;

/** The outbox sender of `{eventId, userId, answer, note?, eventTitle, memberName?}`. */
export const createAnswerSender = ({ api, queryClient, userId: callerId }) => {
  const refetchEvent = (id) => invalidateAffectedQueries(queryClient, [{ area: 'attendance', id }]);

  const send = async (payload, stamp) => {
    const stored = await putAnswer(api, payload, stamp).catch((error) => {
      // A refusal means that the cached event is outdated.
      if (!isTransientError(error)) refetchEvent(payload.eventId);
      throw error;
    });
    updateCachedEvent(queryClient, stored.eventId, (event) => ({
      ...applyPendingAnswer(event, stored, callerId),
      tally: stored.tally,
    }));
    // Another user's newer answer won, and only the event's roster has that user's name.
    if (stored.answeredBy !== callerId) refetchEvent(stored.eventId);
  };

  return { getKey: getAnswerKey, getGroupKey: ({ eventId }) => eventId, send };
};

/** Returns `queueAnswer(answer, member?, note?)`, which rejects if storage fails. */
export const useQueueAnswer = (event) => {
  const { outbox, userId } = useAccount();
  return (answer, member, note) => {
    const target = { eventId: event.id, userId: member?.userId ?? userId };
    // This item replaces a queued one, whose note must survive a second tap on the same answer.
    const queued = outbox.findItem('answer', getAnswerKey(target))?.payload;
    const queuedNote = queued?.answer === answer ? queued.note : undefined;
    return outbox.enqueueItem('answer', {
      ...target,
      answer,
      note: note ?? queuedNote,
      // A refusal must be explained even after the event is deleted.
      eventTitle: event.title,
      memberName: member?.displayName,
    });
  };
};

/** Returns `submitAnswer(answer, member?)`, which queues the answer and shows a failure as a toast. */
export const useSubmitAnswer = (event) => {
  const queueAnswer = useQueueAnswer(event);
  const { showError } = useFeedback();
  return (answer, member) => queueAnswer(answer, member).catch(showError);
};

/** Applies the user's own queued answer to `row`. Other queued answers cause no re-render. */
export const useOwnPendingAnswer = (row) => {
  const { userId } = useAccount();
  const item = useOutboxItem('answer', getAnswerKey({ eventId: row.id, userId }));
  const isPending = item?.status === 'pending';
  return { event: isPending ? applyPendingAnswer(row, item.payload, userId) : row, isPending };
};

/** The answers that are waiting to be sent, oldest first. */
export const useQueuedAnswers = () => {
  const items = useOutboxItems('answer');
  return useMemo(
    () => items.filter(({ status }) => status === 'pending').map(({ payload }) => payload),
    [items],
  );
};

/** Applies every queued answer for `detail`, including an admin's edits of other members. */
export const usePendingAnswers = (detail) => {
  const { userId } = useAccount();
  const answers = useQueuedAnswers().filter(({ eventId }) => eventId === detail.id);
  return {
    event: answers.reduce((event, answer) => applyPendingAnswer(event, answer, userId), detail),
    pendingUserIds: answers.map((answer) => answer.userId),
  };
};
