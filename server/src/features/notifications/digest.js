/** Mails what a closed app could not show. */
import { DAY_MS, MINUTE_MS } from '@takkyu/core/common/dates.js';
import { MAIL_DELAY_MINUTES } from '@takkyu/core/notifications/settings.js';
import { addJob } from '../../platform/jobs.js';
import { buildDigestMail } from './digestMail.js';
import * as queries from './digestQueries.js';

// Bounds the scan, and keeps a newly confirmed address from receiving old notices.
const MAX_AGE_MS = DAY_MS;

const getDueRange = (now) => ({
  from: new Date(now - MAX_AGE_MS),
  to: new Date(now - MAIL_DELAY_MINUTES * MINUTE_MS),
});

/**
 * Adds one job for each recipient, so that a refused address delays no other. Replacing an existing
 * job would reset its backoff or, if it is running, send the mail twice.
 */
export const queueDigests = async ({ db, clock }) => {
  for (const { userId } of await queries.listDueRecipients(db, getDueRange(clock.now()))) {
    await addJob(db, 'mailDigest', { userId }, { key: `mailDigest ${userId}`, keepExisting: true });
  }
};

export const mailDigest = async ({ db, clock, mailer, settings }, { userId }) => {
  const { from } = getDueRange(clock.now());
  const [recipient, notices, conversations] = await Promise.all([
    queries.findRecipient(db, userId),
    queries.listUnmailedNotices(db, userId, from),
    queries.listUnmailedConversations(db, userId, from),
  ]);
  if (!recipient || notices.length + conversations.length === 0) return;
  const digest = { notices, conversations };
  const mail = buildDigestMail(digest, recipient.language, settings.TIME_ZONE);
  await mailer.send({ to: recipient.email, ...mail });
  await queries.markMailed(db, userId, digest);
};
