import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../services/context';
import { useConfirmedDeletion } from '../fees/useConfirmedDeletion';
import { loadPaidLines } from './paidLines';
import { useDeleteEvent } from './queries';

/** Returns `deleteEvent()`, which asks first and resolves to `SUBMIT_CANCELLED` if declined. */
export const useEventDeletion = (event, andLater) => {
  const { t } = useTranslation();
  const confirmAndDelete = useConfirmedDeletion();
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutateAsync } = useDeleteEvent();

  const getTitle = () => {
    const { title, laterCount, seriesId } = event;
    if (andLater) return t('schedule.delete.andLaterTitle', { title, count: laterCount });
    return seriesId
      ? t('schedule.delete.thisOneTitle', { title })
      : t('schedule.delete.title', { title });
  };

  const getMessage = ({ count, amount }) => {
    if (count > 0) return t('schedule.delete.paidMessage', { count, amount });
    return event.teamId ? t('schedule.delete.teamMessage') : t('schedule.delete.message');
  };

  return async () =>
    confirmAndDelete({
      paidLines: await loadPaidLines({ api, queryClient }, event, andLater),
      getDialogText: (paid) => ({ title: getTitle(), message: getMessage(paid) }),
      sendRequest: (confirmation) =>
        mutateAsync({ id: event.id, options: { ...confirmation, andLater } }),
    });
};
