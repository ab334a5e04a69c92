import { applyAnswers, buildAttendanceTable } from '@takkyu/core/attendanceTable/table.js';
import { useMemo, useState } from 'react';
import { Animated, FlatList, StyleSheet, View } from 'react-native';
import { useScrollProps } from '../../../components/useScrollProps';
import { useOutboxItems } from '../../../services/context';
import { ROW_HEIGHT, useColumnLayout } from '../useColumnLayout';
import { useEventLabels } from '../useEventLabels';
import CellSheet from './CellSheet';
import DatesRow from './DatesRow';
import MemberRow from './MemberRow';
import TotalsRow from './TotalsRow';

const INITIAL_ROW_COUNT = 14;
// The visible rows, and one screen of rows on each side.
const WINDOW_SIZE = 3;

const getRowLayout = (_rows, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT });

const AttendanceGrid = ({ attendance, canEdit, onRefresh }) => {
  const answerItems = useOutboxItems('answer');
  const pendingAnswers = useMemo(
    () => answerItems.filter(({ status }) => status === 'pending').map(({ payload }) => payload),
    [answerItems],
  );
  const table = useMemo(
    () => buildAttendanceTable(applyAnswers(attendance, pendingAnswers)),
    [attendance, pendingAnswers],
  );
  const events = useEventLabels(table.events);
  const { layout, onScroll } = useColumnLayout(events.length);
  const { refreshControl } = useScrollProps({ onRefresh });
  const [selectedCell, setSelectedCell] = useState(null);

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
            style={styles.rows}
          />
          <TotalsRow events={events} layout={layout} />
        </View>
      </Animated.ScrollView>
      {selectedCell && <CellSheet cell={selectedCell} onClose={() => setSelectedCell(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  // The totals follow the last row of a short list.
  rows: { flexGrow: 0 },
});

export default AttendanceGrid;
