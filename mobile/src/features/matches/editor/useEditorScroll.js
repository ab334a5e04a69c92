import { useRef } from 'react';
import { spacing } from '../../../theme/tokens';
import { getRowError } from './formValues';

/**
 * Scrolls the match editor, where the pinned pad hides most of the form on a small phone. Spread
 * `scrollViewProps` on the scroll view, and `gamesProps` on the GamesInput of `rows`.
 */
export const useEditorScroll = ({ form, rows, isTyping }) => {
  const scrollView = useRef(null);
  const viewportHeight = useRef(0);
  const gamesOffset = useRef(0);
  const rowOffsets = useRef([]);
  const shownRowCount = useRef(rows.length);

  const handleViewportLayout = ({ nativeEvent: { layout } }) => {
    viewportHeight.current = layout.height;
  };

  const handleGamesLayout = ({ nativeEvent: { layout } }) => {
    const hiddenHeight = layout.y + layout.height + spacing.sm - viewportHeight.current;
    const hasNewRow = rows.length > shownRowCount.current;
    // With the keyboard open, the scroll view follows the focused input instead.
    if (hasNewRow && !isTyping) scrollView.current.scrollTo({ y: Math.max(0, hiddenHeight) });
    gamesOffset.current = layout.y;
    shownRowCount.current = rows.length;
  };

  const handleRowLayout = (index, { nativeEvent: { layout } }) => {
    rowOffsets.current[index] = layout.y;
  };

  const getGamesErrorOffset = () => {
    const rowIndex = rows.findIndex((row) => getRowError(row, true));
    return gamesOffset.current + (rowOffsets.current[rowIndex] ?? 0);
  };

  const revealFirstError = () => {
    const isInvalid = (name) => form.getFieldState(name).invalid;
    if (isInvalid('sideA') || isInvalid('sideB')) scrollView.current?.scrollTo({ y: 0 });
    else if (isInvalid('games')) scrollView.current?.scrollTo({ y: getGamesErrorOffset() });
    else if (isInvalid('date') || isInvalid('eventId')) scrollView.current?.scrollToEnd();
  };

  return {
    scrollViewProps: { ref: scrollView, onLayout: handleViewportLayout },
    gamesProps: { onLayout: handleGamesLayout, onRowLayout: handleRowLayout },
    revealFirstError,
  };
};
