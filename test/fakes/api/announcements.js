import { assertAnnouncementLimit } from '@takkyu/core/announcements/limits.js';
import { newAnnouncementSchema } from '@takkyu/core/announcements/schemas.js';
import { requireFound } from '@takkyu/core/common/errors.js';
import { isAdmin, isMember } from '@takkyu/core/teams/roles.js';
import { toSinglePage } from '../../../server/src/platform/pagination.js';
import { findRole, listMembers, requireTeam } from './memberships.js';
import { createOnce, listRows } from './store.js';

const requireAnnouncement = (store, userId, id, isAllowed) => {
  const announcement = requireFound(store.announcements.get(id));
  requireTeam(store, userId, announcement.teamId, isAllowed);
  return announcement;
};

const serializeAnnouncement = (store, userId, { createdBy, readerIds, ...announcement }) => {
  const recipients = listMembers(store, announcement.teamId);
  const readers = recipients.filter((recipient) => readerIds.has(recipient.userId));
  const seesCounts = isAdmin(findRole(store, userId, announcement.teamId));
  return {
    ...announcement,
    teamName: store.teams.get(announcement.teamId).name,
    authorName: store.users.get(createdBy).displayName,
    isRead: readerIds.has(userId),
    readCount: seesCounts ? readers.length : null,
    recipientCount: seesCounts ? recipients.length : null,
  };
};

const listAnnouncements = (store, userId, isMatch) =>
  listRows(store.announcements)
    .filter(({ teamId }) => findRole(store, userId, teamId))
    .map((announcement) => serializeAnnouncement(store, userId, announcement))
    .filter(isMatch)
    .reverse();

const listUnreadAnnouncements = ({ store }, { userId }) =>
  toSinglePage(listAnnouncements(store, userId, ({ isRead }) => !isRead));

const listTeamAnnouncements = ({ store }, { userId, params }) => {
  requireTeam(store, userId, params.id, isMember);
  return toSinglePage(listAnnouncements(store, userId, ({ teamId }) => teamId === params.id));
};

const createAnnouncement = ({ store, clock, live }, { userId, params, body }) => {
  const announcementId = createOnce(store, body.id, (id) => {
    const teamId = requireTeam(store, userId, params.id, isAdmin).id;
    assertAnnouncementLimit(listTeamAnnouncements({ store }, { userId, params }).items.length + 1);
    store.announcements.set(id, {
      id,
      teamId,
      text: body.text,
      createdBy: userId,
      createdAt: clock.now().toISOString(),
      readerIds: new Set([userId]),
    });
    live.notifyTeam(teamId, 'announcements', teamId);
  });
  const announcement = requireAnnouncement(store, userId, announcementId, isMember);
  return serializeAnnouncement(store, userId, announcement);
};

const deleteAnnouncement = ({ store, live }, { userId, params }) => {
  const { teamId } = requireAnnouncement(store, userId, params.id, isAdmin);
  store.announcements.delete(params.id);
  live.notifyTeam(teamId, 'announcements', teamId);
};

const markAnnouncementRead = ({ store, live }, { userId, params }) => {
  const { teamId, readerIds } = requireAnnouncement(store, userId, params.id, isMember);
  readerIds.add(userId);
  live.notifyUser(userId, 'announcements', teamId);
  live.notifyTeam(teamId, 'announcementReads', teamId);
};

export const announcementsRoutes = {
  'GET /me/announcements': { handle: listUnreadAnnouncements },
  'GET /teams/:id/announcements': { handle: listTeamAnnouncements },
  'POST /teams/:id/announcements': {
    handle: createAnnouncement,
    bodySchema: newAnnouncementSchema,
    status: 201,
  },
  'DELETE /announcements/:id': { handle: deleteAnnouncement },
  'PUT /announcements/:id/read': { handle: markAnnouncementRead },
};
