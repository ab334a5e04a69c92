import { markAnnouncementRead } from '../../api/announcements';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount, useOutboxItems } from '../../services/context';
import { invalidateAffectedQueries } from '../../services/invalidation';
import { getTeamAnnouncementsKey, UNREAD_QUERY_KEY } from './queries';

/** The outbox sender of `{id, teamId}`. */
export const createReadSender = ({ api, queryClient }) => {
  const send = async ({ id, teamId }) => {
    await markAnnouncementRead(api, id).catch((error) => {
      // A deleted announcement needs no read receipt.
      if (error.code !== 'notFound') throw error;
    });
    for (const queryKey of [UNREAD_QUERY_KEY, getTeamAnnouncementsKey(teamId)]) {
      queryClient.setQueryData(queryKey, (announcements) =>
        announcements?.map((row) => (row.id === id ? { ...row, isRead: true } : row)),
      );
    }
    invalidateAffectedQueries(queryClient, [{ area: 'announcements', id: teamId }]);
  };

  return { getKey: ({ id }) => id, getGroupKey: ({ teamId }) => teamId, send, isAutomatic: true };
};

/** `isUnread(announcement)` takes the reads in the outbox into account. */
export const useReads = () => {
  const { outbox } = useAccount();
  const { showError } = useFeedback();
  const queuedReads = useOutboxItems('announcementRead');
  return {
    isUnread: ({ id, isRead }) => !isRead && !queuedReads.some(({ key }) => key === id),
    markRead: ({ id, teamId }) =>
      outbox.enqueueItem('announcementRead', { id, teamId }).catch(showError),
  };
};
