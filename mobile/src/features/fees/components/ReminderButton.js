import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useSendPaymentReminders } from '../balanceQueries';

const ReminderButton = ({ teamId }) => {
  const { t } = useTranslation();
  const { confirmAction, showError, showToast } = useFeedback();
  const { mutate, isPending } = useSendPaymentReminders();

  const showResult = ({ remindedCount }) =>
    showToast(
      remindedCount > 0
        ? t('collection.reminder.sent', { count: remindedCount })
        : t('collection.reminder.noneSent'),
    );

  const sendReminders = async () => {
    const isConfirmed = await confirmAction({
      title: t('collection.reminder.title'),
      message: t('collection.reminder.message'),
      confirmLabel: t('collection.reminder.confirm'),
    });
    if (isConfirmed) mutate(teamId, { onSuccess: showResult, onError: showError });
  };

  return (
    <Button
      small
      variant="secondary"
      icon="bell-ring-outline"
      label={t('collection.reminder.label')}
      busy={isPending}
      onPress={sendReminders}
    />
  );
};

export default ReminderButton;
