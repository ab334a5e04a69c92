import { assertRole } from '@takkyu/core/teams/roles.js';
import { createOnce } from '../../platform/createOnce.js';
import * as queries from './queries.js';

/** Resolves to the person's role if `isAllowed` accepts it. Refuses with 404 or 403 otherwise. */
export const requireRole = async (db, userId, teamId, isAllowed) => {
  const role = await queries.findRole(db, userId, teamId);
  assertRole(role, isAllowed);
  return role;
};

/**
 * `requireRole` for a write. The team's writes take turns, so the members and roles that one
 * reads still stand when it commits.
 */
export const lockTeamAs = async (tx, userId, teamId, isAllowed) => {
  await queries.lockTeam(tx, teamId);
  return requireRole(tx, userId, teamId, isAllowed);
};

/** Runs `write(tx)` in a transaction that starts with `lockTeamAs`. */
export const runTeamWrite = (db, userId, teamId, isAllowed, write) =>
  db.runTransaction(async (tx) => {
    await lockTeamAs(tx, userId, teamId, isAllowed);
    return write(tx);
  });

/** `createOnce` under `lockTeamAs`. The role is also checked when a used id skips `create`. */
export const createInTeam = async (db, userId, teamId, isAllowed, givenId, create) => {
  await requireRole(db, userId, teamId, isAllowed);
  return createOnce(db, givenId, async (tx, id) => {
    await lockTeamAs(tx, userId, teamId, isAllowed);
    await create(tx, id);
  });
};
