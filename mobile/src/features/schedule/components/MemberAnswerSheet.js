import { ANSWERS } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import RadioGroup from '../../../components/RadioGroup';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { useSubmitAnswer } from '../answers';
import AnswerNoteButton from './AnswerNoteButton';

/** Lets an admin set the answer or the note of `member`, a roster entry. */
const MemberAnswerSheet = ({ event, member, onClose }) => {
  const { t } = useTranslation();
  const submitAnswer = useSubmitAnswer(event);
  const title = t('schedule.answerFor', { name: useFormat().formatName(member.displayName) });

  const selectAnswer = (answer) => {
    onClose();
    submitAnswer(answer, member);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollBody>
        <RadioGroup
          label={title}
          options={ANSWERS.map((value) => ({ value, label: t(`schedule.answers.${value}`) }))}
          value={member.answer}
          onChange={selectAnswer}
        />
        {member.answer && <AnswerNoteButton event={event} member={member} />}
      </ScrollBody>
    </Sheet>
  );
};

export default MemberAnswerSheet;
