import { handlesFees } from '@takkyu/core/teams/roles.js';
import { listCachedTeams, subscribeToTeamAccess } from '../teams/teamAccess';

const listManagedTeamIds = (queryClient) =>
  listCachedTeams(queryClient)
    .filter(({ role }) => handlesFees(role))
    .map(({ id }) => id);

/**
 * Calls `listener({hasLostAccess, hasLostAnyAccess})` with each new team list.
 * `hasLostAccess(teamId)` is true if the user left the team or stopped handling its fees.
 * Returns an unsubscribe function.
 */
export const subscribeToFeeAccess = (queryClient, listener) => {
  let previousTeamIds = listManagedTeamIds(queryClient);
  return subscribeToTeamAccess(queryClient, ({ isFormerTeam, hasLostTeam }) => {
    const managedTeamIds = listManagedTeamIds(queryClient);
    const lostTeamIds = previousTeamIds.filter((teamId) => !managedTeamIds.includes(teamId));
    previousTeamIds = managedTeamIds;
    listener({
      hasLostAccess: (teamId) => isFormerTeam(teamId) || lostTeamIds.includes(teamId),
      hasLostAnyAccess: hasLostTeam || lostTeamIds.length > 0,
    });
  });
};
