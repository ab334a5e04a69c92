import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../theme/theme';

/** A decorative icon. `color` is a theme colour name. */
const Icon = ({ name, size = 24, color = 'text' }) => {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;
