import { useQuery } from '@tanstack/react-query';
import * as duesApi from '../../api/monthlyDues';
import { useApi } from '../../services/context';
import { useApiMutation } from '../../services/useApiMutation';

export const useMonthlyDues = (teamId) => {
  const api = useApi();
  return useQuery({
    queryKey: ['monthlyDues', teamId],
    queryFn: () => duesApi.listMonthlyDues(api, teamId),
    meta: { isAffectedBy: ({ id }) => id === teamId },
  });
};

const useDuesMutation = (request) =>
  useApiMutation(request, { getChange: (_result, { teamId }) => ({ area: 'fees', id: teamId }) });

export const useCreateMonthlyDues = () => useDuesMutation(duesApi.createMonthlyDues);

export const useUpdateMonthlyDues = () => useDuesMutation(duesApi.updateMonthlyDues);

export const useStopMonthlyDues = () => useDuesMutation(duesApi.stopMonthlyDues);
