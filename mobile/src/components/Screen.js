import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/theme';
import Column from './Column';
import OfflineBar from './OfflineBar';

/** The page background inside the safe area. `footer` is a Footer element. */
const Screen = ({ footer, offlineMessage, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar || footer ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.page, padding]}>
      <Column fill>{children}</Column>
      {footer || <OfflineBar message={offlineMessage} />}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));

export default Screen;
