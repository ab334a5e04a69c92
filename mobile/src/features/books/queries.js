import { useInfiniteQuery } from '@tanstack/react-query';
import * as booksApi from '../../api/books';
import { useApi } from '../../services/context';
import { matchAreas } from '../../services/invalidation';
import { joinPages } from '../../services/pages';
import { useApiMutation } from '../../services/useApiMutation';

/** `period` is `{year}`, `{from, to}` or `{}`. `data` is `{settings, statement, items}`. */
export const useBooks = (teamId, period) => {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['books', teamId, period],
    queryFn: ({ pageParam }) => booksApi.getBooks(api, teamId, { ...period, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    meta: { isAffectedBy: matchAreas('books', 'fees', 'teams') },
  });
};

const useBooksMutation = (request) =>
  useApiMutation(request, { getChange: (_result, { teamId }) => ({ area: 'books', id: teamId }) });

export const useUpdateBooksSettings = () => useBooksMutation(booksApi.updateSettings);

export const useCreateEntry = () => useBooksMutation(booksApi.createEntry);

export const useUpdateEntry = () => useBooksMutation(booksApi.updateEntry);

export const useDeleteEntry = () => useBooksMutation(booksApi.deleteEntry);
