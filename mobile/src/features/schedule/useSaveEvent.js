import { validateInput } from '@takkyu/core/common/validation.js';
import { eventFormSchema } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import { useConfirmedOverwrite } from '../../components/form/useConfirmedOverwrite';
import { getPaidExpenseText, useConfirmedDeletion } from '../fees/useConfirmedDeletion';
import { pickChangedFieldGroups, toEventInput, toFormValues } from './eventForm';
import { useUpdateEvent } from './queries';

// With `timeZone`, later events keep the dates that this phone shows.
const getSeriesOptions = () => ({
  andLater: true,
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
});

/** Returns `saveEvent(input)`, with its confirmations. `event` is the copy that the editor opened. */
export const useSaveEvent = (event, andLater) => {
  const { t } = useTranslation();
  const saveOrOverwrite = useConfirmedOverwrite();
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

  const loadConflict = () => ({
    title: t('schedule.staleEdit.title'),
    message: t('schedule.staleEdit.message'),
    confirmLabel: t('schedule.staleEdit.confirm'),
  });

  return async (input) => {
    const initialInput = toEventInput(toFormValues(event), Boolean(event.teamId));
    const changes = pickChangedFieldGroups(input, validateInput(eventFormSchema, initialInput));
    return saveOrOverwrite({
      updatedAt: event.updatedAt,
      sendRequest: (updatedAt) => sendChanges({ ...changes, updatedAt }),
      loadConflict,
    });
  };
};
