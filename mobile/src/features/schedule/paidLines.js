import { getEventQueryKey, listCachedRows } from './eventCache';
import { getEventQuery } from './queries';

const listLaterEventIds = (queryClient, { seriesId, start }) => {
  const rows = listCachedRows(queryClient).filter(
    (row) =>
      row.seriesId === seriesId && row.expenseId && Date.parse(row.start) > Date.parse(start),
  );
  return [...new Set(rows.map(({ id }) => id))];
};

/**
 * Resolves to the `{paidCount, paidAmount}` of `event` and, with `andLater`, of the rest of its
 * series. It reads cached events, so the server's figures may differ.
 */
export const loadPaidLines = async ({ api, queryClient }, event, andLater) => {
  const laterIds = andLater ? listLaterEventIds(queryClient, event) : [];
  await Promise.all(laterIds.map((id) => queryClient.prefetchQuery(getEventQuery(api, id))));
  const expenses = [event.id, ...laterIds].flatMap(
    (id) => queryClient.getQueryData(getEventQueryKey(id))?.expense ?? [],
  );
  return {
    paidCount: expenses.reduce((sum, { paidCount }) => sum + paidCount, 0),
    paidAmount: expenses.reduce((sum, { collected }) => sum + collected, 0),
  };
};
