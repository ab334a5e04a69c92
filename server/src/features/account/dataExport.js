import { findOwnUser } from '../auth/queries.js';
import { getSettings } from '../notifications/service.js';
import * as queries from './exportQueries.js';

/** The statements run in sequence, so that an export holds one pooled connection at a time. */
export const exportAccount = async ({ db, clock }, userId) => ({
  exportedAt: clock.now(),
  profile: await findOwnUser(db, userId),
  photoJpegBase64: (await queries.findPhoto(db, userId))?.jpeg.toString('base64') ?? null,
  notificationSettings: await getSettings({ db }, userId),
  memberships: await queries.listMemberships(db, userId),
  personalEvents: await queries.listPersonalEvents(db, userId),
  answers: await queries.listAnswers(db, userId),
  addedVisitors: await queries.listAddedVisitors(db, userId),
  payments: await queries.listPayments(db, userId),
  retainedPayments: await queries.listRetainedPayments(db, userId),
  paymentHistory: await queries.listPaymentHistory(db, userId),
  matches: await queries.listMatches(db, userId),
  leagues: await queries.listLeagues(db, userId),
  announcements: await queries.listAnnouncements(db, userId),
  announcementReads: await queries.listAnnouncementReads(db, userId),
  sentMessages: await queries.listSentMessages(db, userId),
  blocks: await queries.listBlocks(db, userId),
  reports: await queries.listReports(db, userId),
});
