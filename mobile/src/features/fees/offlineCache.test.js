import { QueryClient } from '@tanstack/react-query';
import { startBooksCache } from '../books/offlineCache';
import { TEAMS_QUERY_KEY } from '../teams/queries';
import { startFeesCache } from './offlineCache';

const TEAM = { id: 'team', role: 'treasurer' };
const OTHER_TEAM = { id: 'otherTeam', role: 'treasurer' };
const ALL_TEAMS_KEY = ['expenses', {}];

const listQueries = (teamId) => [
  { queryKey: ['balances', teamId], data: {} },
  { queryKey: ['memberBalance', teamId, 'user'], data: {} },
  { queryKey: ['monthlyDues', teamId], data: [] },
  { queryKey: ['paymentHistory', teamId, 'expense', 'user'], data: [] },
  { queryKey: ['books', teamId, {}], data: { pages: [] } },
  { queryKey: ['expenses', { teamId }], data: { pages: [] } },
  { queryKey: ['expense', `${teamId} expense`], data: { teamId } },
  { queryKey: ['event', `${teamId} event`], data: { teamId, expense: { teamId } } },
];

let queryClient;

const listCachedQueries = (teamId) =>
  listQueries(teamId).filter(({ queryKey }) => queryClient.getQueryData(queryKey));

const setTeams = (teams) => queryClient.setQueryData(TEAMS_QUERY_KEY, teams);

beforeEach(() => {
  queryClient = new QueryClient();
  setTeams([TEAM, OTHER_TEAM]);
  queryClient.setQueryData(ALL_TEAMS_KEY, { pages: [] });
  for (const { queryKey, data } of [TEAM.id, OTHER_TEAM.id].flatMap(listQueries)) {
    queryClient.setQueryData(queryKey, data);
  }
  startFeesCache({ queryClient, prefetcher: { addSources: jest.fn() } });
  startBooksCache({ queryClient });
});

describe.each([
  ['leaving a team', [OTHER_TEAM]],
  ['becoming a plain member', [{ ...TEAM, role: 'member' }, OTHER_TEAM]],
])('%s', (_description, nextTeams) => {
  beforeEach(() => {
    setTeams(nextTeams);
  });

  test('erases the fees and books of that team', () => {
    expect(listCachedQueries(TEAM.id)).toEqual([]);
  });

  test('erases the list that totals all teams', () => {
    expect(queryClient.getQueryData(ALL_TEAMS_KEY)).toBeUndefined();
  });

  test('keeps the fees and books of another team', () => {
    expect(listCachedQueries(OTHER_TEAM.id)).toEqual(listQueries(OTHER_TEAM.id));
  });
});

test('becoming an admin erases nothing', () => {
  setTeams([{ ...TEAM, role: 'admin' }, OTHER_TEAM]);
  expect(listCachedQueries(TEAM.id)).toEqual(listQueries(TEAM.id));
});

test('a later team list keeps what a former treasurer fetched as a plain member', () => {
  const ownBalanceKey = ['memberBalance', TEAM.id, 'self'];
  setTeams([{ ...TEAM, role: 'member' }]);
  queryClient.setQueryData(ownBalanceKey, { due: [] });
  setTeams([{ ...TEAM, role: 'member' }]);
  expect(queryClient.getQueryData(ownBalanceKey)).toEqual({ due: [] });
});
