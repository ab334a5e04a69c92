import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useFeedback } from '../../components/FeedbackProvider';
import { SUBMIT_CANCELLED } from '../../components/form/useAppForm';
import { useFormat } from '../../i18n/useFormat';
import { useApi } from '../../services/context';
import { listRefundActions } from '../fees/usePaidLinesConfirmation';
import { loadPaidLines } from './paidLines';
import { useDeleteEvent } from './queries';

/** Returns `deleteEvent()`, which asks first and resolves to `SUBMIT_CANCELLED` if declined. */
export const useEventDeletion = (event, andLater) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const { chooseAction } = useFeedback();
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

  const getQuestion = ({ paidCount, paidAmount }) => {
    if (paidCount === 0) {
      return {
        message: event.teamId ? t('schedule.delete.teamMessage') : t('schedule.delete.message'),
        actions: [{ value: 'delete', label: t('common.delete'), destructive: true }],
      };
    }
    const amount = formatYen(paidAmount);
    return {
      message: t('schedule.delete.paidMessage', { count: paidCount, amount }),
      actions: listRefundActions(t),
    };
  };

  const sendDeletion = (confirmation) =>
    mutateAsync({ id: event.id, options: { ...confirmation, andLater } });

  const confirmAndDelete = async (paidLines) => {
    const choice = await chooseAction({ title: getTitle(), ...getQuestion(paidLines) });
    if (choice === null) return SUBMIT_CANCELLED;
    try {
      return await sendDeletion({ confirm: false });
    } catch (error) {
      if (error.code !== 'confirmationNeeded') throw error;
      // The choice holds only for the count and sum that the dialog showed.
      if (!shallowEqual(error.details, paidLines)) return confirmAndDelete(error.details);
      return sendDeletion({ confirm: true, refunded: choice === 'refunded' });
    }
  };

  return async () => confirmAndDelete(await loadPaidLines({ api, queryClient }, event, andLater));
};
