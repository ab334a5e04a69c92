import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { useOwnPendingAnswer } from '../answers';
import { useScheduleLabels } from '../useScheduleLabels';

/** An event on the timeline or in its all-day row. `frame` is its absolute position. */
const EventBlock = ({ event: row, isWide, frame }) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const { joinParts } = useFormat();
  const { formatEventTime, formatTally } = useScheduleLabels();
  const { event } = useOwnPendingAnswer(row);
  const textProps = { color: 'onAccent', compact: true, style: styles.text };

  return (
    <Touchable
      aria-label={joinParts(event.title, formatEventTime(event, { withDay: true }), event.place)}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={[styles.block, isWide && styles.wide, frame, { backgroundColor: event.calendarColor }]}
    >
      <AppText
        variant={isWide ? 'label' : 'cell'}
        numberOfLines={event.allDay ? 1 : undefined}
        {...textProps}
      >
        {event.title}
      </AppText>
      {isWide && !event.allDay && (
        <AppText variant="detail" {...textProps}>
          {joinParts(formatEventTime(event), event.place)}
          {event.tally && `\n${formatTally(event.tally)}`}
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
