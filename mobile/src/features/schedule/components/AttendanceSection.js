import { canAnswer } from '@takkyu/core/schedule/attendance.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import StatRow from '../../../components/StatRow';
import { useAccount } from '../../../services/context';
import { useClock } from '../../../utils/useClock';
import { usePendingAnswers } from '../answers';
import { ANSWER_COLORS } from './AnswerBadge';
import AnswerButtons from './AnswerButtons';
import AnswerNoteButton from './AnswerNoteButton';
import DeadlineBadge from './DeadlineBadge';
import PendingMark from './PendingMark';
import RequestRepliesButton from './RequestRepliesButton';
import Roster from './Roster';
import Visitors from './Visitors';

const OwnAnswer = ({ event, pendingUserIds }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isEditable = useClock((now) => canAnswer(event, now));
  const ownEntry = event.roster?.find((member) => member.userId === userId);
  return (
    <>
      <Row spread wrap>
        <SectionLabel>{t('schedule.yourAnswer')}</SectionLabel>
        <DeadlineBadge event={event} />
      </Row>
      <AnswerButtons event={event} />
      {isEditable && ownEntry?.answer && <AnswerNoteButton event={event} member={ownEntry} />}
      {pendingUserIds.includes(userId) && <PendingMark />}
    </>
  );
};

const AttendanceSection = ({ event: storedEvent }) => {
  const { t } = useTranslation();
  const { event, pendingUserIds } = usePendingAnswers(storedEvent);
  const stats = Object.entries(ANSWER_COLORS).map(([key, color]) => ({
    label: t(`schedule.answers.${key}`),
    value: event.tally[key],
    color,
  }));

  return (
    <>
      {!event.cancelledAt && <OwnAnswer event={event} pendingUserIds={pendingUserIds} />}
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
    </>
  );
};

export default AttendanceSection;
