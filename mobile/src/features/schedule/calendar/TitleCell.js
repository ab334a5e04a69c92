import { useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import { createStylesHook } from '../../../theme/theme';
import { COMPACT_FONT_SCALE } from '../../../theme/tokens';
import { useCancelledStyles } from '../cancelledStyles';
import { useScheduleLabels } from '../useScheduleLabels';
import DayButton from './DayButton';

const DAY_NUMBER_HEIGHT = 30;
const LINE_HEIGHT = 17;
const MIN_LINE_COUNT = 2;

const getLineHeight = (fontScale) =>
  Math.ceil(LINE_HEIGHT * Math.min(fontScale, COMPACT_FONT_SCALE));

export const getMinCellHeight = (fontScale) =>
  DAY_NUMBER_HEIGHT + MIN_LINE_COUNT * getLineHeight(fontScale);

const CellLine = (textProps) => (
  <AppText variant="cell" compact numberOfLines={1} ellipsizeMode="clip" {...textProps} />
);

/** A `dayComponent` with as many titles as fit in `marking.height`, and a count of the rest. */
const TitleCell = ({ date, state, marking, onPress }) => {
  const styles = useStyles();
  const cancelledStyles = useCancelledStyles();
  const { fontScale } = useWindowDimensions();
  const { day, events, height } = marking;
  const holidayName = useScheduleLabels().getHolidayName(day);
  const lineCount = Math.floor((height - DAY_NUMBER_HEIGHT) / getLineHeight(fontScale));
  const shownEvents = events.length > lineCount ? events.slice(0, lineCount - 1) : events;
  const overflowCount = events.length - shownEvents.length;

  return (
    <DayButton
      marking={marking}
      isOutsideMonth={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[styles.cell, { height }]}
    >
      {holidayName && events.length < lineCount && (
        <CellLine color="bad" centered>
          {holidayName}
        </CellLine>
      )}
      {shownEvents.map(({ id, title, calendarColor, cancelledAt }) => (
        <CellLine
          key={id}
          color="onAccent"
          style={[
            styles.title,
            { backgroundColor: calendarColor },
            cancelledAt && [cancelledStyles.block, cancelledStyles.text],
          ]}
        >
          {title}
        </CellLine>
      ))}
      {overflowCount > 0 && <CellLine color="secondary" centered>{`+${overflowCount}`}</CellLine>}
    </DayButton>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    gap: 2,
    paddingTop: 2,
    paddingHorizontal: 1,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  title: { paddingHorizontal: 3, borderRadius: 4, overflow: 'hidden' },
}));

export default TitleCell;
