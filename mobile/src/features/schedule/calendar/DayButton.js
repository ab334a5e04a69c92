import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { useScheduleLabels } from '../useScheduleLabels';
import DayNumber from './DayNumber';

/** A calendar cell, whose label reads the date, its holiday and its events. */
const DayButton = ({ marking, isOutsideMonth, onPress, style, children }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const { formatDayHeading, formatTitle } = useScheduleLabels();
  const { day, events, isToday, isSelected, isChecked } = marking;
  const isCheckbox = isChecked !== undefined;
  const label = joinParts(
    formatDayHeading(day, isToday),
    ...events.map(formatTitle),
    isSelected && t('calendar.selected'),
  );
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <DayNumber
        day={day}
        isToday={isToday}
        isSelected={isSelected}
        isChecked={isChecked}
        isOutsideMonth={isOutsideMonth}
      />
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // Seven full-size touch targets are wider than a small phone.
  button: { minWidth: 0, alignSelf: 'stretch' },
});

export default DayButton;
