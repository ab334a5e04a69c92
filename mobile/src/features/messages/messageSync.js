import { isTransientError } from '@takkyu/core/common/errors.js';
import { putReadMarker } from '../../api/conversations';
import { invalidateAffectedQueries } from '../../services/invalidation';
import { combineCleanups } from '../../utils/combineCleanups';
import { getThreadQueryKey, updateThread } from './queries';
import { addMessage, hasGap, includesMessage } from './thread';

const refetchConversations = (queryClient) =>
  invalidateAffectedQueries(queryClient, [{ area: 'conversations' }]);

const cacheMessage = ({ queryClient, userId }, message) => {
  const playerId = message.senderId === userId ? message.recipientId : message.senderId;
  const thread = updateThread(queryClient, playerId, (cached) => addMessage(cached, message));
  if (hasGap(thread)) invalidateAffectedQueries(queryClient, [{ area: 'thread', id: playerId }]);
  refetchConversations(queryClient);
};

/** The outbox sender of `{id, to, text, recipientName}`. */
export const createMessageSender = (context) => ({
  getKey: ({ id }) => id,
  getGroupKey: ({ to }) => to,
  // A missing acknowledgement fails the message, so that the user sees it and can retry.
  isRetryable: (error) => isTransientError(error) && error.code !== 'timeout',
  send: async ({ id, to, text }) => {
    const { message } = await context.chat.emitWithAck('message:send', { id, to, text });
    cacheMessage(context, message);
  },
});

/** The outbox sender of `{conversationId, playerId, seq}`. */
export const createReadMarkerSender = ({ api, queryClient }) => ({
  getKey: ({ conversationId }) => conversationId,
  getGroupKey: ({ conversationId }) => conversationId,
  isAutomatic: true,
  send: async (marker) => {
    const { seq } = await putReadMarker(api, marker);
    updateThread(queryClient, marker.playerId, (thread) => ({ ...thread, readSeq: seq }));
    // The queued marker hides the badge until the server's counts have replaced the cached ones.
    await refetchConversations(queryClient);
  },
});

/** A failed message that the server has stored lost only its acknowledgement. */
const discardStoredMessages = ({ outbox, queryClient }) => {
  for (const item of outbox.listItems()) {
    if (item.kind !== 'message' || item.status !== 'failed') continue;
    const thread = queryClient.getQueryData(getThreadQueryKey(item.payload.to));
    if (thread && includesMessage(thread.messages, item.payload.id)) outbox.discardItem(item);
  }
};

/** Applies socket events to the cache, and reconciles the outbox with it. Returns a stop function. */
export const startMessageSync = (context) =>
  combineCleanups([
    context.chat.subscribe('message:new', (message) => cacheMessage(context, message)),
    context.chat.subscribe('read:update', () => refetchConversations(context.queryClient)),
    context.outbox.subscribe(() => discardStoredMessages(context)),
    context.queryClient.getQueryCache().subscribe(({ action }) => {
      if (action?.type === 'success') discardStoredMessages(context);
    }),
  ]);
