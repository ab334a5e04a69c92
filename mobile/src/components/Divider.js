import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';

const Divider = () => <View style={useStyles().line} />;

const useStyles = createStylesHook(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.hairline },
}));

export default Divider;
