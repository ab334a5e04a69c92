import Icon from '../../../components/Icon';
import { ANSWER_COLORS, ANSWER_ICONS } from '../answerAppearance';

const ICONS = { ...ANSWER_ICONS, noReply: 'minus' };

const AnswerIcon = ({ answer, size }) => (
  <Icon name={ICONS[answer]} color={ANSWER_COLORS[answer]} size={size} />
);

export default AnswerIcon;
