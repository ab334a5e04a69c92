import { useNavigation } from '@react-navigation/native';
import { getFeeBadge } from '@takkyu/core/fees/payments.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { sizes, spacing } from '../../../theme/tokens';
import FeeBadge from '../../fees/components/FeeBadge';
import { useOwnPendingAnswer } from '../answers';
import { useCancelledStyles } from '../cancelledStyles';
import { useScheduleLabels } from '../useScheduleLabels';
import AnswerButtons from './AnswerButtons';
import CancellationLine from './CancellationLine';
import DeadlineBadge from './DeadlineBadge';
import PendingMark from './PendingMark';

const TallyLine = ({ event: { tally, visitorCount } }) => {
  const { t } = useTranslation();
  const { formatTally } = useScheduleLabels();
  return (
    <Row wrap style={styles.wrappingRow}>
      <Row style={styles.tally}>
        <Icon name="account-group" size={16} color="accentText" />
        <AppText variant="detail" color="secondary">
          {formatTally(tally)}
        </AppText>
      </Row>
      {visitorCount > 0 && (
        <AppText variant="detail" color="info" style={styles.visitors}>
          {t('schedule.visitors.count', { count: visitorCount })}
        </AppText>
      )}
    </Row>
  );
};

/** An event in a list. `onNavigate`, optional, runs before its detail opens. */
const EventCard = ({ event: row, onNavigate }) => {
  const navigation = useNavigation();
  const { joinParts } = useFormat();
  const { formatEventTime, getCalendarName } = useScheduleLabels();
  const { event, isPending } = useOwnPendingAnswer(row);
  const cancelledStyles = useCancelledStyles();
  const textStyle = event.cancelledAt && cancelledStyles.text;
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
          <AppText variant="detail" color="secondary" numberOfLines={2} style={textStyle}>
            {joinParts(formatEventTime(event), event.place)}
          </AppText>
          {isPending ? <PendingMark /> : hasDeadline && <DeadlineBadge event={event} />}
        </Row>
        <Row spread>
          <AppText variant="strong" style={textStyle}>
            {event.title}
          </AppText>
          <FeeBadge kind={getFeeBadge(event)} />
        </Row>
        {event.cancelledAt && <CancellationLine event={event} />}
        {hasAnswers && <TallyLine event={event} />}
      </Touchable>
      {hasAnswers && <AnswerButtons event={event} small />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  wrappingRow: { rowGap: 2 },
  tally: { flexShrink: 1 },
  // Wraps to the next line instead of running under the floating button.
  visitors: { marginRight: sizes.floatingButton - spacing.md },
  summary: { gap: 2, justifyContent: 'center' },
});

export default memo(EventCard);
