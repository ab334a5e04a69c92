import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import StatRow from '../../../components/StatRow';
import { useAccount } from '../../../services/context';
import { usePendingAnswers } from '../answers';
import { ANSWER_COLORS } from './AnswerBadge';
import AnswerButtons from './AnswerButtons';
import DeadlineBadge from './DeadlineBadge';
import PendingMark from './PendingMark';
import Roster from './Roster';

const AttendanceSection = ({ event: storedEvent }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { event, pendingUserIds } = usePendingAnswers(storedEvent);
  const stats = Object.entries(ANSWER_COLORS).map(([key, color]) => ({
    label: t(`schedule.answers.${key}`),
    value: event.tally[key],
    color,
  }));

  return (
    <>
      <Row spread wrap>
        <SectionLabel>{t('schedule.yourAnswer')}</SectionLabel>
        <DeadlineBadge event={event} />
      </Row>
      <AnswerButtons event={event} />
      {pendingUserIds.includes(userId) && <PendingMark />}
      <Card>
        <StatRow stats={stats} />
        {event.roster && <Roster event={event} pendingUserIds={pendingUserIds} />}
      </Card>
    </>
  );
};

export default AttendanceSection;
