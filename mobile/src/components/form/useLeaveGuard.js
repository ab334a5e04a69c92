import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../FeedbackProvider';

/** Asks for confirmation before the screen closes with unsaved changes in `form`. */
export const useLeaveGuard = (form) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();

  const confirmDiscard = () =>
    confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });

  const { isDirty, isSubmitting } = form.formState;
  usePreventRemove(isDirty || isSubmitting, async ({ data }) => {
    const canLeave = form.isFinished() || !isDirty || (await confirmDiscard());
    if (!canLeave) return;
    // A save that is still in flight must not navigate when it ends.
    form.markFinished();
    navigation.dispatch(data.action);
  });
};
