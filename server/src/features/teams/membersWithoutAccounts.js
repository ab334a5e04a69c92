import { requireFound } from '@takkyu/core/common/errors.js';
import { foldName } from '@takkyu/core/common/text.js';
import { teamErrors } from '@takkyu/core/teams/errors.js';
import { assertMembershipLimits } from '@takkyu/core/teams/limits.js';
import { listNameMatches, listNewNames } from '@takkyu/core/teams/names.js';
import { isAdmin } from '@takkyu/core/teams/roles.js';
import { toSinglePage } from '../../platform/pagination.js';
import { addNotices } from '../notifications/queries.js';
import { createInTeam, runTeamWrite } from './access.js';
import * as queries from './queries.js';

export const requireMemberWithoutAccount = (members, memberId) => {
  const member = requireFound(members.find(({ userId }) => userId === memberId));
  if (member.hasAccount) throw teamErrors.memberHasAccount();
  return member;
};

/** Resolves to the members without accounts who have one of `names`, as a repeat does too. */
export const addMembers = async ({ db, clock, live }, userId, teamId, { id, names }) => {
  await createInTeam(db, userId, teamId, isAdmin, id, async (tx) => {
    const members = await queries.listMembers(tx, teamId);
    const newNames = listNewNames(names, members);
    assertMembershipLimits({ memberCount: members.length + newNames.length, teamCount: 1 });
    await queries.insertMembersWithoutAccounts(tx, teamId, newNames, clock.now());
  });
  live.notifyTeam(teamId, 'teams', teamId);

  const nameKeys = new Set(names.map(foldName));
  const members = await queries.listMembers(db, teamId);
  return toSinglePage(
    members.filter((member) => !member.hasAccount && nameKeys.has(foldName(member.displayName))),
  );
};

export const renameMember = async ({ db, live }, userId, teamId, memberId, { displayName }) => {
  const renamed = await runTeamWrite(db, userId, teamId, isAdmin, async (tx) => {
    const members = await queries.listMembers(tx, teamId);
    const member = requireMemberWithoutAccount(members, memberId);
    const otherMembers = members.filter((other) => other !== member);
    if (listNewNames([displayName], otherMembers).length === 0) throw teamErrors.memberNameTaken();
    await queries.updateDisplayName(tx, memberId, displayName);
    return { ...member, displayName };
  });
  live.notifyTeam(teamId, 'teams', teamId);
  return renamed;
};

/** Notifies the admins if `actor`, who has joined, is named like a member without an account. */
export const addNameMatchNotices = async (tx, teamId, actor) => {
  const members = await queries.listMembers(tx, teamId);
  const match = listNameMatches(members).find(({ account }) => account.userId === actor.userId);
  if (!match) return;
  const { userId: memberId, displayName } = match.member;
  const notice = {
    teamId,
    key: `memberNameMatched/${memberId}/${actor.userId}`,
    kind: 'memberNameMatched',
    data: { teamId, memberId, displayName, accountUserId: actor.userId },
    userIds: members.filter(({ role }) => isAdmin(role)).map(({ userId }) => userId),
  };
  await addNotices(tx, notice, actor);
};
