import { eraseQueries, eraseRows } from '../../services/queryCache';
import { combineCleanups } from '../../utils/combineCleanups';
import { subscribeToTeamAccess } from '../teams/teamAccess';
import { getUnreadAnnouncementsQuery } from './queries';

export const startAnnouncementsCache = ({ api, prefetcher, queryClient }) =>
  combineCleanups([
    prefetcher.addSources(() => [getUnreadAnnouncementsQuery(api)]),
    subscribeToTeamAccess(queryClient, ({ isFormerTeam }) => {
      eraseRows(queryClient, 'unreadAnnouncements', ({ teamId }) => isFormerTeam(teamId));
      for (const name of ['announcements', 'announcementRecipients']) {
        eraseQueries(queryClient, name, (_data, [, teamId]) => isFormerTeam(teamId));
      }
    }),
  ]);
