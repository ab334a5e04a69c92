import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import * as leaguesApi from '../../api/leagues';
import { useApi } from '../../services/context';
import { listPageItems } from '../../services/pages';
import { useApiMutation } from '../../services/useApiMutation';
import { getLeagueQuery, LEAGUE_QUERY_META } from '../matches/leagueQuery';
import { getLeagueQueryKey } from '../matches/matchCache';

const PAGE_SIZE = 10;
const LISTS_QUERY_KEY = ['leagues'];

const listCachedLeagues = (queryClient) =>
  queryClient
    .getQueriesData({ queryKey: LISTS_QUERY_KEY })
    .flatMap(([, list]) => listPageItems(list));

/** The leagues of `teamId`, limited to `eventId` unless it is null. */
export const getLeaguesQuery = (api, teamId, eventId = null) => ({
  queryKey: [...LISTS_QUERY_KEY, teamId, eventId],
  queryFn: ({ pageParam }) =>
    leaguesApi.listLeagues(api, { teamId, eventId, limit: PAGE_SIZE, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
  meta: LEAGUE_QUERY_META,
});

/** An event's list starts from the team's cached list, so that it opens offline. */
export const useLeagues = (teamId, eventId) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const filterTeamList = () => {
    const teamList = queryClient.getQueryData(getLeaguesQuery(api, teamId).queryKey);
    const items = teamList
      ? listPageItems(teamList).filter((league) => league.eventId === eventId)
      : [];
    return items.length > 0 ? { pages: [{ items, next: null }], pageParams: [null] } : undefined;
  };
  return useInfiniteQuery({
    ...getLeaguesQuery(api, teamId, eventId),
    select: listPageItems,
    initialData: filterTeamList,
    initialDataUpdatedAt: 0,
  });
};

export const useLeague = (leagueId) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    ...getLeagueQuery(api, leagueId),
    initialData: () => listCachedLeagues(queryClient).find(({ id }) => id === leagueId),
    initialDataUpdatedAt: 0,
  });
};

export const storeLeague = (queryClient, league) =>
  queryClient.setQueryData(getLeagueQueryKey(league.id), league);

export const useCreateLeagues = () =>
  useApiMutation(leaguesApi.createLeagues, {
    updateCache: (queryClient, created) =>
      created.forEach((league) => storeLeague(queryClient, league)),
    getChange: ([{ id }]) => ({ area: 'leagues', id }),
  });

export const useDeleteLeague = () =>
  useApiMutation(leaguesApi.deleteLeague, {
    getChange: (_result, { id }) => ({ area: 'leagues', id }),
  });

export const useDeleteForfeit = () =>
  useApiMutation(leaguesApi.deleteForfeit, {
    getChange: (_result, { leagueId }) => ({ area: 'leagues', id: leagueId }),
  });
