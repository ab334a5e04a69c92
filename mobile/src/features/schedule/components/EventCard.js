import { useNavigation } from '@react-navigation/native';
import { getFeeBadge } from '@takkyu/core/fees/payments.js';
import { memo } from 'react';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import PendingMark from '../../../components/PendingMark';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import FeeBadge from '../../fees/components/FeeBadge';
import { useOwnPendingAnswer } from '../answers';
import { useCancelledStyles } from '../cancelledStyles';
import { useScheduleLabels } from '../useScheduleLabels';
import AnswerButtons from './AnswerButtons';
import CancellationLine from './CancellationLine';
import DeadlineBadge from './DeadlineBadge';
import EventTimeText from './EventTimeText';
import TallyText from './TallyText';

const TallyLine = ({ event, isNarrow }) => (
  <Row>
    <Icon name="account-group" size={16} color="accentText" />
    <Column fill>
      <TallyText
        event={event}
        isNarrow={isNarrow}
        variant="detail"
        color="secondary"
        visitorColor="info"
      />
    </Column>
  </Row>
);

/** An event in a list. `onNavigate`, optional, runs before its detail opens. */
const EventCard = ({ event: row, onNavigate }) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const { joinParts } = useFormat();
  const { formatEventTime, getCalendarName } = useScheduleLabels();
  const { event, isPending } = useOwnPendingAnswer(row);
  const cancelledStyles = useCancelledStyles();
  const textStyle = event.cancelledAt && cancelledStyles.text;
  const detailProps = { variant: 'detail', color: 'secondary', style: textStyle };
  const hasAnswers = event.attendanceEnabled && !event.cancelledAt;
  const hasDeadline = hasAnswers && Boolean(event.responseDeadline);

  const openDetail = () => {
    onNavigate?.();
    navigation.navigate('EventDetail', { eventId: event.id });
  };

  return (
    <Card stripeColor={event.calendarColor} style={styles.card}>
      <Touchable
        accessibilityHint={getCalendarName({ teamId: event.teamId, name: event.calendarName })}
        onPress={openDetail}
        style={styles.summary}
      >
        <Row spread wrap style={styles.wrappingRow}>
          {hasLargeText ? (
            <EventTimeText event={event} {...detailProps} />
          ) : (
            <AppText {...detailProps} numberOfLines={2}>
              {joinParts(formatEventTime(event), event.place)}
            </AppText>
          )}
          {hasDeadline && <DeadlineBadge event={event} />}
        </Row>
        <Row spread wrap={hasLargeText} style={styles.wrappingRow}>
          <AppText numberOfLines={3} variant="strong" style={textStyle}>
            {event.title}
          </AppText>
          <FeeBadge kind={getFeeBadge(event)} />
        </Row>
        {hasLargeText && event.place ? (
          <AppText {...detailProps} numberOfLines={2}>
            {event.place}
          </AppText>
        ) : null}
        {event.cancelledAt && <CancellationLine event={event} />}
        {hasAnswers && <TallyLine event={event} isNarrow={hasLargeText} />}
      </Touchable>
      {hasAnswers && <AnswerButtons event={event} small />}
      {isPending && <PendingMark style={styles.pendingMark} />}
    </Card>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingHorizontal: spacing.md },
  wrappingRow: { gap: 2, columnGap: spacing.sm },
  summary: { gap: 2, justifyContent: 'center' },
  // On the card's border, so that no button moves when the mark appears.
  pendingMark: {
    position: 'absolute',
    left: spacing.md,
    top: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));

export default memo(EventCard);
