import { useNavigation } from '@react-navigation/native';
import { getFeeBadge } from '@takkyu/core/fees/payments.js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import FeeBadge from '../../fees/components/FeeBadge';
import { useOwnPendingAnswer } from '../answers';
import { useCancelledStyles } from '../cancelledStyles';
import { useScheduleLabels } from '../useScheduleLabels';
import AnswerButtons from './AnswerButtons';
import CancellationLine from './CancellationLine';
import DeadlineBadge from './DeadlineBadge';
import PendingMark from './PendingMark';

/** An event in a list. `onNavigate`, optional, runs before its detail opens. */
const EventCard = ({ event: row, onNavigate }) => {
  const navigation = useNavigation();
  const { joinParts } = useFormat();
  const { formatEventTime, formatStatus, getCalendarName } = useScheduleLabels();
  const { event, isPending } = useOwnPendingAnswer(row);
  const cancelledStyles = useCancelledStyles();
  const textStyle = event.cancelledAt && cancelledStyles.text;
  const hasAnswers = event.attendanceEnabled && !event.cancelledAt;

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
        <Row spread>
          <AppText variant="detail" color="secondary" numberOfLines={2} style={textStyle}>
            {joinParts(formatEventTime(event), event.place)}
          </AppText>
          {isPending && <PendingMark />}
        </Row>
        <Row spread>
          <AppText variant="strong" style={textStyle}>
            {event.title}
          </AppText>
          <FeeBadge kind={getFeeBadge(event)} />
        </Row>
        {event.cancelledAt && <CancellationLine event={event} />}
        {hasAnswers && (
          <Row>
            <Icon name="account-group" size={16} color="accentText" />
            <AppText variant="detail" color="secondary">
              {formatStatus(event)}
            </AppText>
          </Row>
        )}
        {hasAnswers && event.responseDeadline && (
          <Row>
            <DeadlineBadge event={event} />
          </Row>
        )}
      </Touchable>
      {hasAnswers && <AnswerButtons event={event} small />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  summary: { gap: 2, justifyContent: 'center' },
});

export default memo(EventCard);
