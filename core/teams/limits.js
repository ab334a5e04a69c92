import { MAX_MEMBERS, MAX_TEAMS, teamErrors } from './errors.js';

/** `memberCount` (of the team) and `teamCount` (of the user) both include the new membership. */
export const assertMembershipLimits = ({ memberCount, teamCount }) => {
  if (memberCount > MAX_MEMBERS) throw teamErrors.teamFull();
  if (teamCount > MAX_TEAMS) throw teamErrors.tooManyTeams();
};
