import { handlesFees, isMember } from '@takkyu/core/teams/roles.js';
import { requireRole } from '../teams/access.js';

/** Resolves to the role of `userId`, who must be `memberId` or handle the team's fees. */
export const requireLineAccess = (db, userId, teamId, memberId) =>
  requireRole(db, userId, teamId, userId === memberId ? isMember : handlesFees);
