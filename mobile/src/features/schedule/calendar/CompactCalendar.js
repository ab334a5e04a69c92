import { StyleSheet, useWindowDimensions } from 'react-native';
import Card from '../../../components/Card';
import { sizes, spacing } from '../../../theme/tokens';
import DotGrid from './DotGrid';
import { DAYS_PER_WEEK } from './periods';
import SwipeArea from './SwipeArea';
import WeekStrip from './WeekStrip';

// In a narrower window, page margins would make the cells narrower than a touch target.
const MIN_INSET_WIDTH = DAYS_PER_WEEK * sizes.touchTarget + 2 * spacing.lg;

/** The month or week, by `unit`, of the selected `day`, with a dot for each event. */
const CompactCalendar = ({ unit, day, today, events, swipe, onSelectDay }) => {
  const isInset = useWindowDimensions().width >= MIN_INSET_WIDTH;
  const Grid = unit === 'month' ? DotGrid : WeekStrip;
  return (
    <Card style={[styles.card, isInset ? styles.inset : styles.fullWidth]}>
      <SwipeArea swipe={swipe}>
        <Grid day={day} selectedDay={day} today={today} events={events} onDayPress={onSelectDay} />
      </SwipeArea>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  inset: { marginHorizontal: spacing.lg },
  fullWidth: { borderLeftWidth: 0, borderRightWidth: 0, borderRadius: 0 },
});

export default CompactCalendar;
