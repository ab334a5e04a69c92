/** An event is cached as a row of each month that lists it, and as a detail once fetched. */
import { getRequestRange } from './calendar/periods';

const MONTHS_QUERY_KEY = ['events'];

export const getMonthQueryKey = (month) => [...MONTHS_QUERY_KEY, month];

export const getEventQueryKey = (eventId) => ['event', eventId];

const listMonthQueries = (queryClient) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: MONTHS_QUERY_KEY, predicate: ({ state }) => state.data !== undefined });

/** Without `updatedAt`, the query keeps the time of its last response, which orders the copies. */
const writeQueryData = (queryClient, queryKey, updateData, updatedAt) => {
  const state = queryClient.getQueryState(queryKey);
  const wasFetching = state?.fetchStatus === 'fetching';
  // An in-flight response may predate this write and would revert it.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, updateData, { updatedAt: updatedAt ?? state?.dataUpdatedAt });
  // setQueryData marks the query fresh, though the rest of its data may be outdated.
  queryClient.invalidateQueries({ queryKey, refetchType: wasFetching ? 'active' : 'none' });
};

export const listCachedRows = (queryClient) =>
  listMonthQueries(queryClient).flatMap(({ state }) => state.data);

/** Returns `{row, dataUpdatedAt}` from the latest month response that has `eventId`, if any. */
export const findCachedRow = (queryClient, eventId) =>
  listMonthQueries(queryClient)
    .map(({ state: { data, dataUpdatedAt } }) => ({
      row: data.find(({ id }) => id === eventId),
      dataUpdatedAt,
    }))
    .filter(({ row }) => row)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];

/** Replaces each matching row with `updateRow(row)`. */
export const updateCachedRows = (queryClient, isMatch, updateRow) => {
  for (const { queryKey, state } of listMonthQueries(queryClient)) {
    if (!state.data.some(isMatch)) continue;
    writeQueryData(queryClient, queryKey, (rows) =>
      rows.map((row) => (isMatch(row) ? updateRow(row) : row)),
    );
  }
};

export const updateCachedEvent = (queryClient, eventId, updateEvent) => {
  updateCachedRows(queryClient, ({ id }) => id === eventId, updateEvent);
  writeQueryData(queryClient, getEventQueryKey(eventId), (event) => event && updateEvent(event));
};

export const removeCachedRows = (queryClient, eventId) => {
  for (const { queryKey, state } of listMonthQueries(queryClient)) {
    const otherRows = state.data.filter(({ id }) => id !== eventId);
    if (otherRows.length < state.data.length) writeQueryData(queryClient, queryKey, otherRows);
  }
};

const overlapsRange = ({ start, end }, { from, to }) =>
  Date.parse(start) < Date.parse(to) && Date.parse(end) > Date.parse(from);

/** Stores a created or edited event `detail`, and moves its row to the months that it is now in. */
export const storeEvent = (queryClient, detail) => {
  const { roster, visitors, laterCount, expense, ...row } = detail;
  removeCachedRows(queryClient, row.id);
  for (const { queryKey } of listMonthQueries(queryClient)) {
    const month = queryKey.at(-1);
    if (overlapsRange(row, getRequestRange(month)))
      writeQueryData(queryClient, queryKey, (rows) => [...rows, row]);
  }
  writeQueryData(queryClient, getEventQueryKey(row.id), detail, Date.now());
};
