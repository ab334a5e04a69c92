import { hashKey } from '@tanstack/react-query';

/** Calls `listener(data)` whenever the query is fetched or set. Returns an unsubscribe function. */
export const subscribeToQueryData = (queryClient, queryKey, listener) => {
  const queryHash = hashKey(queryKey);
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && query.queryHash === queryHash) listener(query.state.data);
  });
};

const listLoadedQueries = (queryClient, name) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [name], predicate: ({ state }) => state.data !== undefined });

/** Erases, in memory and on disk, each `name` query for which `isMatch(data, queryKey)` is true. */
export const eraseQueries = (queryClient, name, isMatch) => {
  for (const query of listLoadedQueries(queryClient, name)) {
    if (!isMatch(query.state.data, query.queryKey)) continue;
    const filter = { queryKey: query.queryKey, exact: true };
    // An in-flight response would restore the data, and removeQueries would not notify observers.
    queryClient.cancelQueries(filter);
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
    queryClient.invalidateQueries(filter);
  }
};

/** Erases the matching rows from each `name` query, whose data is an array. */
export const eraseRows = (queryClient, name, isMatch) => {
  for (const { queryKey, state } of listLoadedQueries(queryClient, name)) {
    const otherRows = state.data.filter((row) => !isMatch(row));
    if (otherRows.length === state.data.length) continue;
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, otherRows, { updatedAt: state.dataUpdatedAt });
    queryClient.invalidateQueries({ queryKey });
  }
};
