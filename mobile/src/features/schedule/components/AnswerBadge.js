import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';

export const ANSWER_ICONS = { yes: 'circle-outline', no: 'close', maybe: 'triangle-outline' };
export const ANSWER_COLORS = { yes: 'good', no: 'bad', maybe: 'accentText', noReply: 'secondary' };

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
