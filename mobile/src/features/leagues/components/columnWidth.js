/**
 * The width, at least `minWidth`, of each of `columnCount` columns. If they overflow
 * `viewportWidth`, the last visible column is cut in half, which shows that the table scrolls.
 */
export const getColumnWidth = ({ viewportWidth, columnCount, minWidth }) => {
  const fittingCount = viewportWidth / minWidth;
  const visibleCount = fittingCount >= columnCount ? columnCount : Math.round(fittingCount) - 0.5;
  return Math.max(minWidth, viewportWidth / visibleCount);
};
