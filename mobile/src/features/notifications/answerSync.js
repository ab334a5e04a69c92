import { markCachedNoticesRead } from './notices';
import { REMINDERS_QUERY_KEY } from './queries';

export const listOwnPendingAnswers = (outboxItems, userId) =>
  outboxItems.filter(
    ({ kind, status, payload }) =>
      kind === 'answer' && status === 'pending' && payload.userId === userId,
  );

const cacheAnswer = (queryClient, { eventId, answer }) => {
  const applyAnswer = (event) =>
    event.eventId === eventId ? { ...event, myAnswer: answer } : event;
  queryClient.setQueryData(
    REMINDERS_QUERY_KEY,
    (reminders) => reminders && { ...reminders, events: reminders.events.map(applyAnswer) },
  );
  markCachedNoticesRead(queryClient, ({ data }) => data.eventId === eventId);
};

/**
 * Applies the user's answers to reminders and notices as they leave the outbox. Refetching on
 * "attendance" changes would cost two requests for every teammate's answer. Returns a stop function.
 */
export const startAnswerSync = ({ outbox, queryClient, userId }) => {
  let pendingItems = listOwnPendingAnswers(outbox.listItems(), userId);
  return outbox.subscribe(() => {
    for (const { kind, key, payload } of pendingItems) {
      // A refused item stays in the outbox as failed.
      if (!outbox.findItem(kind, key)) cacheAnswer(queryClient, payload);
    }
    pendingItems = listOwnPendingAnswers(outbox.listItems(), userId);
  });
};
