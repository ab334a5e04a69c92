import { StyleSheet, useWindowDimensions } from 'react-native';
import Card from '../../../components/Card';
import { sizes, spacing } from '../../../theme/tokens';
import DotCell from './DotCell';
import MonthGrid from './MonthGrid';
import { countGridWeeks, DAYS_PER_WEEK } from './periods';
import SwipeArea from './SwipeArea';
import WeekStrip from './WeekStrip';

// In a narrower window, page margins would make the cells narrower than a touch target.
const MIN_INSET_WIDTH = DAYS_PER_WEEK * sizes.touchTarget + 2 * spacing.lg;
const SIX_WEEK_ROW_HEIGHT = 44;

/** The month or week, by `unit`, of the selected `day`, with a dot for each event. */
const CompactCalendar = ({ unit, day, today, events, swipe, onSelectDay }) => {
  const isInset = useWindowDimensions().width >= MIN_INSET_WIDTH;
  const gridProps = { day, selectedDay: day, today, events, onDayPress: onSelectDay };
  const rowHeight = countGridWeeks(day) === 6 ? SIX_WEEK_ROW_HEIGHT : sizes.touchTarget;
  return (
    <Card style={[styles.card, isInset ? styles.inset : styles.fullWidth]}>
      <SwipeArea swipe={swipe}>
        {unit === 'month' ? (
          <MonthGrid {...gridProps} height={rowHeight} dayComponent={DotCell} />
        ) : (
          <WeekStrip {...gridProps} />
        )}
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
