import { DAY_MS } from '@takkyu/core/common/dates.js';
import { requireFound } from '@takkyu/core/common/errors.js';
import { applySettingsChanges } from '@takkyu/core/notifications/settings.js';
import { toSinglePage } from '../../platform/pagination.js';
import * as queries from './queries.js';

const NOTICE_RETENTION_MS = 90 * DAY_MS;

export const listNotices = async ({ db }, userId) =>
  toSinglePage(await queries.listNotices(db, userId));

export const markNoticesRead = async ({ db, live }, userId, { keys }) => {
  await queries.markNoticesRead(db, userId, keys);
  live.notifyUser(userId, 'notices', userId);
};

export const deleteExpiredNotices = ({ db, clock }) =>
  queries.deleteNoticesBefore(db, new Date(clock.now() - NOTICE_RETENTION_MS));

export const getSettings = async ({ db }, userId) =>
  applySettingsChanges(requireFound(await queries.findSettings(db, userId)), {});

export const updateSettings = async ({ db, live }, userId, changes) => {
  const updated = await db.runTransaction(async (tx) => {
    const stored = requireFound(await queries.lockSettings(tx, userId));
    const settings = applySettingsChanges(stored, changes);
    await queries.updateSettings(tx, userId, settings);
    return settings;
  });
  live.notifyUser(userId, 'notificationSettings', userId);
  return updated;
};
