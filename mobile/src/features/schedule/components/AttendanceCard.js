import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import StatRow from '../../../components/StatRow';
import { ANSWER_COLORS } from '../answerAppearance';
import { usePendingAnswers } from '../answers';
import RequestRepliesButton from './RequestRepliesButton';
import Roster from './Roster';
import Visitors from './Visitors';

const AttendanceCard = ({ event: storedEvent }) => {
  const { t } = useTranslation();
  const { event, pendingUserIds } = usePendingAnswers(storedEvent);
  const stats = Object.entries(ANSWER_COLORS).map(([key, color]) => ({
    label: t(`schedule.answers.${key}`),
    value: event.tally[key],
    color,
  }));

  return (
    <Card>
      <StatRow stats={stats} />
      {event.visitorCount > 0 && (
        <AppText variant="label" color="info" centered>
          {t('schedule.visitors.count', { count: event.visitorCount })}
        </AppText>
      )}
      <RequestRepliesButton event={event} />
      {event.roster && <Roster event={event} pendingUserIds={pendingUserIds} />}
      {event.visitors && <Visitors event={event} />}
    </Card>
  );
};

export default AttendanceCard;
