import { assertTeamsHandedOver, isDeletedWithAccount } from '@takkyu/core/account/deletion.js';
import { accountDeletionSchema } from '@takkyu/core/account/schemas.js';
import { authErrors } from '@takkyu/core/auth/errors.js';
import { exportAccount } from './accountExport.js';
import { listMembers, listTeams } from './memberships.js';

const DELETED_PROFILE = {
  email: null,
  discoverable: false,
  displayName: '',
  racket: '',
  equipment: '',
  rubber: '',
  regionDetail: '',
  region: null,
  playStyle: null,
  photoUrl: null,
};

const deleteRows = (table, isMatch) => {
  for (const [key, row] of table.entries()) {
    if (isMatch(row)) table.delete(key);
  }
};

const leaveTeams = ({ store, live }, userId) => {
  const teams = listTeams(store, userId).map((team) => ({
    ...team,
    otherRoles: listMembers(store, team.id)
      .filter((member) => member.userId !== userId && store.passwordsByUserId.has(member.userId))
      .map(({ role }) => role),
  }));
  assertTeamsHandedOver(teams);
  for (const team of teams) {
    team.memberships.get(userId).isActive = false;
    live.notifyTeam(team.id, 'teams', team.id);
  }
  for (const team of teams.filter(isDeletedWithAccount)) {
    store.teams.delete(team.id);
    store.calendars.delete(team.calendarId);
  }
};

const deleteSentMessages = ({ store, live }, userId) => {
  for (const conversation of store.conversations.values()) {
    if (!(userId in conversation.readSeqs)) continue;
    conversation.messages = conversation.messages.filter(({ senderId }) => senderId !== userId);
    const contactId = Object.keys(conversation.readSeqs).find((id) => id !== userId);
    live.notifyUser(contactId, 'profile', userId);
  }
  deleteRows(store.conversations, ({ messages }) => messages.length === 0);
};

const deleteAccount = (context, { userId, body }) => {
  const { store } = context;
  if (store.passwordsByUserId.get(userId) !== body.password) throw authErrors.wrongPassword();
  leaveTeams(context, userId);
  deleteSentMessages(context, userId);
  deleteRows(store.userIdsByToken, (ownerId) => ownerId === userId);
  deleteRows(store.calendars, (calendar) => calendar.userId === userId);
  deleteRows(store.blockKeys, (key) => key.includes(userId));
  for (const answers of store.answersByEventId.values()) answers.delete(userId);
  store.passwordsByUserId.delete(userId);
  Object.assign(store.users.get(userId), DELETED_PROFILE);
};

export const accountRoutes = {
  'DELETE /me': { handle: deleteAccount, bodySchema: accountDeletionSchema },
  'GET /me/export': { handle: exportAccount },
};
