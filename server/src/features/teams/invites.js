import { randomInt } from 'node:crypto';
import { newInvite } from '@takkyu/core/teams/invites.js';
import { teamErrors } from '@takkyu/core/teams/errors.js';
import { isAdmin } from '@takkyu/core/teams/roles.js';
import { runTeamWrite } from './access.js';
import { admitMember, notifyMemberJoined } from './members.js';
import { addNameMatchNotices } from './membersWithoutAccounts.js';
import * as queries from './queries.js';
import { getTeam } from './service.js';

const WRONG_CODES = {
  name: 'invites',
  times: 10,
  minutes: 15,
  createError: teamErrors.tooManyInviteTries,
};

const replaceInvite = async ({ db, live }, userId, teamId, invite) => {
  await runTeamWrite(db, userId, teamId, isAdmin, (tx) => queries.updateInvite(tx, teamId, invite));
  live.notifyTeam(teamId, 'teams', teamId);
  return invite;
};

export const createInvite = (context, userId, teamId) =>
  replaceInvite(context, userId, teamId, newInvite(randomInt, context.clock.now()));

export const revokeInvite = (context, userId, teamId) =>
  replaceInvite(context, userId, teamId, { inviteCode: null, inviteExpiresAt: null });

/** Resolves to the joined team, or to null if `code` is not valid for `userId`. */
const redeemInvite = async (tx, userId, code, now) => {
  const team = await queries.lockTeamByInviteCode(tx, code, now);
  // A separate statement sees a removal that committed while the first one waited for the lock.
  if (!team || (await queries.findBarredInviteCode(tx, userId, team.id)) === code) return null;
  await admitMember(tx, { teamId: team.id, userId, role: 'member' }, now);
  await addNameMatchNotices(tx, team.id, { userId, now });
  return team;
};

export const joinTeam = async (context, userId, { code }) => {
  const { db, clock, limits } = context;
  const team = await limits.countIfWrong(WRONG_CODES, userId, () =>
    db.runTransaction((tx) => redeemInvite(tx, userId, code, clock.now())),
  );
  if (!team) throw teamErrors.inviteInvalid();
  notifyMemberJoined(context, userId, team.id);
  return getTeam(context, userId, team.id);
};
