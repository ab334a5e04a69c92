import { canAnswer } from '@takkyu/core/schedule/attendance.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PendingMark from '../../../components/PendingMark';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { useAccount } from '../../../services/context';
import { useClock } from '../../../utils/useClock';
import { usePendingAnswers } from '../answers';
import AnswerButtons from './AnswerButtons';
import AnswerNoteButton from './AnswerNoteButton';
import DeadlineBadge from './DeadlineBadge';

const OwnAnswer = ({ event: storedEvent }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { event, pendingUserIds } = usePendingAnswers(storedEvent);
  const isEditable = useClock((now) => canAnswer(event, now));
  const ownEntry = event.roster?.find((member) => member.userId === userId);
  const canAddNote = isEditable && Boolean(ownEntry?.answer);
  const isPending = pendingUserIds.includes(userId);
  return (
    <>
      <Row spread wrap>
        <SectionLabel>{t('schedule.yourAnswer')}</SectionLabel>
        <DeadlineBadge event={event} />
      </Row>
      <AnswerButtons event={event} />
      {(canAddNote || isPending) && (
        <Row spread>
          {canAddNote && <AnswerNoteButton event={event} member={ownEntry} style={styles.note} />}
          {isPending && <PendingMark />}
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: { flexShrink: 1, paddingHorizontal: 0 },
});

export default OwnAnswer;
