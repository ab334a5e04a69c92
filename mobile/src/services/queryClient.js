import { isTransientError } from '@takkyu/core/common/errors.js';
import { QueryCache, QueryClient } from '@tanstack/react-query';

// Change events invalidate queries, so this matters only while the socket is down.
const STALE_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 2;
const FAILED_QUERY_POLL_MS = 15_000;

// A deleted resource, or one that the user lost access to, must not stay readable from the cache.
const dropInaccessibleData = (error, query) => {
  if (error.code === 'notFound' || error.code === 'forbidden') query.setState({ data: undefined });
};

export const createQueryClient = (network) => {
  const shouldRetry = (retryCount, error) =>
    retryCount < MAX_RETRY_COUNT &&
    network.isOnline() &&
    isTransientError(error) &&
    error.code !== 'timeout';

  // After a server outage no reconnect follows, so a failed query on screen must recover by itself.
  // A request without a response is not polled, which would flood a weak connection.
  const getRefetchInterval = ({ state: { error } }) =>
    error?.status > 0 && isTransientError(error) ? FAILED_QUERY_POLL_MS : false;

  return new QueryClient({
    queryCache: new QueryCache({ onError: dropInaccessibleData }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // Offline reads need unused data. queryPersistence prunes it at launch.
        gcTime: Infinity,
        retry: shouldRetry,
        refetchInterval: getRefetchInterval,
      },
      // The default networkMode would pause an offline write and run it later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
};
