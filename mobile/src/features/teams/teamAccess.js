import { subscribeToQueryData } from '../../services/queryCache';
import { TEAMS_QUERY_KEY } from './queries';

export const listCachedTeams = (queryClient) => queryClient.getQueryData(TEAMS_QUERY_KEY) ?? [];

/**
 * Calls `listener({isFormerTeam, hasLostTeam})` with each new team list, which also reveals a
 * removal that happened while the app was closed. Returns an unsubscribe function.
 */
export const subscribeToTeamAccess = (queryClient, listener) => {
  let previousTeams = listCachedTeams(queryClient);
  return subscribeToQueryData(queryClient, TEAMS_QUERY_KEY, (teams) => {
    const isFormerTeam = (teamId) => Boolean(teamId) && !teams.some(({ id }) => id === teamId);
    const hasLostTeam = previousTeams.some(({ id }) => isFormerTeam(id));
    previousTeams = teams;
    listener({ isFormerTeam, hasLostTeam });
  });
};
