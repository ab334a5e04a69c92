import { validateInput } from '@takkyu/core/common/validation.js';
import { eventFormSchema } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { getPaidExpenseText, useConfirmedDeletion } from '../fees/useConfirmedDeletion';
import { pickChangedFields, toEventInput, toFormValues } from './eventForm';
import { useUpdateEvent } from './queries';

// With `timeZone`, later events keep the dates that this phone shows.
const getSeriesOptions = () => ({
  andLater: true,
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
});

/** Returns `saveEvent(input)`, with its confirmations. `event` is the copy that the editor opened. */
export const useSaveEvent = (event, andLater) => {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const confirmAndDelete = useConfirmedDeletion();
  const { mutateAsync } = useUpdateEvent();

  const sendChanges = async (changes) => {
    const sendRequest = (confirmation) => {
      const options = { ...confirmation, ...(andLater && getSeriesOptions()) };
      return mutateAsync({ id: event.id, changes, options });
    };
    try {
      return await sendRequest({ confirm: false });
    } catch (error) {
      if (error.code !== 'confirmationNeeded') throw error;
      // The edit turns off an expense that has paid lines.
      return confirmAndDelete({
        paidLines: error.details,
        getDialogText: (paid) => getPaidExpenseText(t, paid),
        sendRequest,
      });
    }
  };

  const confirmStaleEdit = () =>
    confirmAction({
      title: t('schedule.staleEdit.title'),
      message: t('schedule.staleEdit.message'),
      confirmLabel: t('schedule.staleEdit.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });

  return async (input) => {
    const initialInput = toEventInput(toFormValues(event), Boolean(event.teamId));
    const changes = pickChangedFields(validateInput(eventFormSchema, initialInput), input);
    try {
      return await sendChanges({ ...changes, updatedAt: event.updatedAt });
    } catch (error) {
      if (error.code !== 'staleEdit' || !(await confirmStaleEdit())) throw error;
      return sendChanges(changes);
    }
  };
};
