import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import { ANSWER_COLORS, ANSWER_ICONS } from '../answerAppearance';

/** `answer` is null for no reply. */
const AnswerBadge = ({ answer }) => {
  const { t } = useTranslation();
  const key = answer ?? 'noReply';
  return (
    <Badge
      label={t(`schedule.answers.${key}`)}
      icon={ANSWER_ICONS[key]}
      tone={ANSWER_COLORS[key]}
    />
  );
};

export default AnswerBadge;
