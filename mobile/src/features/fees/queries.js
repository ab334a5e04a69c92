import { mergePayments } from '@takkyu/core/fees/expenses.js';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import * as expensesApi from '../../api/expenses';
import { useApi } from '../../services/context';
import { matchAreas } from '../../services/invalidation';
import { joinPages } from '../../services/pages';
import { useApiMutation } from '../../services/useApiMutation';

const getExpenseKey = (expenseId) => ['expense', expenseId];

/** Matches the cached event detail, which embeds a copy of its expense. */
const getEventFilter = (expenseId) => ({
  predicate: ({ state }) => state.data?.expense?.id === expenseId,
});

/** `filter` is `{teamId?, from?, to?}`. */
export const getExpensesQuery = (api, filter) => ({
  queryKey: ['expenses', filter],
  queryFn: ({ pageParam }) => expensesApi.listExpenses(api, { ...filter, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
  meta: { isAffectedBy: matchAreas('fees', 'schedule', 'teams') },
});

export const getExpenseQuery = (api, expenseId) => ({
  queryKey: getExpenseKey(expenseId),
  queryFn: () => expensesApi.getExpense(api, expenseId),
  meta: {
    isAffectedBy: (change, expense) =>
      matchAreas('teams', 'profile')(change) || [expenseId, expense?.eventId].includes(change.id),
  },
});

/** `data` is `{items, summary}`. */
export const useExpenses = (filter) =>
  useInfiniteQuery({ ...getExpensesQuery(useApi(), filter), select: joinPages });

export const useExpense = (expenseId) => {
  const queryCache = useQueryClient().getQueryCache();
  return useQuery({
    ...getExpenseQuery(useApi(), expenseId),
    initialData: () => queryCache.find(getEventFilter(expenseId))?.state.data.expense,
    initialDataUpdatedAt: 0,
  });
};

export const usePaymentHistory = (teamId, { expenseId, userId }) => {
  const api = useApi();
  return useQuery({
    queryKey: ['paymentHistory', teamId, expenseId, userId],
    queryFn: () => expensesApi.listPaymentHistory(api, { expenseId, userId }),
    meta: {
      isAffectedBy: (change) => matchAreas('teams', 'profile')(change) || change.id === expenseId,
    },
  });
};

const cacheExpense = (queryClient, expense) =>
  queryClient.setQueryData(getExpenseKey(expense.id), expense);

/** `payments` are lines of one expense. */
export const cachePayments = (queryClient, expenseId, payments) => {
  const updateQueries = (filter, updateData) => {
    // An in-flight response may predate this write, and would flip the toggle back.
    queryClient.cancelQueries(filter);
    queryClient.setQueriesData(filter, (data) => data && updateData(data));
  };
  updateQueries({ queryKey: getExpenseKey(expenseId) }, (expense) =>
    mergePayments(expense, payments),
  );
  updateQueries(getEventFilter(expenseId), (event) => ({
    ...event,
    expense: mergePayments(event.expense, payments),
  }));
};

const useExpenseMutation = (request, updateCache) =>
  useApiMutation(request, { updateCache, getChange: (_result, { id }) => ({ area: 'fees', id }) });

const usePaymentMutation = (request) =>
  useApiMutation(request, {
    updateCache: (queryClient, payment) => cachePayments(queryClient, payment.expenseId, [payment]),
    getChange: ({ expenseId }) => ({ area: 'fees', id: expenseId }),
  });

export const useCreateExpense = () => useExpenseMutation(expensesApi.createExpense, cacheExpense);

export const useUpdateExpense = () => useExpenseMutation(expensesApi.updateExpense, cacheExpense);

export const useDeleteExpense = () => useExpenseMutation(expensesApi.deleteExpense);

export const useChangeWaivers = () => useExpenseMutation(expensesApi.changeWaivers, cacheExpense);

export const useSplitExpense = () => useExpenseMutation(expensesApi.splitExpense, cacheExpense);

export const useAddPayment = () => usePaymentMutation(expensesApi.addPayment);

export const useUpdatePayment = () => usePaymentMutation(expensesApi.updatePayment);
