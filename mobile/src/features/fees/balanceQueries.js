import { useQuery } from '@tanstack/react-query';
import * as balancesApi from '../../api/balances';
import { useApi } from '../../services/context';
import { invalidateAffectedQueries, matchAreas } from '../../services/invalidation';
import { useApiMutation } from '../../services/useApiMutation';
import { cachePayments } from './queries';

// An event's date moves the due date of its lines.
const meta = { isAffectedBy: matchAreas('fees', 'schedule', 'teams', 'profile') };

export const useBalances = (teamId) => {
  const api = useApi();
  return useQuery({
    queryKey: ['balances', teamId],
    queryFn: () => balancesApi.getBalances(api, teamId),
    meta,
  });
};

export const useMemberBalance = (teamId, userId) => {
  const api = useApi();
  return useQuery({
    queryKey: ['memberBalance', teamId, userId],
    queryFn: () => balancesApi.getMemberBalance(api, teamId, userId),
    meta,
  });
};

const cacheSettlement = (queryClient, { payments }, { teamId }) => {
  const expenseIds = new Set(payments.map(({ expenseId }) => expenseId));
  for (const expenseId of expenseIds) {
    const expensePayments = payments.filter((payment) => payment.expenseId === expenseId);
    cachePayments(queryClient, expenseId, expensePayments);
  }
  const changes = [teamId, ...expenseIds].map((id) => ({ area: 'fees', id }));
  invalidateAffectedQueries(queryClient, changes);
};

export const useSettleLines = () =>
  useApiMutation(balancesApi.settleLines, { updateCache: cacheSettlement });

export const useUndoSettlement = () =>
  useApiMutation(balancesApi.undoSettlement, { updateCache: cacheSettlement });

export const useSetPaymentNote = () =>
  useApiMutation(balancesApi.setPaymentNote, {
    getChange: (_result, { teamId }) => ({ area: 'fees', id: teamId }),
  });

export const useSendPaymentReminders = () => useApiMutation(balancesApi.sendPaymentReminders);
