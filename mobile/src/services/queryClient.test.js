import { commonErrors } from '@takkyu/core/common/errors.js';
import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from './queryClient';

const observeQuery = (queryFn) => {
  const queryClient = createQueryClient({ isOnline: () => true });
  const observer = new QueryObserver(queryClient, { queryKey: ['teams'], queryFn });
  observer.subscribe(() => {});
  return observer;
};

test('a query recovers after an outage that outlasts its retries', async () => {
  const queryFn = jest.fn().mockRejectedValue(commonErrors.unavailable());
  const observer = observeQuery(queryFn);
  await jest.advanceTimersByTimeAsync(60_000);

  queryFn.mockResolvedValue(['Urawa TTC']);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(observer.getCurrentResult().data).toEqual(['Urawa TTC']);
});

test('a query for a deleted resource is not repeated', async () => {
  const queryFn = jest.fn().mockRejectedValue(commonErrors.notFound());
  observeQuery(queryFn);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(queryFn).toHaveBeenCalledTimes(1);
});
