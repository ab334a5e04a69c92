import { listPageItems } from '../../services/pages';
import { eraseQueries, subscribeToQueryData } from '../../services/queryCache';
import { combineCleanups } from '../../utils/combineCleanups';
import {
  CONVERSATIONS_QUERY_KEY,
  findConversation,
  getConversationsQuery,
  getThreadQuery,
} from './queries';

const RECENT_THREAD_COUNT = 10;

const isThreadOutdated = (thread, conversation) =>
  thread.syncedSeq < conversation.lastSeq ||
  thread.player?.displayName !== conversation.player.displayName;

export const startMessagesCache = ({ api, prefetcher, queryClient }) => {
  /** The recent threads, and every cached one, since its sender may have deleted their account. */
  const listThreadQueries = () => {
    const conversations = listPageItems(queryClient.getQueryData(CONVERSATIONS_QUERY_KEY));
    const recentIds = conversations.slice(0, RECENT_THREAD_COUNT).map(({ player }) => player.id);
    const cachedIds = queryClient
      .getQueriesData({ queryKey: ['thread'] })
      .filter(([, thread]) => thread?.messages.length > 0)
      .map(([[, playerId]]) => playerId);
    return Array.from(new Set([...recentIds, ...cachedIds]), (playerId) => {
      const conversation = findConversation(conversations, playerId);
      return {
        ...getThreadQuery(api, queryClient, playerId),
        needsRefetch: ({ data, isInvalidated }) =>
          conversation ? isThreadOutdated(data, conversation) : isInvalidated,
      };
    });
  };

  const eraseRevisedThreads = (list) => {
    const conversations = listPageItems(list);
    eraseQueries(
      queryClient,
      'thread',
      (thread, [, playerId]) =>
        findConversation(conversations, playerId)?.revision > thread.revision,
    );
  };

  // A thread without messages holds only a copy of a profile, which no prefetch would update.
  const removeEmptyThreads = (list) =>
    queryClient.removeQueries({
      queryKey: ['thread'],
      type: 'inactive',
      predicate: ({ queryKey: [, playerId], state }) =>
        state.data?.messages.length === 0 && !findConversation(listPageItems(list), playerId),
    });

  return combineCleanups([
    prefetcher.addSources(() => [getConversationsQuery(api)], listThreadQueries),
    subscribeToQueryData(queryClient, CONVERSATIONS_QUERY_KEY, eraseRevisedThreads),
    subscribeToQueryData(queryClient, CONVERSATIONS_QUERY_KEY, removeEmptyThreads),
  ]);
};
