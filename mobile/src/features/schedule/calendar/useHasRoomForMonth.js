import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../../theme/theme';

// The header, view switcher, chips, a six-week month, the first day's heading and the tab bar.
const FIXED_CONTENT_HEIGHT = 570;
const EVENT_CARD_HEIGHT = 150;

/** True if the list view can show a whole month and a whole event card without scrolling. */
export const useHasRoomForMonth = () => {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { textScales } = useTheme();
  return height - top - bottom >= FIXED_CONTENT_HEIGHT + EVENT_CARD_HEIGHT * textScales.body;
};
