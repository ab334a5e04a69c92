import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import FullTitle from '../../../components/FullTitle';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { createStylesHook } from '../../../theme/theme';
import { useCancelledStyles } from '../cancelledStyles';
import CancellationLine from './CancellationLine';
import EventTimeText from './EventTimeText';

const BODY_LINE_HEIGHT = 22;

const SummaryLine = ({ icon, children }) => {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color="accentText" />
      </View>
      {children}
    </Row>
  );
};

const EventSummaryCard = ({ event, showsNote }) => {
  const cancelledStyles = useCancelledStyles();
  return (
    <Card stripeColor={event.calendarColor}>
      {event.cancelledAt && <CancellationLine event={event} />}
      <FullTitle title={event.title} buttonCount={3} />
      <SummaryLine icon="clock-outline">
        <EventTimeText
          event={event}
          withDay
          variant="strong"
          style={event.cancelledAt && cancelledStyles.text}
        />
      </SummaryLine>
      {event.place ? (
        <SummaryLine icon="map-marker-outline">
          <AppText selectable>{event.place}</AppText>
        </SummaryLine>
      ) : null}
      {showsNote && event.note ? (
        <SummaryLine icon="text">
          <AppText selectable color="secondary">
            {event.note}
          </AppText>
        </SummaryLine>
      ) : null}
    </Card>
  );
};

const useStyles = createStylesHook(({ textScales }) => ({
  // Centred on the first line of the text.
  icon: {
    height: BODY_LINE_HEIGHT * textScales.body,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
}));

export default EventSummaryCard;
