import { requireFound } from '@takkyu/core/common/errors.js';
import { lockEditableCalendar } from './calendars.js';
import { findCalendarId, findEvent } from './queries.js';
import { createZone } from './zone.js';

/** Locks the calendar and resolves to the `{calendar, zone, actor}` that the event rules take. */
export const beginCalendarWrite = async (tx, { clock, settings }, userId, calendarId) => ({
  calendar: await lockEditableCalendar(tx, userId, calendarId),
  zone: createZone(settings.TIME_ZONE),
  actor: { userId, now: clock.now() },
});

/** Like `beginCalendarWrite`, and also reads the event under the lock as `stored`. */
export const beginEventWrite = async (tx, context, userId, eventId) => {
  const calendarId = requireFound(await findCalendarId(tx, eventId));
  const scope = await beginCalendarWrite(tx, context, userId, calendarId);
  return { scope, stored: requireFound(await findEvent(tx, userId, eventId)) };
};
