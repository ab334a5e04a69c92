import { useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { fontSizes, sizes, spacing } from '../../../theme/tokens';
import { useCancelledStyles } from '../cancelledStyles';
import CancellationLine from './CancellationLine';
import EventTimeText from './EventTimeText';

const HEADER_BUTTONS_WIDTH = 3 * sizes.touchTarget + 2 * spacing.lg;
const HEADER_LINE_COUNT = 2;
const BODY_LINE_HEIGHT = 22;

/** The number of full-width characters that the screen's header shows before it truncates. */
const useHeaderTitleLength = () => {
  const titleWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  const characterWidth = fontSizes.lg * useTheme().textScales.compact;
  return HEADER_LINE_COUNT * Math.floor(titleWidth / characterWidth);
};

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
  const headerTitleLength = useHeaderTitleLength();
  const cancelledStyles = useCancelledStyles();
  return (
    <Card stripeColor={event.calendarColor}>
      {event.cancelledAt && <CancellationLine event={event} />}
      {event.title.length > headerTitleLength && <AppText variant="strong">{event.title}</AppText>}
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
