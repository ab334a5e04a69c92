import { useMemo, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';

export const NAME_WIDTH = 124;
export const ROW_HEIGHT = 52;

const MIN_COLUMN_WIDTH = 56;
// Columns are mounted a page at a time, so that scrolling seldom re-renders the rows.
const COLUMNS_PER_PAGE = 3;

/** Returns the horizontal ScrollView's `onScroll`, and the `layout` that every TableRow shares. */
export const useColumnLayout = (columnCount) => {
  const viewportWidth = useWindowDimensions().width - NAME_WIDTH;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, viewportWidth / columnCount);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [pageIndex, setPageIndex] = useState(0);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) =>
          setPageIndex(Math.floor(nativeEvent.contentOffset.x / (columnWidth * COLUMNS_PER_PAGE))),
      }),
    [scrollX, columnWidth],
  );

  const layout = useMemo(
    () => ({
      scrollX,
      columnWidth,
      tableWidth: NAME_WIDTH + columnCount * columnWidth,
      startIndex: Math.max(0, (pageIndex - 1) * COLUMNS_PER_PAGE),
      endIndex: (pageIndex + 2) * COLUMNS_PER_PAGE + Math.ceil(viewportWidth / columnWidth),
    }),
    [scrollX, columnWidth, columnCount, pageIndex, viewportWidth],
  );

  return { layout, onScroll };
};
