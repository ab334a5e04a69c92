import { useTranslation } from 'react-i18next';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { useCancelledStyles } from '../cancelledStyles';
import { useScheduleLabels } from '../useScheduleLabels';
import CellLabel, { getLineHeight } from './CellLabel';
import DayButton from './DayButton';

const DAY_NUMBER_HEIGHT = 30;
const LABEL_GAP = 2;
const MIN_ROW_COUNT = 2;
const WRAPPED_LINE_COUNT = 2;
// In the narrowest cell.
const CHARACTERS_PER_LINE = 3;

const getRowHeight = (textScales) => getLineHeight(textScales) + LABEL_GAP;

export const getMinCellHeight = (textScales) =>
  DAY_NUMBER_HEIGHT + MIN_ROW_COUNT * getRowHeight(textScales);

/** A `dayComponent` with as many titles as fit in `marking.height`, and a count of the rest. */
const TitleCell = ({ date, state, marking, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancelledStyles = useCancelledStyles();
  const { textScales } = useTheme();
  const { day, events, height } = marking;
  const holidayName = useScheduleLabels().getHolidayName(day);
  const rowCount = Math.floor((height - DAY_NUMBER_HEIGHT) / getRowHeight(textScales));
  const shownEvents = events.length > rowCount ? events.slice(0, rowCount - 1) : events;
  const overflowCount = events.length - shownEvents.length;
  const showsHoliday = Boolean(holidayName) && events.length < rowCount;
  const labelCount = showsHoliday ? events.length + 1 : events.length;
  const maxLineCount = labelCount * WRAPPED_LINE_COUNT <= rowCount ? WRAPPED_LINE_COUNT : 1;
  const isHolidayNameTooLong = holidayName?.length > maxLineCount * CHARACTERS_PER_LINE;

  return (
    <DayButton
      marking={marking}
      isOutsideMonth={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[styles.cell, { height }]}
    >
      {showsHoliday && (
        <CellLabel
          text={isHolidayNameTooLong ? t('calendar.holiday') : holidayName}
          color="bad"
          centered
          maxLineCount={maxLineCount}
        />
      )}
      {shownEvents.map(({ id, title, calendarColor, cancelledAt }) => (
        <CellLabel
          key={id}
          text={title}
          color="onAccent"
          maxLineCount={maxLineCount}
          style={[{ backgroundColor: calendarColor }, cancelledAt && cancelledStyles.block]}
          textStyle={cancelledAt && cancelledStyles.text}
        />
      ))}
      {overflowCount > 0 && <CellLabel text={`+${overflowCount}`} color="secondary" centered />}
    </DayButton>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    gap: LABEL_GAP,
    paddingTop: 2,
    paddingHorizontal: 1,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));

export default TitleCell;
