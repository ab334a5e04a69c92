import PhraseRow from '../../../components/PhraseRow';
import { useScheduleLabels } from '../useScheduleLabels';

/** An event's time, which wraps without splitting a date or a range of hours. */
const EventTimeText = ({ event, withDay, ...textProps }) => (
  <PhraseRow
    gap="none"
    phrases={useScheduleLabels().listEventTimeParts(event, { withDay })}
    {...textProps}
  />
);

export default EventTimeText;
