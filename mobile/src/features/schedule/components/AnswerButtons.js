import { canAnswer } from '@takkyu/core/schedule/attendance.js';
import { ANSWERS } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { createStylesHook } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useClock } from '../../../utils/useClock';
import { ANSWER_ICONS } from '../answerAppearance';
import { useSubmitAnswer } from '../answers';
import AnswerBadge from './AnswerBadge';

/** The user's own Yes, No and Maybe, or their final answer once they can no longer change it. */
const AnswerButtons = ({ event, small }) => {
  const { t } = useTranslation();
  const styles = useStyles();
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
    <Row role="radiogroup" aria-label={t('schedule.answerFor', { name: event.title })}>
      {ANSWERS.map((answer) => (
        <Button
          key={answer}
          role="radio"
          aria-checked={answer === event.myAnswer}
          accessibilityHint={event.title}
          variant={answer === event.myAnswer ? 'primary' : 'secondary'}
          small={small}
          icon={ANSWER_ICONS[answer]}
          label={t(`schedule.answers.${answer}`)}
          onPress={() => submitAnswer(answer)}
          style={styles.button}
        />
      ))}
    </Row>
  );
};

const useStyles = createStylesHook(({ hasLargeText }) => ({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: hasLargeText ? 'column' : 'row',
    gap: hasLargeText ? 0 : spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));

export default AnswerButtons;
