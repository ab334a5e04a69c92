import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme/theme';
import { fontSizes, sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import { TITLE_LINE_COUNT } from './Header';

/** Repeats `title` if a Header with `buttonCount` buttons, Back included, could truncate it. */
const FullTitle = ({ title, buttonCount }) => {
  const { width } = useWindowDimensions();
  const { textScales } = useTheme();
  const lineWidth = width - buttonCount * sizes.touchTarget - 2 * spacing.lg;
  // A full-width character is as wide as the font size.
  const charactersPerLine = Math.floor(lineWidth / (fontSizes.lg * textScales.compact));
  if (title.length <= TITLE_LINE_COUNT * charactersPerLine) return null;

  return <AppText variant="strong">{title}</AppText>;
};

export default FullTitle;
