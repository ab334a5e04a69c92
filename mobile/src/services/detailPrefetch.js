import { HOUR_MS } from '@takkyu/core/common/dates.js';
import { partialMatchKey } from '@tanstack/react-query';

const MAX_DETAIL_AGE_MS = 6 * HOUR_MS;

/**
 * Prefetch options for the detail of a list's `row`. A reconnect invalidates every query, so a
 * detail that still contains all of its row's values is refetched only after MAX_DETAIL_AGE_MS.
 */
export const toDetailPrefetch = (options, row) => ({
  ...options,
  needsRefetch: ({ isInvalidated, data, dataUpdatedAt }) =>
    isInvalidated &&
    (!partialMatchKey([data], [row]) || Date.now() - dataUpdatedAt > MAX_DETAIL_AGE_MS),
});
