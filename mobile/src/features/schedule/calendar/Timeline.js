import { getMinuteOfDay, layOutTimedEvents } from '@takkyu/core/schedule/layout.js';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ScrollBody from '../../../components/ScrollBody';
import { sizes, spacing } from '../../../theme/tokens';
import AllDayRow from './AllDayRow';
import EventBlock from './EventBlock';
import HourLines, { HOURS_PER_DAY, useGutterWidth } from './HourLines';
import NowLine from './NowLine';
import PeriodStatus from './PeriodStatus';
import SwipeArea from './SwipeArea';

const DEFAULT_FIRST_MINUTE = 9 * 60;
const MAX_WIDE_LANE_COUNT = 2;
// Clears the floating button, and holds a block that extends past midnight.
const BOTTOM_INSET = sizes.floatingButton + 2 * spacing.lg;

/** Returns the minute to scroll to: the earliest event, else the current time, else the morning. */
const getFirstMinute = (columns, today) => {
  const startMinutes = columns.flatMap(({ blocks }) => blocks.map(({ from }) => from));
  // The end of an overnight event must not scroll the day's own events out of view.
  const laterMinutes = startMinutes.filter((minute) => minute > 0);
  if (laterMinutes.length > 0) return Math.min(...laterMinutes);
  if (startMinutes.length > 0) return 0;
  return columns.some(({ day }) => day === today)
    ? getMinuteOfDay(Date.now())
    : DEFAULT_FIRST_MINUTE;
};

/** A column of hours for each of `days`, under their all-day events. */
const Timeline = ({ query, events, days, today, hourHeight, swipe }) => {
  const scrollView = useRef(null);
  const columns = layOutTimedEvents(events, days);
  const minuteHeight = hourHeight / 60;
  const isWeek = days.length > 1;
  const gutterWidth = useGutterWidth({ isWeek });

  const scrollToFirstEvent = () => {
    const y = Math.max(getFirstMinute(columns, today) * minuteHeight - spacing.md, 0);
    scrollView.current?.scrollTo({ y, animated: false });
  };

  const getFrame = ({ from, to, lane, laneCount }) => ({
    top: from * minuteHeight,
    // A short event extends into the time after it, under any block that starts there.
    height: Math.max((to - from) * minuteHeight, sizes.touchTarget),
    left: `${(lane / laneCount) * 100}%`,
    width: `${100 / laneCount}%`,
  });

  return (
    <View style={[styles.timeline, !isWeek && styles.dayTimeline]}>
      <AllDayRow events={events} days={days} isWeek={isWeek} />
      <ScrollBody
        // Scrolls anew for each period, and when its events first arrive.
        key={`${days[0]}/${query.data !== undefined}`}
        ref={scrollView}
        onRefresh={query.refetch}
        onContentSizeChange={scrollToFirstEvent}
        contentContainerStyle={styles.content}
      >
        <SwipeArea swipe={swipe} style={{ height: HOURS_PER_DAY * hourHeight + BOTTOM_INSET }}>
          <HourLines hourHeight={hourHeight} isWeek={isWeek} />
          <View style={[styles.columns, { marginLeft: gutterWidth }]}>
            {columns.map(({ day, blocks }) => (
              <View key={day} style={styles.column}>
                {blocks.map((block) => (
                  <EventBlock
                    key={block.event.id}
                    event={block.event}
                    isWide={!isWeek && block.laneCount <= MAX_WIDE_LANE_COUNT}
                    frame={getFrame(block)}
                  />
                ))}
                {day === today && <NowLine minuteHeight={minuteHeight} />}
              </View>
            ))}
          </View>
        </SwipeArea>
      </ScrollBody>
      <PeriodStatus query={query} days={days} />
    </View>
  );
};

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  dayTimeline: { paddingTop: spacing.xs, paddingRight: spacing.lg },
  content: { paddingTop: spacing.md },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});

export default Timeline;
