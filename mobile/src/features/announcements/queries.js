import { useQuery } from '@tanstack/react-query';
import * as announcementsApi from '../../api/announcements';
import { useApi } from '../../services/context';
import { matchAreas } from '../../services/invalidation';
import { useApiMutation } from '../../services/useApiMutation';

export const UNREAD_QUERY_KEY = ['unreadAnnouncements'];

export const getTeamAnnouncementsKey = (teamId) => ['announcements', teamId];

const affectsReadCounts = matchAreas('announcements', 'announcementReads', 'teams', 'profile');

export const getUnreadAnnouncementsQuery = (api) => ({
  queryKey: UNREAD_QUERY_KEY,
  queryFn: () => announcementsApi.listUnreadAnnouncements(api),
  meta: { isAffectedBy: matchAreas('announcements', 'teams', 'profile') },
});

export const useUnreadAnnouncements = () => useQuery(getUnreadAnnouncementsQuery(useApi()));

export const useTeamAnnouncements = (teamId) => {
  const api = useApi();
  return useQuery({
    queryKey: getTeamAnnouncementsKey(teamId),
    queryFn: () => announcementsApi.listTeamAnnouncements(api, teamId),
    meta: { isAffectedBy: affectsReadCounts },
  });
};

export const useRecipients = ({ id, teamId }) => {
  const api = useApi();
  return useQuery({
    queryKey: ['announcementRecipients', teamId, id],
    queryFn: () => announcementsApi.listRecipients(api, id),
    meta: { isAffectedBy: affectsReadCounts },
  });
};

/** `updateList(announcements, result, input)` returns the team's cached list after the mutation. */
const useAnnouncementMutation = (teamId, request, updateList) =>
  useApiMutation(request, {
    updateCache: (queryClient, result, input) =>
      queryClient.setQueryData(
        getTeamAnnouncementsKey(teamId),
        (announcements) => announcements && updateList(announcements, result, input),
      ),
    getChange: () => ({ area: 'announcements', id: teamId }),
  });

const omitAnnouncement = (announcements, id) => announcements.filter((row) => row.id !== id);

export const useCreateAnnouncement = (teamId) =>
  useAnnouncementMutation(teamId, announcementsApi.createAnnouncement, (announcements, created) => [
    created,
    ...omitAnnouncement(announcements, created.id),
  ]);

export const useDeleteAnnouncement = (teamId) =>
  useAnnouncementMutation(
    teamId,
    announcementsApi.deleteAnnouncement,
    (announcements, _result, id) => omitAnnouncement(announcements, id),
  );
