import { isAdmin } from '../teams/roles.js';
import { accountErrors } from './errors.js';

/** `otherRoles` lists the roles of the team's other active members who have an account. */
export const isDeletedWithAccount = ({ otherRoles }) => otherRoles.length === 0;

/** Throws `handOverTeams` if any of `teams` would remain without an admin. */
export const assertTeamsHandedOver = (teams) => {
  const blockingTeams = teams
    .filter((team) => !isDeletedWithAccount(team) && !team.otherRoles.some(isAdmin))
    .map(({ id, name }) => ({ id, name }));
  if (blockingTeams.length > 0) {
    throw accountErrors.handOverTeams({ details: { teams: blockingTeams } });
  }
};
