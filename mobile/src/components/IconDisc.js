import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radii } from '../theme/tokens';
import Icon from './Icon';

const ICON_RATIO = 0.55;

const IconDisc = ({ icon, size = 40, color = 'accentText', background = 'raised' }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * ICON_RATIO)} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});

export default IconDisc;
