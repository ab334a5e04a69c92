import sql from 'sql-template-tag';
import { getNextUnpaidReminder } from '../../server/src/features/notifications/unpaidSchedule.js';
import { addJob } from '../../server/src/platform/jobs.js';
import { waitUntil } from '../support/waitUntil.js';

// Two processes with two workers each.
const WORKER_COUNT = 4;

export const UNPAID_REMINDER = getNextUnpaidReminder(new Date(0), 'Asia/Tokyo');

/** Makes each club's monthly dues and automatic reply request due now. */
export const createDueWork = async ({ db }, clubs) => {
  for (const { treasurer, team } of clubs) {
    const dues = { label: 'Dues', amount: 2000, dueDay: 28, start: 'nextMonth' };
    await treasurer.post(`/teams/${team.id}/monthly-dues`, dues);
  }
  await db.execute(sql`UPDATE monthly_dues SET next_month = next_month - interval '1 month'`);
  await db.execute(sql`UPDATE events SET auto_request_at = now()`);
};

/** Adds each scheduled job once for every worker, as repeated and concurrent retries would. */
const addScheduledJobs = async (db) => {
  const payload = { _cron: { ts: UNPAID_REMINDER.at } };
  for (const task of ['billMonthlyDues', 'requestDueReplies', 'remindUnpaid']) {
    for (let index = 0; index < WORKER_COUNT; index += 1) await addJob(db, task, payload);
  }
};

/** Freezes the mail server and blocks every worker on a mail. Resolves to the recipients. */
export const blockWorkersOnMail = async ({ db, mailProxy }, { users }) => {
  mailProxy.freeze();
  const recipients = users.slice(0, WORKER_COUNT).map(({ email }) => email);
  for (const email of recipients) await addJob(db, 'mailCode', { email, purpose: 'reset' });
  await waitUntil(() => mailProxy.countConnections() >= WORKER_COUNT);
  await addScheduledJobs(db);
  return recipients;
};

/** Backdates the current job locks, in place of waiting two minutes for them to expire. */
export const expireJobLocks = ({ db }) =>
  db.execute(sql`
    UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '2 minutes'
    WHERE locked_at IS NOT NULL`);

export const listUnfinishedJobs = ({ db }) =>
  db.queryRows(sql`
    SELECT task_identifier, attempts, locked_at, last_error FROM graphile_worker.jobs
    WHERE attempts < max_attempts`);
