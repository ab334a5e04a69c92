import { View } from 'react-native';

const ColorDot = ({ color, size = 10 }) => (
  <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
);

export default ColorDot;
