import { StyleSheet, View } from 'react-native';
import ColorDot from '../../../components/ColorDot';
import DayButton from './DayButton';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;

/** A `dayComponent` with a dot for each event, and a dash for a cancelled one. */
const DotCell = ({ date, state, marking, onPress, style }) => (
  <DayButton
    marking={marking}
    isOutsideMonth={state === 'disabled'}
    onPress={() => onPress(date)}
    style={[styles.cell, { minHeight: marking.height }, style]}
  >
    <View style={styles.dots}>
      {marking.events
        .slice(0, MAX_DOT_COUNT)
        .map(({ id, calendarColor, cancelledAt }) =>
          cancelledAt ? (
            <View key={id} style={[styles.dash, { backgroundColor: calendarColor }]} />
          ) : (
            <ColorDot key={id} color={calendarColor} size={DOT_SIZE} />
          ),
        )}
    </View>
  </DayButton>
);

const styles = StyleSheet.create({
  cell: { justifyContent: 'center' },
  dots: { height: DOT_SIZE, flexDirection: 'row', justifyContent: 'center', gap: 2, marginTop: 1 },
  dash: { width: 8, height: 2, marginVertical: 2 },
});

export default DotCell;
