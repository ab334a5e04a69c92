import { isTransientError } from '@takkyu/core/common/errors.js';
import { combineCleanups } from '../utils/combineCleanups';

// Lets the visible screen's requests go first.
const START_DELAY_MS = 1000;
const MIN_INTERVAL_MS = 10_000;
const MAX_INTERVAL_MS = 300_000;

/**
 * Keeps queries cached although no screen observes them. A pass fetches the missing and outdated
 * ones, one request at a time. A transient error ends the pass and doubles the interval.
 */
export const createPrefetcher = ({ queryClient, network }) => {
  const sources = new Set();
  let intervalMs = MIN_INTERVAL_MS;
  let isPassRequested = false;
  let isIdle = true;
  let timer;

  const isOutdated = ({ queryKey, needsRefetch = (state) => state.isInvalidated }) => {
    const state = queryClient.getQueryState(queryKey);
    return state?.data === undefined || needsRefetch(state);
  };

  /** Resolves to false after a transient error. A screen that observes the query shows any error. */
  const fetchQuery = ({ needsRefetch, ...options }) => {
    const response = options.getNextPageParam
      ? queryClient.fetchInfiniteQuery({ ...options, staleTime: 0 })
      : queryClient.fetchQuery({ ...options, staleTime: 0 });
    return response.then(
      () => true,
      (error) => !isTransientError(error),
    );
  };

  /** Resolves to whether the pass completed. */
  const fetchOutdatedQueries = async () => {
    for (const listQueries of sources) {
      for (const options of listQueries()) {
        if (!sources.has(listQueries)) break;
        if (isOutdated(options) && !(await fetchQuery(options))) return false;
      }
    }
    return true;
  };

  const runPass = async () => {
    isIdle = !isPassRequested || !network.isOnline();
    if (isIdle) return;
    isPassRequested = false;
    const isComplete = await fetchOutdatedQueries();
    if (!isComplete) isPassRequested = true;
    intervalMs = isComplete ? MIN_INTERVAL_MS : Math.min(intervalMs * 2, MAX_INTERVAL_MS);
    if (sources.size > 0) timer = setTimeout(runPass, intervalMs);
  };

  const requestPass = () => {
    isPassRequested = true;
    if (!isIdle) return;
    isIdle = false;
    timer = setTimeout(runPass, START_DELAY_MS);
  };

  return {
    /**
     * Each source returns query options, optionally with `needsRefetch(state)`. Sources run in
     * order, so one can read from the cache what an earlier one fetched. Returns a stop function.
     */
    addSources: (...newSources) => {
      for (const source of newSources) sources.add(source);
      requestPass();
      return () => newSources.forEach((source) => sources.delete(source));
    },
    stop: combineCleanups([
      network.subscribe(requestPass),
      queryClient.getQueryCache().subscribe(({ action }) => {
        if (['invalidate', 'success'].includes(action?.type)) requestPass();
      }),
      () => clearTimeout(timer),
    ]),
  };
};
