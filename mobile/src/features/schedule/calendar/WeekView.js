import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { GUTTER_WIDTH } from './HourLines';
import { listWeekDays } from './periods';
import SwipeArea from './SwipeArea';
import Timeline from './Timeline';
import WeekStrip from './WeekStrip';

const HOUR_HEIGHT = 42;

const WeekView = ({ query, events, day, today, swipe, onOpenDay }) => (
  <>
    <SwipeArea swipe={swipe} style={styles.header}>
      <WeekStrip day={day} today={today} events={events} onDayPress={onOpenDay} />
    </SwipeArea>
    <Timeline
      query={query}
      events={events}
      days={listWeekDays(day)}
      today={today}
      hourHeight={HOUR_HEIGHT}
      swipe={swipe}
    />
  </>
);

const styles = StyleSheet.create({
  header: { paddingLeft: GUTTER_WIDTH + spacing.sm, paddingRight: spacing.sm },
});

export default WeekView;
