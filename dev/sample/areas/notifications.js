import { addDays, getWeekStart } from '@takkyu/core/common/dates.js';
import sql from 'sql-template-tag';
import { remindUnpaid } from '../../../server/src/features/notifications/reminders.js';
import { toJapanInstant } from '../timeline.js';

export const planNotifications = ({ context, timeline }) => {
  const yesterday = addDays(timeline.today, -1);
  const lastMonday = addDays(getWeekStart(addDays(yesterday, -1)), 1);
  const reminderTime = toJapanInstant(lastMonday, '09:00');
  timeline.addAction(lastMonday, '09:00', () =>
    remindUnpaid(context, { _cron: { ts: reminderTime } }),
  );

  timeline.addAction(yesterday, '23:59', async () => {
    // The sample posts months of weekly practices one by one, which would bury the other notices.
    await context.db.execute(sql`
      DELETE FROM notices
      WHERE data->>'title' IN (SELECT title FROM events GROUP BY title HAVING count(*) > 1)`);
    await context.db.execute(
      sql`UPDATE notices SET is_read = true WHERE created_at < ${reminderTime}`,
    );
  });
};
