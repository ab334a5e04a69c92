import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme/tokens';

/** The base of every control: a button role, a full-size touch target and press feedback. */
const Touchable = ({ role = 'button', style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});

export default Touchable;
