import { eraseQueries } from '../../services/queryCache';
import { combineCleanups } from '../../utils/combineCleanups';
import { getMembersQuery, getTeamsQuery } from './queries';
import { listCachedTeams, subscribeToTeamAccess } from './teamAccess';

export const startTeamsCache = ({ api, prefetcher, queryClient }) =>
  combineCleanups([
    prefetcher.addSources(
      () => [getTeamsQuery(api)],
      () => listCachedTeams(queryClient).map(({ id }) => getMembersQuery(api, id)),
    ),
    subscribeToTeamAccess(queryClient, ({ isFormerTeam }) =>
      eraseQueries(queryClient, 'members', (_members, [, teamId]) => isFormerTeam(teamId)),
    ),
  ]);
