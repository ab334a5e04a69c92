import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { useSubmitAnswer } from '../answers';
import AnswerChoices from './AnswerChoices';

/** Lets an admin change the `answer` of `member`. `children` go below the choices. */
const MemberAnswerSheet = ({ event, member, answer, subtitle, onClose, children }) => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const submitAnswer = useSubmitAnswer(event);
  const title = t('schedule.roster.answerFor', { name: formatName(member.displayName) });

  const selectAnswer = (newAnswer) => {
    onClose();
    if (newAnswer !== answer) submitAnswer(newAnswer, member);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollBody>
        {subtitle ? <AppText color="secondary">{subtitle}</AppText> : null}
        <AnswerChoices label={title} value={answer} onChange={selectAnswer} />
        {children}
      </ScrollBody>
    </Sheet>
  );
};

export default MemberAnswerSheet;
