import { StyleSheet } from 'react-native';
import CountBadge from './CountBadge';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color = 'text', background, size, badgeCount, ...props }) => (
  <Touchable aria-label={label} style={styles.button} {...props}>
    <IconDisc icon={icon} color={color} background={background} size={size} />
    <CountBadge count={badgeCount} style={styles.badge} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 0, right: 0 },
});

export default IconButton;
