import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { useCancelledStyles } from '../cancelledStyles';
import { useScheduleLabels } from '../useScheduleLabels';
import CancellationLine from './CancellationLine';

// The header's two lines hold this many full-width characters on the narrowest phone.
const HEADER_TITLE_LENGTH = 20;

const SummaryLine = ({ icon, text, ...textProps }) =>
  text ? (
    <Row>
      <Icon name={icon} size={18} color="accentText" />
      <AppText selectable {...textProps}>
        {text}
      </AppText>
    </Row>
  ) : null;

const EventSummaryCard = ({ event }) => {
  const { formatEventTime } = useScheduleLabels();
  const cancelledStyles = useCancelledStyles();
  return (
    <Card stripeColor={event.calendarColor}>
      {event.cancelledAt && <CancellationLine event={event} />}
      {event.title.length > HEADER_TITLE_LENGTH && (
        <AppText variant="strong">{event.title}</AppText>
      )}
      <SummaryLine
        icon="clock-outline"
        variant="strong"
        style={event.cancelledAt && cancelledStyles.text}
        text={formatEventTime(event, { withDay: true })}
      />
      <SummaryLine icon="map-marker-outline" text={event.place} />
      <SummaryLine icon="text" color="secondary" text={event.note} />
    </Card>
  );
};

export default EventSummaryCard;
