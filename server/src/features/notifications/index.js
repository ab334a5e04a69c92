import { DAY_MS } from '@takkyu/core/common/dates.js';
import { mailDigest, queueDigests } from './digest.js';
import { remindUnpaid } from './reminders.js';
import { routes } from './routes.js';
import { deleteExpiredNotices } from './service.js';

export const notifications = {
  routes,
  tasks: { remindUnpaid, queueDigests, mailDigest, deleteExpiredNotices },
  cron: [
    // The backfill runs missed ticks at startup. One week covers only the latest Monday.
    { task: 'remindUnpaid', match: '*/15 * * * 0,1', options: { backfillPeriod: 7 * DAY_MS } },
    { task: 'queueDigests', match: '* * * * *', options: { maxAttempts: 1 } },
    { task: 'deleteExpiredNotices', match: '10 18 * * *' },
  ],
};
