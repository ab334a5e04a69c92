import { handlesFees, isMember } from '@takkyu/core/teams/roles.js';
import { lockTeamAs, requireRole } from '../teams/access.js';

/** Resolves to the role of `userId`, who must be `memberId` or handle the team's fees. */
export const requireLineAccess = (db, userId, teamId, memberId) =>
  requireRole(db, userId, teamId, userId === memberId ? isMember : handlesFees);

/** Runs `write(tx)` under the team's lock, if `userId` handles the team's fees. */
export const runAsFeeHandler = (db, userId, teamId, write) =>
  db.runTransaction(async (tx) => {
    await lockTeamAs(tx, userId, teamId, handlesFees);
    return write(tx);
  });
