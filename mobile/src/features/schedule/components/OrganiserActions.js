import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../components/FeedbackProvider';
import SettingsRow from '../../../components/SettingsRow';
import { useRestoreEvent } from '../queries';
import CancelSheet from './CancelSheet';

/** Duplicates, cancels or restores `event`, which is a detail that the user may edit. */
const OrganiserActions = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showError } = useFeedback();
  const restoreMutation = useRestoreEvent();
  const [isCancelling, setIsCancelling] = useState(false);

  const restoreEvent = async () => {
    const isConfirmed = await confirmAction({
      title: t('schedule.restore.title', { title: event.title }),
      message: event.expenseId ? t('schedule.restore.feeMessage') : t('schedule.restore.message'),
      confirmLabel: t('schedule.restore.confirm'),
      cancelLabel: t('common.back'),
    });
    if (isConfirmed) restoreMutation.mutate({ id: event.id }, { onError: showError });
  };

  return (
    <>
      <SettingsRow
        icon="content-copy"
        title={t('schedule.duplicate')}
        onPress={() => navigation.navigate('EventEditor', { sourceEventId: event.id })}
      />
      {event.cancelledAt && (
        <SettingsRow
          icon="restore"
          title={t('schedule.restore.action')}
          disabled={restoreMutation.isPending}
          onPress={restoreEvent}
        />
      )}
      {event.teamId && !event.cancelledAt && (
        <SettingsRow
          destructive
          icon="cancel"
          title={t('schedule.cancellation.action')}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && <CancelSheet event={event} onClose={() => setIsCancelling(false)} />}
    </>
  );
};

export default OrganiserActions;
