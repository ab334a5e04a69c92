import { assertRole } from '@takkyu/core/teams/roles.js';
import { listRows, sortRows } from './store.js';

/** Returns undefined unless `userId` is an active member of `teamId`. */
export const findRole = (store, userId, teamId) => {
  const membership = store.teams.get(teamId)?.memberships.get(userId);
  return membership?.isActive ? membership.role : undefined;
};

/** Returns the stored team if `isAllowed` accepts the user's role. Throws 404 or 403 otherwise. */
export const requireTeam = (store, userId, teamId, isAllowed) => {
  assertRole(findRole(store, userId, teamId), isAllowed);
  return store.teams.get(teamId);
};

export const listTeams = (store, userId) => {
  const teams = listRows(store.teams)
    .filter((team) => findRole(store, userId, team.id))
    .map((team) => ({ ...team, joinedAt: team.memberships.get(userId).joinedAt }));
  return sortRows(teams, 'joinedAt', 'name', 'id');
};

export const listMembers = (store, teamId) => {
  const members = listRows(store.teams.get(teamId).memberships)
    .filter(({ isActive }) => isActive)
    .map(({ userId, role, joinedAt }) => {
      const { displayName, photoUrl, playStyle } = store.users.get(userId);
      return { userId, displayName, photoUrl, playStyle, role, joinedAt, hasAccount: true };
    });
  return sortRows(members, 'joinedAt', 'displayName', 'userId');
};

/** Returns null once the user has left `teamId`. Personal records have no `teamId`. */
export const getMemberPhotoUrl = (store, userId, teamId) =>
  !teamId || findRole(store, userId, teamId) ? store.users.get(userId).photoUrl : null;
