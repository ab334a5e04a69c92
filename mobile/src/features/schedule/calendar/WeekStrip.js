import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import DotCell from './DotCell';
import { buildMarkings } from './markings';
import { listWeekDays } from './periods';
import WeekdayLabels, { WEEKDAY_LABELS_HEIGHT } from './WeekdayLabels';

/** The week of `day`. `markingOptions` go to `buildMarkings`. */
const WeekStrip = ({ day, onDayPress, ...markingOptions }) => (
  <View>
    <WeekdayLabels />
    <View style={styles.days}>
      {Object.values(buildMarkings({ ...markingOptions, days: listWeekDays(day) })).map(
        (marking) => (
          <DotCell
            key={marking.day}
            marking={marking}
            onPress={() => onDayPress(marking.day)}
            style={styles.cell}
          />
        ),
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  // Each cell extends over its weekday label, which makes it a full-height touch target.
  days: { flexDirection: 'row', marginTop: -WEEKDAY_LABELS_HEIGHT },
  cell: { flex: 1, paddingTop: WEEKDAY_LABELS_HEIGHT, paddingBottom: spacing.xs },
});

export default WeekStrip;
