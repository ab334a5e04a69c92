import { areAnswersClosed } from '@takkyu/core/schedule/attendance.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import { useFormat } from '../../../i18n/useFormat';
import { useClock } from '../../../utils/useClock';

/** When answers close. It stands out only while the user still has to answer. */
const DeadlineBadge = ({ event }) => {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const isClosed = useClock((now) => areAnswersClosed(event, now));
  if (isClosed) return <Badge icon="lock-outline" label={t('schedule.answersClosed')} />;
  return (
    <Badge
      tone={event.myAnswer ? 'secondary' : 'accentText'}
      label={t('schedule.answerBy', { time: formatInstant(event.answersCloseAt) })}
    />
  );
};

export default DeadlineBadge;
