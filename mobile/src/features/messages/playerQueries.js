import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import * as playersApi from '../../api/players';
import { useApi } from '../../services/context';
import { matchAreas } from '../../services/invalidation';
import { listPageItems } from '../../services/pages';
import { useApiMutation } from '../../services/useApiMutation';
import { CONVERSATIONS_QUERY_KEY, CURSOR_PAGINATION, getThreadQueryKey } from './queries';

// Profiles are cached briefly and never persisted, since their owners may hide or delete them.
const PROFILE_CACHE_TIME_MS = 60_000;

const getPlayerQueryKey = (playerId) => ['player', playerId];

/** Returns what other queries know about the player, at least a name, or undefined. */
const findCachedPlayer = (queryClient, playerId) => {
  const listData = (name) =>
    queryClient.getQueriesData({ queryKey: [name] }).flatMap(([, data]) => data ?? []);
  return [
    queryClient.getQueryData(getPlayerQueryKey(playerId)),
    queryClient.getQueryData(getThreadQueryKey(playerId))?.player,
    ...listData('players').flatMap(listPageItems),
    ...listData('members').map((member) => ({ ...member, id: member.userId })),
    ...listPageItems(queryClient.getQueryData(CONVERSATIONS_QUERY_KEY)).map(({ player }) => player),
  ].find((player) => player?.id === playerId);
};

/** Returns `loadedPlayer`, or a cached copy while that is loading or unreachable. */
export const usePlayerFallback = (playerId, loadedPlayer) => {
  const queryClient = useQueryClient();
  return loadedPlayer ?? findCachedPlayer(queryClient, playerId);
};

export const usePlayer = (playerId) => {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: getPlayerQueryKey(playerId),
    queryFn: () => playersApi.getPlayer(api, playerId),
    gcTime: PROFILE_CACHE_TIME_MS,
    meta: {
      persist: false,
      // A profile may have been visible only through a shared team.
      isAffectedBy: ({ area, id }) =>
        area === 'teams' || (['blocks', 'profile'].includes(area) && id === playerId),
    },
  });
  return { data: usePlayerFallback(playerId, data), error, refetch };
};

export const usePlayerSearch = (filters) => {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['players', filters],
    queryFn: ({ pageParam }) => playersApi.searchPlayers(api, filters, pageParam),
    placeholderData: keepPreviousData,
    gcTime: PROFILE_CACHE_TIME_MS,
    meta: { persist: false, isAffectedBy: matchAreas('blocks') },
  });
};

export const useBlockedPlayers = () => {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['blocks'],
    queryFn: ({ pageParam }) => playersApi.listBlockedPlayers(api, pageParam),
    meta: { isAffectedBy: matchAreas('blocks') },
  });
};

export const useSetBlocked = () =>
  useApiMutation(playersApi.setBlocked, {
    getChange: (_result, { playerId }) => ({ area: 'blocks', id: playerId }),
  });

export const useCreateReport = () => useApiMutation(playersApi.createReport);
