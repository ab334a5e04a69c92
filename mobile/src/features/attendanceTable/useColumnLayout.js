import { useMemo, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/theme';

const NAME_WIDTH = 124;
const ROW_HEIGHT = 50;
const MIN_COLUMN_WIDTH = 56;
// Columns are mounted a page at a time, so that scrolling seldom re-renders the rows.
const COLUMNS_PER_PAGE = 3;

/** Returns the horizontal ScrollView's `onScroll`, and the `layout` that every TableRow shares. */
export const useColumnLayout = (columnCount) => {
  const { textScales } = useTheme();
  const nameWidth = Math.round(NAME_WIDTH * textScales.compact);
  const rowHeight = Math.round(ROW_HEIGHT * textScales.compact);
  const viewportWidth = useWindowDimensions().width - nameWidth;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH * textScales.grid, viewportWidth / columnCount);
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
      nameWidth,
      rowHeight,
      columnWidth,
      tableWidth: nameWidth + columnCount * columnWidth,
      startIndex: Math.max(0, (pageIndex - 1) * COLUMNS_PER_PAGE),
      endIndex: (pageIndex + 2) * COLUMNS_PER_PAGE + Math.ceil(viewportWidth / columnWidth),
    }),
    [scrollX, nameWidth, rowHeight, columnWidth, columnCount, pageIndex, viewportWidth],
  );

  return { layout, onScroll };
};
