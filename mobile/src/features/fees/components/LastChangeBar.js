import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import { useFeedback } from '../../../components/FeedbackProvider';
import Row from '../../../components/Row';
import { createStylesHook } from '../../../theme/theme';
import { radii, sizes, spacing } from '../../../theme/tokens';

/**
 * Names `lastChange`, from `useLastChange`, below the lines. A toast would cover their switches.
 * Undo is on the left, where a tap aimed at a switch cannot hit it.
 */
const LastChangeBar = ({ lastChange: { change, isSaving } }) => {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const styles = useStyles();
  const undoMutation = useMutation({ mutationFn: ({ undo }) => undo(), onError: showError });
  if (!change && !isSaving) return null;
  const isUndone = undoMutation.isSuccess && undoMutation.variables === change;

  const getMessage = () => {
    if (isSaving) return t('fees.payment.saving');
    return isUndone ? t('collection.undone') : change.message;
  };

  return (
    <Row style={styles.bar}>
      {change?.undo && !isUndone && (
        <Button
          small
          variant="text"
          label={t('collection.undo')}
          busy={undoMutation.isPending}
          onPress={() => undoMutation.mutate(change)}
        />
      )}
      <Column fill>
        <AppText variant="label" scaling="compact">
          {getMessage()}
        </AppText>
      </Column>
    </Row>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));

export default LastChangeBar;
