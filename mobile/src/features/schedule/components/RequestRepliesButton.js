import { areAnswersClosed } from '@takkyu/core/schedule/attendance.js';
import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useNewId } from '../../../utils/ids';
import { useClock } from '../../../utils/useClock';
import { useRequestReplies } from '../queries';

/** Lets an admin remind the other members who have no answer, while answers are open. */
const RequestRepliesButton = ({ event }) => {
  const { t } = useTranslation();
  const { showError, showToast } = useFeedback();
  const { mutate, isPending, data: result } = useRequestReplies();
  const isSent = result?.notifiedCount > 0;
  const id = useNewId();
  const isClosed = useClock((now) => areAnswersClosed(event, now));
  const recipientCount = event.tally.noReply - (event.myAnswer ? 0 : 1);
  if (!isAdmin(event.role) || isClosed || recipientCount <= 0) return null;

  const showResult = ({ notifiedCount, unreachableCount }) => {
    const sentences = [
      notifiedCount > 0 && t('schedule.replyRequest.notified', { count: notifiedCount }),
      unreachableCount > 0 && t('schedule.replyRequest.unreachable', { count: unreachableCount }),
    ];
    showToast(sentences.filter(Boolean).join('\n'));
  };

  return (
    <Button
      small
      variant="secondary"
      icon={isSent ? 'check' : 'bell-ring-outline'}
      label={isSent ? t('schedule.replyRequest.sent') : t('schedule.replyRequest.action')}
      busy={isPending}
      disabled={isSent}
      onPress={() =>
        mutate({ id, eventId: event.id }, { onSuccess: showResult, onError: showError })
      }
    />
  );
};

export default RequestRepliesButton;
