import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/theme';

const Logo = ({ size = 88 }) => {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 88 88">
      <Rect width={88} height={88} rx={26} fill={colors.logoBackground} />
      <Circle cx={44} cy={36} r={11} fill={colors.accent} />
      <Path
        d="M44 15v4M29 21l3 3M59 21l-3 3M23 36h4M61 36h4"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M17 62h54M44 53v9M26 62v10M62 62v10"
        stroke={colors.logoForeground}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default Logo;
