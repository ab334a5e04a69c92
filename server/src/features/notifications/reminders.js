import * as queries from './reminderQueries.js';
import { getNextUnpaidReminder } from './unpaidSchedule.js';

export const getReminders = async ({ db, clock, settings }, userId) => {
  const now = clock.now();
  const [events, unpaid, hasContacts] = await Promise.all([
    queries.listUpcomingEvents(db, userId, now),
    queries.findEarliestUnpaid(db, userId),
    queries.hasContacts(db, userId),
  ]);
  const reminder = getNextUnpaidReminder(now, settings.TIME_ZONE);
  return { events, unpaid: unpaid ? { ...reminder, ...unpaid } : null, hasContacts };
};

/**
 * The Monday job. Cron runs in UTC, so it ticks at every time that can be Monday 09:00 in some
 * zone, and only the tick for TIME_ZONE acts. `_cron.ts` is the scheduled time, also when late.
 */
export const remindUnpaid = async ({ db, clock, live, settings }, { _cron: { ts } }) => {
  const tickTime = new Date(ts);
  const { key, at } = getNextUnpaidReminder(tickTime, settings.TIME_ZONE);
  if (at !== tickTime.toISOString()) return;
  for (const { userId } of await queries.addUnpaidNotices(db, key, clock.now())) {
    live.notifyUser(userId, 'notices', userId);
  }
};
