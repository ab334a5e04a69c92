import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ScrollBody from '../../../components/ScrollBody';
import { useTheme } from '../../../theme/theme';
import { sizes, spacing } from '../../../theme/tokens';
import MonthGrid from './MonthGrid';
import { DAYS_PER_WEEK, listGridDays } from './periods';
import PeriodStatus from './PeriodStatus';
import SwipeArea from './SwipeArea';
import TitleCell, { getMinCellHeight } from './TitleCell';
import { WEEKDAY_LABELS_HEIGHT } from './WeekdayLabels';

const MonthView = ({ query, events, day, today, swipe, onOpenDay }) => {
  const { textScales } = useTheme();
  const [viewHeight, setViewHeight] = useState(0);
  const days = listGridDays(day);
  const weekHeight = (viewHeight - WEEKDAY_LABELS_HEIGHT) / (days.length / DAYS_PER_WEEK);

  return (
    <>
      <ScrollBody
        onRefresh={query.refetch}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        contentContainerStyle={styles.content}
      >
        <SwipeArea swipe={swipe}>
          <MonthGrid
            day={day}
            today={today}
            events={events}
            height={Math.max(Math.floor(weekHeight), getMinCellHeight(textScales))}
            dayComponent={TitleCell}
            onDayPress={onOpenDay}
          />
        </SwipeArea>
      </ScrollBody>
      <PeriodStatus query={query} days={days} />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingButton + spacing.lg },
});

export default MonthView;
