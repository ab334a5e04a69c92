import { listPageItems } from '../../services/pages';

/** A match is cached in the paginated list of its team, by itself once opened, and in its league. */

const LISTS_QUERY_KEY = ['matches'];

export const getListQueryKey = (teamId) => [...LISTS_QUERY_KEY, teamId];

export const getMatchQueryKey = (matchId) => ['match', matchId];

export const getLeagueQueryKey = (leagueId) => ['league', leagueId];

export const findListedMatch = (queryClient, matchId) =>
  queryClient
    .getQueriesData({ queryKey: LISTS_QUERY_KEY })
    .flatMap(([, list]) => listPageItems(list))
    .find(({ id }) => id === matchId);

const updatePages = (queryClient, teamId, updateItems) =>
  queryClient.setQueryData(getListQueryKey(teamId), (list) => {
    if (!list) return list;
    const pages = list.pages.map((page, index) => ({
      ...page,
      items: updateItems(page.items, index),
    }));
    return { ...list, pages };
  });

const compareNewestFirst = (left, right) => right.date.localeCompare(left.date);

export const removeListedMatch = (queryClient, { id, teamId }) =>
  updatePages(queryClient, teamId, (items) => items.filter((match) => match.id !== id));

export const addListedMatch = (queryClient, match) => {
  removeListedMatch(queryClient, match);
  updatePages(queryClient, match.teamId, (items, pageIndex) =>
    pageIndex === 0 ? [match, ...items].sort(compareNewestFirst) : items,
  );
};

const replaceLeagueResult = (queryClient, { id, leagueId }, newResults) =>
  queryClient.setQueryData(getLeagueQueryKey(leagueId), (league) => {
    if (!league) return league;
    const otherResults = league.results.filter((result) => result.id !== id);
    return { ...league, results: [...otherResults, ...newResults] };
  });

export const addLeagueResult = (queryClient, match, { indexA, indexB }) => {
  const { id, games, recordedBy } = match;
  replaceLeagueResult(queryClient, match, [{ id, indexA, indexB, games, recordedBy }]);
};

export const removeLeagueResult = (queryClient, result) =>
  replaceLeagueResult(queryClient, result, []);

export const replaceCachedMatch = (queryClient, match) => {
  queryClient.setQueryData(getMatchQueryKey(match.id), match);
  updatePages(queryClient, match.teamId, (items) =>
    items.map((other) => (other.id === match.id ? match : other)),
  );
};
