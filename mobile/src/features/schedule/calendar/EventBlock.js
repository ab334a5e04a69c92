import { useNavigation } from '@react-navigation/native';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { radii } from '../../../theme/tokens';
import { useCancelledStyles } from '../cancelledStyles';
import { useScheduleLabels } from '../useScheduleLabels';
import BlockDetails from './BlockDetails';
import CellLabel, { getLineHeight } from './CellLabel';

const BORDER_WIDTH = 1;
const VERTICAL_PADDING = 3;

/** An event on the timeline or in its all-day row. `frame` is its absolute position and size. */
const EventBlock = ({ event, isWide, frame }) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const cancelledStyles = useCancelledStyles();
  const { textScales } = useTheme();
  const { joinParts } = useFormat();
  const { formatEventTime, formatTitle } = useScheduleLabels();
  const color = event.cancelledAt ? 'secondary' : 'onAccent';
  const titleStyle = event.cancelledAt && cancelledStyles.text;
  const textHeight = frame.height - 2 * (BORDER_WIDTH + VERTICAL_PADDING);

  return (
    <Touchable
      aria-label={joinParts(
        formatTitle(event),
        formatEventTime(event, { withDay: true }),
        event.place,
      )}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={[
        styles.block,
        frame,
        { backgroundColor: event.calendarColor },
        event.cancelledAt && cancelledStyles.block,
      ]}
    >
      {isWide ? (
        <BlockDetails event={event} height={textHeight} color={color} titleStyle={titleStyle} />
      ) : (
        <CellLabel
          text={event.title}
          color={color}
          maxLineCount={Math.floor(textHeight / getLineHeight(textScales))}
          textStyle={titleStyle}
        />
      )}
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  block: {
    position: 'absolute',
    minWidth: 0,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radii.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.page,
    overflow: 'hidden',
  },
}));

export default EventBlock;
