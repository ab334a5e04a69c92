import { DAY_MS } from '@takkyu/core/common/dates.js';
import { mailDigest, queueDigests } from './digest.js';
import { remindUnpaid } from './reminders.js';
import { routes } from './routes.js';
import { deleteExpiredNotices } from './service.js';

export const notifications = {
  routes,
  tasks: { remindUnpaid, queueDigests, mailDigest, deleteExpiredNotices },
  cron: [
    // The backfill runs missed ticks at startup. Under a week, it covers one Monday at most.
    { task: 'remindUnpaid', match: '*/15 * * * 0,1', options: { backfillPeriod: 6 * DAY_MS } },
    { task: 'queueDigests', match: '* * * * *', options: { maxAttempts: 1 } },
    { task: 'deleteExpiredNotices', match: '10 18 * * *' },
  ],
};
