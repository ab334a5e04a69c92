import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { listNotices, markNoticesRead } from '../../api/notifications';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount, useApi, useOutboxItems } from '../../services/context';
import { matchAreas } from '../../services/invalidation';
import { createId } from '../../utils/ids';

const NOTICES_QUERY_KEY = ['notices'];

export const markCachedNoticesRead = (queryClient, predicate) =>
  queryClient.setQueryData(NOTICES_QUERY_KEY, (notices) =>
    notices?.map((notice) => (predicate(notice) ? { ...notice, isRead: true } : notice)),
  );

/** The outbox sender of `{id, keys}`. */
export const createNoticesReadSender = ({ api, queryClient }) => ({
  getKey: ({ id }) => id,
  getGroupKey: ({ id }) => id,
  isAutomatic: true,
  send: async ({ keys }) => {
    await markNoticesRead(api, keys);
    markCachedNoticesRead(queryClient, ({ key }) => keys.includes(key));
  },
});

/** `unreadNotices` is newest first, and excludes those whose read mark is in the outbox. */
export const useNotices = () => {
  const api = useApi();
  const query = useQuery({
    queryKey: NOTICES_QUERY_KEY,
    queryFn: () => listNotices(api),
    meta: { isAffectedBy: matchAreas('notices', 'schedule', 'teams') },
  });
  const { data: notices } = query;
  const pendingItems = useOutboxItems('noticesRead');
  const unreadNotices = useMemo(() => {
    const pendingKeys = pendingItems.flatMap(({ payload }) => payload.keys);
    return (notices ?? []).filter(({ key, isRead }) => !isRead && !pendingKeys.includes(key));
  }, [notices, pendingItems]);
  return { query, unreadNotices };
};

export const useMarkNoticesRead = () => {
  const { outbox } = useAccount();
  const { showError } = useFeedback();
  return useCallback(
    (keys) => outbox.enqueueItem('noticesRead', { id: createId(), keys }).catch(showError),
    [outbox, showError],
  );
};
