import { useQuery } from '@tanstack/react-query';
import * as feedApi from '../../api/feed';
import { useApi } from '../../services/context';
import { matchAreas } from '../../services/invalidation';
import { useApiMutation } from '../../services/useApiMutation';

const FEED_QUERY_KEY = ['feed'];

export const useFeed = () => {
  const api = useApi();
  return useQuery({
    queryKey: FEED_QUERY_KEY,
    queryFn: () => feedApi.getFeed(api),
    // The URL contains a secret, and the persisted cache is not encrypted.
    meta: { persist: false, isAffectedBy: matchAreas('feed') },
  });
};

export const useCreateFeed = () =>
  useApiMutation(feedApi.createFeed, {
    updateCache: (queryClient, feed) => queryClient.setQueryData(FEED_QUERY_KEY, feed),
  });

export const useRevokeFeed = () =>
  useApiMutation(feedApi.revokeFeed, {
    updateCache: (queryClient) => queryClient.setQueryData(FEED_QUERY_KEY, { url: null }),
  });
