import { QueryObserver } from '@tanstack/react-query';
import { invalidateAffectedQueries, matchAreas } from './invalidation';
import { createQueryClient } from './queryClient';

const LATENCY_MS = 1000;

let queryClient;
let queryFn;

beforeEach(() => {
  queryClient = createQueryClient({ isOnline: () => true });
  queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, LATENCY_MS, [])));
  const meta = { isAffectedBy: matchAreas('teams') };
  new QueryObserver(queryClient, { queryKey: ['teams'], queryFn, meta }).subscribe(() => {});
});

test('a change in another area causes no refetch', async () => {
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
  await invalidateAffectedQueries(queryClient, [{ area: 'fees' }]);
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('any number of changes during a fetch cause one more fetch', async () => {
  for (let count = 0; count < 30; count += 1)
    invalidateAffectedQueries(queryClient, [{ area: 'teams' }]);
  await jest.advanceTimersByTimeAsync(5 * LATENCY_MS);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
