import { eraseQueries } from '../../services/queryCache';
import { combineCleanups } from '../../utils/combineCleanups';
import { listCachedTeams, subscribeToTeamAccess } from '../teams/teamAccess';
import { getLeaguesQuery } from './queries';

export const startLeaguesCache = ({ api, prefetcher, queryClient }) => {
  const listLeaguesQueries = () =>
    listCachedTeams(queryClient).map(({ id }) => getLeaguesQuery(api, id));

  const eraseFormerTeams = ({ isFormerTeam }) => {
    eraseQueries(queryClient, 'leagues', (_list, [, teamId]) => isFormerTeam(teamId));
    eraseQueries(queryClient, 'league', ({ teamId }) => isFormerTeam(teamId));
  };

  return combineCleanups([
    prefetcher.addSources(listLeaguesQueries),
    subscribeToTeamAccess(queryClient, eraseFormerTeams),
  ]);
};
