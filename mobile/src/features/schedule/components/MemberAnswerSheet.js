import { ANSWERS } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import RadioRow from '../../../components/RadioRow';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { useSubmitAnswer } from '../answers';
import AnswerIcon from './AnswerIcon';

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
        <Column role="radiogroup" aria-label={title}>
          {ANSWERS.map((option) => (
            <RadioRow
              key={option}
              leading={<AnswerIcon answer={option} />}
              title={t(`schedule.answers.${option}`)}
              selected={option === answer}
              onPress={() => selectAnswer(option)}
            />
          ))}
        </Column>
        {children}
      </ScrollBody>
    </Sheet>
  );
};

export default MemberAnswerSheet;
