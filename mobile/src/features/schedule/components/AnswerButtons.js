import { canAnswer } from '@takkyu/core/schedule/attendance.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import { useClock } from '../../../utils/useClock';
import { useSubmitAnswer } from '../answers';
import AnswerBadge from './AnswerBadge';
import AnswerChoices from './AnswerChoices';

/** The user's own Yes, No and Maybe, or their final answer once they can no longer change it. */
const AnswerButtons = ({ event, small }) => {
  const { t } = useTranslation();
  const submitAnswer = useSubmitAnswer(event);
  const isEditable = useClock((now) => canAnswer(event, now));

  if (!isEditable) {
    return (
      <Row spread={!small} wrap={small} accessible>
        <AppText variant="detail" color="secondary">
          {small ? t('schedule.yourAnswer') : t('schedule.finalAnswer')}
        </AppText>
        <AnswerBadge answer={event.myAnswer} />
      </Row>
    );
  }
  return (
    <AnswerChoices
      small={small}
      label={t('schedule.answerFor', { name: event.title })}
      accessibilityHint={event.title}
      value={event.myAnswer}
      onChange={submitAnswer}
    />
  );
};

export default AnswerButtons;
