import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from './context';
import { invalidateAffectedQueries } from './invalidation';

/**
 * A mutation that calls `request(api, input)`. On success, `updateCache(queryClient, result, input)`
 * shows the result immediately, and the queries affected by `getChange(result, input)` refetch in
 * the background.
 */
export const useApiMutation = (request, { updateCache, getChange } = {}) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => request(api, input),
    onSuccess: (result, input) => {
      updateCache?.(queryClient, result, input);
      if (getChange) invalidateAffectedQueries(queryClient, [getChange(result, input)]);
    },
  });
};
