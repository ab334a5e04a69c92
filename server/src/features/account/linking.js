import { accountErrors } from '@takkyu/core/account/errors.js';
import { mergeLinkedPayments } from '@takkyu/core/account/linking.js';
import { requireFound } from '@takkyu/core/common/errors.js';
import { teamErrors } from '@takkyu/core/teams/errors.js';
import { isAdmin } from '@takkyu/core/teams/roles.js';
import { savePayments } from '../fees/paymentQueries.js';
import { runTeamWrite } from '../teams/access.js';
import { requireMemberWithoutAccount } from '../teams/membersWithoutAccounts.js';
import { listMembers, updateDisplayName } from '../teams/queries.js';
import * as queries from './linkingQueries.js';

const assertCanLink = async (tx, link) => {
  const members = await listMembers(tx, link.teamId);
  requireMemberWithoutAccount(members, link.memberId);
  const target = requireFound(members.find(({ userId }) => userId === link.accountUserId));
  if (!target.hasAccount) throw teamErrors.memberHasNoAccount();

  const sharedLeague = await queries.findSharedLeague(tx, link);
  if (sharedLeague) throw accountErrors.sharedLeague({ details: sharedLeague });
  const sharedMatch = await queries.findSharedMatch(tx, link);
  if (sharedMatch) throw accountErrors.sharedMatch({ details: sharedMatch });
};

const movePayments = async (tx, link, actor) => {
  const accountPayments = await queries.lockPayments(tx, link.teamId, link.accountUserId);
  const memberPayments = await queries.lockPayments(tx, link.teamId, link.memberId);
  const paymentsByExpenseId = new Map(accountPayments.map((row) => [row.expenseId, row]));
  const mergedPayments = memberPayments
    .filter(({ expenseId }) => paymentsByExpenseId.has(expenseId))
    .map((payment) => ({
      ...mergeLinkedPayments(paymentsByExpenseId.get(payment.expenseId), payment),
      userId: link.accountUserId,
    }));
  await queries.copyPaymentLog(tx, link);
  await savePayments(tx, mergedPayments, { teamId: link.teamId, action: 'updated', actor });
  await queries.movePayments(tx, link);
  await queries.moveRetainedPayments(tx, link);
};

/** Moves the history of `memberId`, who has no account, to `accountUserId` and removes them. */
export const linkMember = async (
  { db, clock, live },
  userId,
  teamId,
  memberId,
  { accountUserId },
) => {
  const link = { teamId, memberId, accountUserId };
  await runTeamWrite(db, userId, teamId, isAdmin, async (tx) => {
    await assertCanLink(tx, link);
    await queries.mergeMemberships(tx, link);
    await queries.moveAnswers(tx, link);
    await movePayments(tx, link, { userId, now: clock.now() });
    await queries.moveMatchEntries(tx, link);
    await queries.moveLeagueEntries(tx, link);
    await queries.deleteNameMatchNotices(tx, link);
    // payment_log keeps the users row alive, and its name must not outlast an account deletion.
    await updateDisplayName(tx, memberId, '');
  });
  live.notifyTeam(teamId, 'teams', teamId);
};
