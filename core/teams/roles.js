import { commonErrors, requireFound } from '../common/errors.js';
import { teamErrors } from './errors.js';

export const ROLES = ['admin', 'treasurer', 'member'];

export const isMember = (role) => ROLES.includes(role);

/** Admins edit the team, its events, roles and invites. */
export const isAdmin = (role) => role === 'admin';

export const handlesFees = (role) => isAdmin(role) || role === 'treasurer';

/** An outsider, who has no role, is not told that the thing exists. */
export const assertRole = (role, isAllowed) => {
  if (!isAllowed(requireFound(role))) throw commonErrors.forbidden();
};

/** Refuses to let `userId` step down or go when no other of the `members` is an admin. */
export const assertAnotherAdmin = (members, userId) => {
  if (!members.some((member) => isAdmin(member.role) && member.userId !== userId)) {
    throw teamErrors.lastAdmin();
  }
};
