import { requireFound } from '@takkyu/core/common/errors.js';
import { messageErrors } from '@takkyu/core/messages/errors.js';
import { assertNotSelf, REPORTED_MESSAGE_COUNT } from '@takkyu/core/messages/rules.js';
import { createOnce } from '../../platform/createOnce.js';
import { addJob } from '../../platform/jobs.js';
import { findReport, insertReport } from './reportQueries.js';
import { getThread } from './service.js';

const REPORT_LIMIT = {
  name: 'reports',
  times: 20,
  minutes: 24 * 60,
  createError: messageErrors.tooManyReports,
};

export const createReport = async (context, reporterId, input) => {
  const { db, clock, limits } = context;
  assertNotSelf(reporterId, input.userId);
  const thread = await getThread(context, reporterId, input.userId, {
    limit: REPORTED_MESSAGE_COUNT,
  });
  await limits.count(REPORT_LIMIT, reporterId);
  const evidence = { profile: thread.player, messages: thread.messages.items };
  const reportId = await createOnce(db, input.id, async (tx, id) => {
    await insertReport(tx, { ...input, ...evidence, id, reporterId }, clock.now());
    await addJob(tx, 'mailReport', { reporterId, reportId: id });
  });
  return requireFound(await findReport(db, reporterId, reportId));
};

// Quoting keeps a user's line breaks from forging other lines of the mail.
const quoteText = (text) => JSON.stringify(text);

const formatReport = (reporterId, { userId, reason, note, profile, messages }) => {
  const formatMessage = ({ sentAt, senderId, text }) =>
    `${sentAt} ${senderId === userId ? 'reported user' : 'reporter'}: ${quoteText(text)}`;
  return [
    `Reported user: ${userId} ${quoteText(profile.displayName)}`,
    `Reporter: ${reporterId}`,
    `Reason: ${reason}`,
    `Note: ${quoteText(note)}`,
    '',
    ...messages.map(formatMessage),
  ].join('\n');
};

export const mailReport = async ({ db, mailer, settings }, { reporterId, reportId }) => {
  const report = await findReport(db, reporterId, reportId);
  if (!report) return;
  await mailer.send({
    to: settings.REPORT_MAIL_TO,
    subject: `Takkyu Biyori: report ${reportId}`,
    text: formatReport(reporterId, report),
  });
};
