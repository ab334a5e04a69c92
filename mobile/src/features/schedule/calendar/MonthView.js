import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ScrollBody from '../../../components/ScrollBody';
import { useTheme } from '../../../theme/theme';
import { sizes, spacing } from '../../../theme/tokens';
import MonthGrid from './MonthGrid';
import { countGridWeeks, listGridDays } from './periods';
import PeriodStatus from './PeriodStatus';
import SwipeArea from './SwipeArea';
import TitleCell, { getMinCellHeight } from './TitleCell';
import { WEEKDAY_LABELS_HEIGHT } from './WeekdayLabels';

const MonthView = ({ query, events, day, today, swipe, onOpenDay }) => {
  const { textScales } = useTheme();
  const [viewHeight, setViewHeight] = useState(0);
  const weekHeight = (viewHeight - WEEKDAY_LABELS_HEIGHT) / countGridWeeks(day);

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
      <PeriodStatus query={query} days={listGridDays(day)} />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingButton + 2 * spacing.lg },
});

export default MonthView;
