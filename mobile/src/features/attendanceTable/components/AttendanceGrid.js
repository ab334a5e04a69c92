import {
  applyAnswers,
  buildAttendanceTable,
  getLastEndMs,
} from '@takkyu/core/attendanceTable/table.js';
import { useMemo, useState } from 'react';
import { Animated, FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useScrollProps } from '../../../components/useScrollProps';
import { useClock } from '../../../utils/useClock';
import { useQueuedAnswers } from '../../schedule/answers';
import MemberAnswerSheet from '../../schedule/components/MemberAnswerSheet';
import { useColumnLayout } from '../useColumnLayout';
import { useEventLabels } from '../useEventLabels';
import DatesRow from './DatesRow';
import MemberRow from './MemberRow';
import RateHint from './RateHint';
import TotalsRow from './TotalsRow';

const INITIAL_ROW_COUNT = 14;
// The visible rows, and one screen of rows on each side.
const WINDOW_SIZE = 3;
// The window's height in rows. In a shorter window, pinned totals would hide most members.
const MIN_PINNED_TOTALS_ROW_COUNT = 14;

const AttendanceGrid = ({ attendance, canEdit, onRefresh }) => {
  const pendingAnswers = useQueuedAnswers();
  // Unlike the current time, this changes only when a rate does.
  const lastEndMs = useClock((now) => getLastEndMs(attendance.events, now));
  const table = useMemo(
    () => buildAttendanceTable(applyAnswers(attendance, pendingAnswers), lastEndMs),
    [attendance, pendingAnswers, lastEndMs],
  );
  const events = useEventLabels(table.events);
  const { layout, onScroll } = useColumnLayout(events.length);
  const { refreshControl } = useScrollProps({ onRefresh });
  const [selectedCell, setSelectedCell] = useState(null);
  const { rowHeight } = layout;
  const areTotalsPinned = useWindowDimensions().height >= MIN_PINNED_TOTALS_ROW_COUNT * rowHeight;
  const totals = (
    <>
      <TotalsRow events={events} layout={layout} />
      <RateHint scrollX={layout.scrollX} />
    </>
  );

  const getRowLayout = (_rows, index) => ({ index, length: rowHeight, offset: index * rowHeight });

  const renderRow = ({ item: row }) => (
    <MemberRow
      row={row}
      events={events}
      layout={layout}
      pendingAnswers={pendingAnswers}
      onSelectCell={canEdit ? setSelectedCell : undefined}
    />
  );

  return (
    <>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={onScroll}
      >
        <View style={{ width: layout.tableWidth }}>
          <DatesRow events={events} layout={layout} memberCount={table.rows.length} />
          <FlatList
            data={table.rows}
            keyExtractor={({ userId }) => userId}
            renderItem={renderRow}
            getItemLayout={getRowLayout}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={WINDOW_SIZE}
            refreshControl={refreshControl}
            ListFooterComponent={areTotalsPinned ? null : totals}
            style={styles.rows}
          />
          {areTotalsPinned && totals}
        </View>
      </Animated.ScrollView>
      {selectedCell && (
        <MemberAnswerSheet
          {...selectedCell}
          subtitle={selectedCell.event.label}
          onClose={() => setSelectedCell(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The totals follow the last row of a short list.
  rows: { flexGrow: 0 },
});

export default AttendanceGrid;
