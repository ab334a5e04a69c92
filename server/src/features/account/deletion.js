import { assertTeamsHandedOver, isDeletedWithAccount } from '@takkyu/core/account/deletion.js';
import { endOtherSessions } from '../../platform/sessions.js';
import { confirmPassword } from '../auth/service.js';
import { lockUser } from '../profile/queries.js';
import { deleteTeams } from '../teams/queries.js';
import * as queries from './deletionQueries.js';

/** Resolves to null, with nothing changed, if the user joined a team between the two locks. */
const deleteAccountRows = async (tx, userId) => {
  // Teams before the user, which is the lock order of a join.
  const lockedTeamIds = await queries.lockOwnTeams(tx, userId);
  await lockUser(tx, userId);
  const teams = await queries.listTeamsWithOtherRoles(tx, userId);
  if (teams.some(({ id }) => !lockedTeamIds.includes(id))) return null;
  assertTeamsHandedOver(teams);

  await deleteTeams(
    tx,
    teams.filter(isDeletedWithAccount).map(({ id }) => id),
  );
  await queries.endMemberships(tx, userId);
  // With the account locked, no sign-in can add a session that `sessionIds` would miss.
  await queries.lockAccount(tx, userId);
  const sessionIds = await endOtherSessions(tx, userId);
  const contactIds = await queries.incrementConversationRevisions(tx, userId);
  await queries.deleteAccount(tx, userId);
  await queries.deleteEmptyConversations(tx, userId);
  return { teams, sessionIds, contactIds };
};

export const deleteAccount = async (context, userId, { password }) => {
  const { db, live } = context;
  await confirmPassword(context, userId, password);
  let deletion = null;
  while (!deletion) deletion = await db.runTransaction((tx) => deleteAccountRows(tx, userId));

  live.closeSessions(deletion.sessionIds);
  for (const { id } of deletion.teams) live.notifyTeam(id, 'teams', id);
  for (const contactId of deletion.contactIds) live.notifyUser(contactId, 'profile', userId);
};
