import { useScheduleLabels } from '../useScheduleLabels';
import TextParts from './TextParts';

/** An event's time, which wraps without splitting a date or a range of hours. */
const EventTimeText = ({ event, withDay, ...textProps }) => (
  <TextParts parts={useScheduleLabels().listEventTimeParts(event, { withDay })} {...textProps} />
);

export default EventTimeText;
