import { sizes } from '../../../theme/tokens';
import DotCell from './DotCell';
import MonthGrid from './MonthGrid';
import { countGridWeeks } from './periods';
import { WEEKDAY_LABELS_HEIGHT } from './WeekdayLabels';

const MAX_WEEK_COUNT = 6;
const MIN_ROW_HEIGHT = 44;

export const MAX_DOT_GRID_HEIGHT = WEEKDAY_LABELS_HEIGHT + MAX_WEEK_COUNT * MIN_ROW_HEIGHT;

/** A MonthGrid of DotCells. A six-week month has shorter rows, to leave room below it. */
const DotGrid = ({ day, ...gridProps }) => {
  const rowHeight = countGridWeeks(day) === MAX_WEEK_COUNT ? MIN_ROW_HEIGHT : sizes.touchTarget;
  return <MonthGrid {...gridProps} day={day} height={rowHeight} dayComponent={DotCell} />;
};

export default DotGrid;
