import QueryState from './QueryState';
import Skeleton from './Skeleton';
import { useScrollProps } from './useScrollProps';
import WindowedList from './WindowedList';

const NEXT_PAGE_SKELETON = [80];

/**
 * A FlatList of `items` with the loading, error and empty states of `query`, pull-to-refresh and,
 * for an infinite query, pagination.
 */
const QueryList = ({ query, items, emptyState, skeletonHeights, hasFloatingButton, ...props }) => {
  const loadNextPage = () => {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <WindowedList
      {...useScrollProps({ onRefresh: query.refetch, hasFloatingButton })}
      data={items}
      onEndReached={loadNextPage}
      ListEmptyComponent={
        <QueryState query={query} skeletonHeights={skeletonHeights}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <Skeleton heights={NEXT_PAGE_SKELETON} /> : null
      }
      {...props}
    />
  );
};

export default QueryList;
