import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { useOwnPendingAnswer } from '../answers';
import { useCancelledStyles } from '../cancelledStyles';
import { useScheduleLabels } from '../useScheduleLabels';

/** An event on the timeline or in its all-day row. `frame` is its absolute position. */
const EventBlock = ({ event: row, isWide, frame }) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const cancelledStyles = useCancelledStyles();
  const { joinParts } = useFormat();
  const { formatEventTime, formatStatus, formatTitle } = useScheduleLabels();
  const { event } = useOwnPendingAnswer(row);
  const textProps = { color: event.cancelledAt ? 'secondary' : 'onAccent', scaling: 'compact' };
  const status = isWide && formatStatus(event);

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
        isWide && styles.wide,
        frame,
        { backgroundColor: event.calendarColor },
        event.cancelledAt && cancelledStyles.block,
      ]}
    >
      <AppText
        variant={isWide ? 'label' : 'cell'}
        numberOfLines={event.allDay ? 1 : undefined}
        style={[styles.text, event.cancelledAt && cancelledStyles.text]}
        {...textProps}
      >
        {event.title}
      </AppText>
      {isWide && !event.allDay && (
        <AppText variant="detail" style={styles.text} {...textProps}>
          {joinParts(formatEventTime(event), event.place)}
          {status && `\n${status}`}
        </AppText>
      )}
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  block: {
    position: 'absolute',
    minWidth: 0,
    minHeight: 0,
    padding: 2,
    borderRadius: radii.xs,
    borderWidth: 1,
    borderColor: colors.page,
    overflow: 'hidden',
  },
  wide: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  text: { flexShrink: 0 },
}));

export default EventBlock;
