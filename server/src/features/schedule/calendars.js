import { commonErrors, requireFound } from '@takkyu/core/common/errors.js';
import { canEditEvents } from '@takkyu/core/schedule/events.js';
import { toSinglePage } from '../../platform/pagination.js';
import { lockTeamAs } from '../teams/access.js';
import * as queries from './calendarQueries.js';

export const listCalendars = async ({ db }, userId) =>
  toSinglePage(await queries.listCalendars(db, userId));

/** Personal calendars only. A team calendar's colour changes with the team's. */
export const updateCalendar = async ({ db, live }, userId, calendarId, { color }) => {
  const calendar = requireFound(await queries.findCalendar(db, userId, calendarId));
  if (calendar.teamId) throw commonErrors.forbidden();
  await queries.updateCalendarColor(db, calendarId, color);
  live.notifyUser(userId, 'schedule', calendarId);
  return { ...calendar, color };
};

/** Serializes writes to a calendar's events. Throws 404 or 403 unless `userId` may edit them. */
export const lockEditableCalendar = async (tx, userId, calendarId) => {
  const calendar = requireFound(await queries.findCalendar(tx, userId, calendarId));
  const { teamId } = calendar;
  if (teamId) await lockTeamAs(tx, userId, teamId, (role) => canEditEvents({ teamId, role }));
  else requireFound(await queries.lockCalendar(tx, calendarId));
  return calendar;
};
