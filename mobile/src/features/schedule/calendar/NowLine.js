import { getMinuteOfDay } from '@takkyu/core/schedule/layout.js';
import { View } from 'react-native';
import { createStylesHook } from '../../../theme/theme';
import { useClock } from '../../../utils/useClock';

const NowLine = ({ minuteHeight }) => {
  const top = useClock(getMinuteOfDay) * minuteHeight;
  return <View style={[useStyles().line, { top }]} />;
};

const useStyles = createStylesHook(({ colors }) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.accentText,
    pointerEvents: 'none',
  },
}));

export default NowLine;
