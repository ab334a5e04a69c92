import { validateInput } from '@takkyu/core/common/validation.js';
import { eventFormSchema } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { SUBMIT_CANCELLED } from '../../components/form/useAppForm';
import { usePaidLinesConfirmation } from '../fees/usePaidLinesConfirmation';
import { pickChangedFields, toEventInput, toFormValues } from './eventForm';
import { useDeleteEvent, useUpdateEvent } from './queries';

// With `timeZone`, later events keep the dates that this phone shows.
const getSeriesOptions = () => ({
  andLater: true,
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
});

/** Saving and deleting, with their confirmations. `event` is the copy that the editor opened. */
export const useEventActions = (event, andLater) => {
  const { t } = useTranslation();
  const { confirmAction, showError } = useFeedback();
  const runWithConfirmation = usePaidLinesConfirmation();
  const updateMutation = useUpdateEvent();
  const deleteMutation = useDeleteEvent();

  const runMutation = (mutation, changes) =>
    runWithConfirmation((confirmation) => {
      const options = { ...confirmation, ...(andLater && getSeriesOptions()) };
      return mutation.mutateAsync({ id: event.id, changes, options });
    });

  const confirmStaleEdit = () =>
    confirmAction({
      title: t('schedule.staleEdit.title'),
      message: t('schedule.staleEdit.message'),
      confirmLabel: t('schedule.staleEdit.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });

  const saveEvent = async (input) => {
    const initialInput = toEventInput(toFormValues(event), Boolean(event.teamId));
    const changes = pickChangedFields(validateInput(eventFormSchema, initialInput), input);
    try {
      return await runMutation(updateMutation, { ...changes, updatedAt: event.updatedAt });
    } catch (error) {
      if (error.code !== 'staleEdit' || !(await confirmStaleEdit())) throw error;
      return runMutation(updateMutation, changes);
    }
  };

  const getDeletionTitle = () => {
    const { title, laterCount, seriesId } = event;
    if (andLater) return t('schedule.delete.andLaterTitle', { title, count: laterCount });
    return seriesId
      ? t('schedule.delete.thisOneTitle', { title })
      : t('schedule.delete.title', { title });
  };

  /** Resolves to true if the event was deleted. */
  const deleteEvent = async () => {
    const isConfirmed = await confirmAction({
      title: getDeletionTitle(),
      message: event.teamId ? t('schedule.delete.teamMessage') : t('schedule.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    try {
      return isConfirmed && (await runMutation(deleteMutation)) !== SUBMIT_CANCELLED;
    } catch (error) {
      showError(error);
      return false;
    }
  };

  return { saveEvent, deleteEvent };
};
