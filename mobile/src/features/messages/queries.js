import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getThread, listConversations, listOlderMessages } from '../../api/conversations';
import { useApi } from '../../services/context';
import { matchAreas } from '../../services/invalidation';
import { listPageItems } from '../../services/pages';
import { useApiMutation } from '../../services/useApiMutation';
import { EMPTY_THREAD, mergeNewestPage, prependOlderPage, trimThread } from './thread';

export const CONVERSATIONS_QUERY_KEY = ['conversations'];

export const CURSOR_PAGINATION = { initialPageParam: null, getNextPageParam: (page) => page.next };

export const findConversation = (conversations, playerId) =>
  conversations.find(({ player }) => player.id === playerId);

export const getThreadQueryKey = (playerId) => ['thread', playerId];

/** Returns the updated thread. */
export const updateThread = (queryClient, playerId, update) =>
  queryClient.setQueryData(getThreadQueryKey(playerId), (thread) => update(thread ?? EMPTY_THREAD));

export const getConversationsQuery = (api) => ({
  ...CURSOR_PAGINATION,
  queryKey: CONVERSATIONS_QUERY_KEY,
  queryFn: ({ pageParam }) => listConversations(api, pageParam),
  meta: { isAffectedBy: matchAreas('conversations', 'profile') },
});

export const getThreadQuery = (api, queryClient, playerId) => ({
  queryKey: getThreadQueryKey(playerId),
  queryFn: async ({ queryKey }) => {
    const response = await getThread(api, playerId);
    return mergeNewestPage(queryClient.getQueryData(queryKey) ?? EMPTY_THREAD, response);
  },
  // Socket events write to this query too, so its age does not show that it is complete.
  staleTime: 0,
  meta: {
    isAffectedBy: ({ area, id }) =>
      ['thread', 'blocks', 'profile'].includes(area) && id === playerId,
  },
});

export const useConversations = () => useInfiniteQuery(getConversationsQuery(useApi()));

/** True if the cached conversation list is complete and has none with the player. */
export const useIsNewConversation = (playerId) => {
  const { data, hasNextPage } = useConversations();
  return data !== undefined && !hasNextPage && !findConversation(listPageItems(data), playerId);
};

export const useThread = (playerId) => {
  const api = useApi();
  const queryClient = useQueryClient();

  // Trimming when the screen closes keeps the thread small enough to persist.
  useEffect(
    () => () => {
      queryClient.setQueryData(
        getThreadQueryKey(playerId),
        (thread) => thread && trimThread(thread),
      );
    },
    [playerId, queryClient],
  );

  return useQuery(getThreadQuery(api, queryClient, playerId));
};

export const useOlderMessages = (playerId, { conversationId, revision, hasOlder, messages }) => {
  const { mutate, isPending, error } = useApiMutation(listOlderMessages, {
    updateCache: (queryClient, page, request) =>
      updateThread(queryClient, playerId, (thread) => prependOlderPage(thread, page, request)),
  });
  const loadOlderPage = () => {
    if (hasOlder && !isPending) mutate({ conversationId, revision, before: messages[0].seq });
  };
  return { loadOlderPage, isPending, error };
};
