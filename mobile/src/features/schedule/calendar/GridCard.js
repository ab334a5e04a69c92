import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import { spacing } from '../../../theme/tokens';
import SwipeArea from './SwipeArea';

/** The swipeable card around a compact month or week. */
const GridCard = ({ swipe, style, children }) => (
  <Card style={[styles.card, style]}>
    <SwipeArea swipe={swipe}>{children}</SwipeArea>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
  },
});

export default GridCard;
