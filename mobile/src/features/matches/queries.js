import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import * as matchesApi from '../../api/matches';
import { useApi } from '../../services/context';
import { matchAreas } from '../../services/invalidation';
import { listPageItems } from '../../services/pages';
import { useApiMutation } from '../../services/useApiMutation';
import {
  findListedMatch,
  getListQueryKey,
  getMatchQueryKey,
  removeListedMatch,
  replaceCachedMatch,
} from './matchCache';

const MATCH_AREAS = ['matches', 'teams', 'profile'];

/** The matches of `teamId`, or the personal ones if it is null. */
export const getMatchesQuery = (api, teamId) => ({
  queryKey: getListQueryKey(teamId),
  queryFn: ({ pageParam }) => matchesApi.listMatches(api, { teamId, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
  meta: { isAffectedBy: matchAreas(...MATCH_AREAS, 'schedule') },
});

export const useMatches = (teamId) =>
  useInfiniteQuery({ ...getMatchesQuery(useApi(), teamId), select: listPageItems });

export const useMatch = (matchId) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getMatchQueryKey(matchId),
    queryFn: () => matchesApi.getMatch(api, matchId),
    initialData: () => findListedMatch(queryClient, matchId),
    initialDataUpdatedAt: 0,
    meta: {
      isAffectedBy: (change, match) =>
        matchAreas('teams', 'profile')(change) || [matchId, match?.eventId].includes(change.id),
    },
  });
};

export const useRecentPlayers = (teamId) => {
  const api = useApi();
  return useQuery({
    queryKey: ['recentPlayers', teamId],
    queryFn: () => matchesApi.listRecentPlayers(api, teamId),
    meta: { isAffectedBy: matchAreas(...MATCH_AREAS) },
  });
};

/** `filter` is `{from?, to?, format?, order?, minMatches?}`. */
export const useRankings = (teamId, filter) => {
  const api = useApi();
  return useQuery({
    queryKey: ['rankings', teamId, filter],
    queryFn: () => matchesApi.getRankings(api, teamId, filter),
    meta: { isAffectedBy: matchAreas(...MATCH_AREAS) },
  });
};

/** `teamId`, optional, limits the record to that team's matches. */
export const useRecord = (userId, teamId = null) => {
  const api = useApi();
  return useQuery({
    queryKey: ['record', userId, teamId],
    queryFn: () => matchesApi.getRecord(api, userId, teamId),
    meta: { isAffectedBy: matchAreas(...MATCH_AREAS, 'schedule') },
  });
};

const getMatchChange = (_result, { id }) => ({ area: 'matches', id });

export const useUpdateMatch = () =>
  useApiMutation(matchesApi.updateMatch, {
    updateCache: replaceCachedMatch,
    getChange: getMatchChange,
  });

export const useDeleteMatch = () =>
  useApiMutation(matchesApi.deleteMatch, {
    updateCache: (queryClient, _result, match) => removeListedMatch(queryClient, match),
    getChange: getMatchChange,
  });
