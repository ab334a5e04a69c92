import { assertAnnouncementLimit } from '@takkyu/core/announcements/limits.js';
import { requireFound } from '@takkyu/core/common/errors.js';
import { isAdmin, isMember } from '@takkyu/core/teams/roles.js';
import { createOnce } from '../../platform/createOnce.js';
import { toSinglePage } from '../../platform/pagination.js';
import { lockTeamAs, requireRole, runTeamWrite } from '../teams/access.js';
import * as queries from './queries.js';

const requireAnnouncement = async (db, userId, id) =>
  requireFound(await queries.findAnnouncement(db, userId, id));

export const listUnreadAnnouncements = async ({ db }, userId) =>
  toSinglePage(await queries.listUnreadAnnouncements(db, userId));

export const listTeamAnnouncements = async ({ db }, userId, teamId) => {
  await requireRole(db, userId, teamId, isMember);
  return toSinglePage(await queries.listTeamAnnouncements(db, userId, teamId));
};

export const createAnnouncement = async ({ db, clock, live }, userId, teamId, input) => {
  const now = clock.now();
  const announcementId = await createOnce(db, input.id, async (tx, id) => {
    await lockTeamAs(tx, userId, teamId, isAdmin);
    await queries.insertAnnouncement(tx, { id, teamId, text: input.text }, userId, now);
    assertAnnouncementLimit(await queries.countAnnouncements(tx, teamId));
    await queries.insertRead(tx, id, userId, now);
  });
  const announcement = await requireAnnouncement(db, userId, announcementId);
  live.notifyTeam(announcement.teamId, 'announcements', announcement.teamId);
  return announcement;
};

export const deleteAnnouncement = async ({ db, live }, userId, id) => {
  const { teamId } = await requireAnnouncement(db, userId, id);
  await runTeamWrite(db, userId, teamId, isAdmin, (tx) => queries.deleteAnnouncement(tx, id));
  live.notifyTeam(teamId, 'announcements', teamId);
};

export const markAnnouncementRead = async ({ db, clock, live }, userId, id) => {
  const { teamId } = await requireAnnouncement(db, userId, id);
  await queries.insertRead(db, id, userId, clock.now());
  live.notifyUser(userId, 'announcements', teamId);
  // A separate area, so that a read does not make every teammate refetch their unread list.
  live.notifyTeam(teamId, 'announcementReads', teamId);
};

export const listRecipients = async ({ db }, userId, id) => {
  const { teamId } = await requireAnnouncement(db, userId, id);
  await requireRole(db, userId, teamId, isAdmin);
  return toSinglePage(await queries.listRecipients(db, id));
};
