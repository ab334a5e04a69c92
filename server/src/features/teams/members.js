import { requireFound } from '@takkyu/core/common/errors.js';
import { teamErrors } from '@takkyu/core/teams/errors.js';
import { assertMembershipLimits } from '@takkyu/core/teams/limits.js';
import { assertAnotherAdmin, isAdmin, isMember } from '@takkyu/core/teams/roles.js';
import { toSinglePage } from '../../platform/pagination.js';
import { lockAccountHolder } from '../profile/access.js';
import { requireRole, runTeamWrite } from './access.js';
import * as queries from './queries.js';

export const listMembers = async ({ db }, userId, teamId) => {
  await requireRole(db, userId, teamId, isMember);
  return toSinglePage(await queries.listMembers(db, teamId));
};

/** The caller holds the team's lock. With the person's too, both counts stay true. */
export const admitMember = async (tx, membership, now) => {
  await lockAccountHolder(tx, membership.userId);
  await queries.activateMembership(tx, membership, now);
  assertMembershipLimits(await queries.countMemberships(tx, membership));
};

export const notifyMemberJoined = ({ live }, userId, teamId) => {
  live.joinTeam(userId, teamId);
  live.notifyTeam(teamId, 'teams', teamId);
};

export const changeRole = async ({ db, live }, userId, teamId, memberId, { role }) => {
  const changed = await runTeamWrite(db, userId, teamId, isAdmin, async (tx) => {
    const members = await queries.listMembers(tx, teamId);
    const member = requireFound(members.find((one) => one.userId === memberId));
    if (!member.hasAccount && role !== 'member') throw teamErrors.memberHasNoAccount();
    if (!isAdmin(role)) assertAnotherAdmin(members, memberId);
    await queries.updateRole(tx, teamId, memberId, role);
    return { ...member, role };
  });
  live.notifyTeam(teamId, 'teams', teamId);
  return changed;
};

/** Removing oneself is leaving, which any member may do. */
export const removeMember = async ({ db, live }, userId, teamId, memberId) => {
  const isLeaving = memberId === userId;
  await runTeamWrite(db, userId, teamId, isLeaving ? isMember : isAdmin, async (tx) => {
    assertAnotherAdmin(await queries.listMembers(tx, teamId), memberId);
    requireFound(await queries.endMembership(tx, teamId, memberId, { barCurrentCode: !isLeaving }));
  });
  live.leaveTeam(memberId, teamId);
  live.notifyUser(memberId, 'teams', teamId);
  live.notifyTeam(teamId, 'teams', teamId);
};
