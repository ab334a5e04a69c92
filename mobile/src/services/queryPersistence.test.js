import { commonErrors } from '@takkyu/core/common/errors.js';
import { createFakeStorage } from '../../../test/fakes/storage.js';
import { createQueryClient } from './queryClient';
import { persistQueries, restoreQueries } from './queryPersistence';
import { scopeStorage } from './scopeStorage';

const QUERY_KEY = ['teams'];
const offlineNetwork = { isOnline: () => false };

let storage;
let queryClient;
let stopPersisting;

beforeEach(() => {
  storage = scopeStorage(createFakeStorage(), 'cache/');
  queryClient = createQueryClient(offlineNetwork);
  stopPersisting = persistQueries(queryClient, storage, []);
});

const readAfterRestart = async (queryKey = QUERY_KEY) => {
  await stopPersisting();
  const restartedClient = createQueryClient(offlineNetwork);
  await restoreQueries(restartedClient, storage);
  return restartedClient.getQueryData(queryKey);
};

const failRefetch = (error) =>
  queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    staleTime: 0,
    queryFn: () => Promise.reject(error),
  });

test('data is restored however old it is', async () => {
  queryClient.setQueryData(QUERY_KEY, ['Urawa TTC'], { updatedAt: 1 });
  expect(await readAfterRestart()).toEqual(['Urawa TTC']);
});

test('a failed refetch keeps the stored data', async () => {
  queryClient.setQueryData(QUERY_KEY, ['Urawa TTC']);
  await failRefetch(commonErrors.offline());
  expect(await readAfterRestart()).toEqual(['Urawa TTC']);
});

test('a 404 deletes the stored data', async () => {
  queryClient.setQueryData(QUERY_KEY, ['Urawa TTC']);
  await failRefetch(commonErrors.notFound());
  expect(await readAfterRestart()).toBeUndefined();
});

test('a value too large for Android to read back is not stored', async () => {
  queryClient.setQueryData(QUERY_KEY, '卓'.repeat(700_000));
  expect(await readAfterRestart()).toBeUndefined();
});

test('an entry of another cache version is dropped', async () => {
  await storage.writeEntries([
    ['old', { version: 0, queryKey: QUERY_KEY, data: [], updatedAt: 1 }],
  ]);
  expect(await readAfterRestart()).toBeUndefined();
});

test('the oldest entry is dropped when there are more than 400', async () => {
  for (let index = 0; index <= 400; index += 1) {
    queryClient.setQueryData(['event', index], index, { updatedAt: index + 1 });
  }
  expect(await readAfterRestart(['event', 0])).toBeUndefined();
  expect(await readAfterRestart(['event', 1])).toBe(1);
});

test.each([
  ['within an hour is not written again', 60_000, 1],
  ['after an hour is written again', 3_700_000, 2],
])('equal data that arrives %s', async (_name, updatedAt, expectedWriteCount) => {
  const writeEntries = jest.spyOn(storage, 'writeEntries');
  queryClient.setQueryData(QUERY_KEY, ['Urawa TTC'], { updatedAt: 1 });
  await jest.advanceTimersByTimeAsync(0);
  queryClient.setQueryData(QUERY_KEY, ['Urawa TTC'], { updatedAt });
  await stopPersisting();
  expect(writeEntries).toHaveBeenCalledTimes(expectedWriteCount);
});

describe('when large entries exceed ten million characters', () => {
  const LARGE_DATA = 'a'.repeat(490_000);

  beforeEach(() => {
    for (let index = 0; index <= 20; index += 1) {
      queryClient.setQueryData(['event', index], LARGE_DATA, { updatedAt: index + 2 });
    }
  });

  test('the oldest large entry is dropped', async () => {
    expect(await readAfterRestart(['event', 0])).toBeUndefined();
    expect(await readAfterRestart(['event', 1])).toBe(LARGE_DATA);
  });

  test('an older small entry is kept', async () => {
    queryClient.setQueryData(QUERY_KEY, ['Urawa TTC'], { updatedAt: 1 });
    expect(await readAfterRestart()).toEqual(['Urawa TTC']);
  });
});
