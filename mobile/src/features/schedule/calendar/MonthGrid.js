import { getMonthStart } from '@takkyu/core/common/dates.js';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { buildMarkings } from './markings';
import { listGridDays } from './periods';
import WeekdayLabels from './WeekdayLabels';

// The calendar reads this once, so anything that follows the theme or language is in our cells.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The month of `day`. `markingOptions` go to `buildMarkings`. */
const MonthGrid = ({ day, dayComponent, onDayPress, ...markingOptions }) => {
  const month = getMonthStart(day);
  const handleDayPress = useCallback(({ dateString }) => onDayPress(dateString), [onDayPress]);
  return (
    // Moving the month with initialDate instead of a key would announce it in English.
    <Calendar
      key={month}
      current={month}
      disableMonthChange
      customHeader={WeekdayLabels}
      dayComponent={dayComponent}
      markedDates={buildMarkings({ ...markingOptions, days: listGridDays(month) })}
      onDayPress={handleDayPress}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
};

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
});

export default MonthGrid;
