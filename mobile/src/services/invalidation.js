/**
 * A change is `{area, id}`, reported by the server's "changed" event or by a local mutation. A
 * query declares which changes invalidate it with `meta: {isAffectedBy(change, data)}`.
 */

/** Builds an `isAffectedBy` that matches every change in the given areas. */
export const matchAreas =
  (...areas) =>
  ({ area }) =>
    areas.includes(area);

const invalidateQuery = async (queryClient, query) => {
  // An in-flight response may predate the change. Cancelling it could starve a slow connection.
  if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
  await queryClient.invalidateQueries(
    { predicate: (candidate) => candidate === query },
    { cancelRefetch: false },
  );
};

const invalidateMatching = (queryClient, predicate) =>
  Promise.all(
    queryClient
      .getQueryCache()
      .findAll({ predicate })
      .map((query) => invalidateQuery(queryClient, query)),
  );

export const invalidateAllQueries = (queryClient) => invalidateMatching(queryClient, () => true);

export const invalidateAffectedQueries = (queryClient, changes) =>
  invalidateMatching(queryClient, ({ meta, state }) =>
    changes.some((change) => meta?.isAffectedBy?.(change, state.data)),
  );
