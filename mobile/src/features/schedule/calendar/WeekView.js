import { sizes } from '../../../theme/tokens';
import { useGutterWidth } from './HourLines';
import { listWeekDays } from './periods';
import SwipeArea from './SwipeArea';
import Timeline from './Timeline';
import WeekStrip from './WeekStrip';

const HOUR_HEIGHT = sizes.touchTarget;

const WeekView = ({ query, events, day, today, swipe, onOpenDay }) => {
  const gutterWidth = useGutterWidth({ isWeek: true });
  return (
    <>
      <SwipeArea swipe={swipe} style={{ paddingLeft: gutterWidth }}>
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
};

export default WeekView;
