import { ANSWERS } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { createStylesHook } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { ANSWER_ICONS } from '../answerAppearance';

/** Yes, No and Maybe as a radio group named `label`. */
const AnswerChoices = ({ label, value, onChange, ...buttonProps }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label}>
      {ANSWERS.map((answer) => (
        <Button
          key={answer}
          role="radio"
          aria-checked={answer === value}
          variant={answer === value ? 'primary' : 'secondary'}
          icon={ANSWER_ICONS[answer]}
          label={t(`schedule.answers.${answer}`)}
          onPress={() => onChange(answer)}
          style={styles.button}
          {...buttonProps}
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

export default AnswerChoices;
