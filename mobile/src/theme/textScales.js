/**
 * The limits on the system's text scale. Text grows until it reaches `maxScale`, or until the screen
 * holds as much of it as a screen `minWidth` points wide holds at scale 1.
 */
const SCALE_LIMITS = {
  // Text that wraps and scrolls.
  body: { maxScale: 2, minWidth: 200 },
  // Titles, figures, and controls such as buttons, chips and badges.
  compact: { maxScale: 1.4, minWidth: 250 },
  // Columns that share the screen's width, such as tabs, segments and calendar cells.
  grid: { maxScale: 1.4, minWidth: 320 },
};

const MIN_UNSTACKED_WIDTH = 300;

/** The text scale of each kind of text, for a window `width` and the system's `fontScale`. */
export const getTextScales = ({ width, fontScale }) => {
  const limitScale = ({ maxScale, minWidth }) =>
    Math.max(1, Math.min(fontScale, maxScale, width / minWidth));
  return {
    body: limitScale(SCALE_LIMITS.body),
    compact: limitScale(SCALE_LIMITS.compact),
    grid: limitScale(SCALE_LIMITS.grid),
  };
};

/** True if body text is too large for the window to hold labelled controls side by side. */
export const isLargeText = (dimensions) =>
  dimensions.width / getTextScales(dimensions).body < MIN_UNSTACKED_WIDTH;
