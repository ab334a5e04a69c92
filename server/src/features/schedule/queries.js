import sql from 'sql-template-tag';
import { selectIsoInstant } from '../../platform/database.js';
import { selectTally } from './attendanceQueries.js';
import { selectCalendars } from './calendarQueries.js';

// Must equal the interval in the predicate of the partial index on events.
const LONG_EVENT_DURATION = sql`interval '168 hours'`;

const EVENT_COLUMNS = sql`
  e.id, e.calendar_id AS "calendarId", e.title, e.start_date IS NOT NULL AS "allDay",
  coalesce(e.start_date::text, ${selectIsoInstant('e.starts_at')}) AS start,
  coalesce(e.end_date::text, ${selectIsoInstant('e.ends_at')}) AS "end",
  e.place, e.note, e.is_practice AS "isPractice", e.attendance_enabled AS "attendanceEnabled",
  ${selectIsoInstant('e.response_deadline')} AS "responseDeadline",
  ${selectIsoInstant('e.answers_close_at')} AS "answersCloseAt",
  ${selectIsoInstant('e.cancelled_at')} AS "cancelledAt", e.cancel_reason AS "cancelReason",
  (SELECT count(*) FROM visitors WHERE event_id = e.id) AS "visitorCount",
  e.created_by AS "createdBy", ${selectIsoInstant('e.updated_at')} AS "updatedAt",
  e.team_id AS "teamId", e.name AS "calendarName", e.color AS "calendarColor", e.role,
  CASE WHEN e.attendance_enabled THEN (${selectTally(sql`a.answer`)}) END AS tally`;

/** `eventsOfCalendar` selects events rows of the calendar aliased as c. */
const selectEvents = (userId, eventsOfCalendar) => sql`
  SELECT ${EVENT_COLUMNS},
    (SELECT answer FROM attendance
      WHERE e.attendance_enabled AND event_id = e.id AND user_id = ${userId}) AS "myAnswer",
    (SELECT id FROM expenses WHERE event_id = e.id) AS "expenseId", fee.unpaid, fee.owes
  FROM (
    SELECT event.*, c.team_id, c.name, c.color, c.role
    FROM (${selectCalendars(userId)}) c CROSS JOIN LATERAL (${eventsOfCalendar}) event
  ) e
  CROSS JOIN LATERAL (
    SELECT count(*) > 0 AS unpaid, count(*) FILTER (WHERE p.user_id = ${userId}) > 0 AS owes
    FROM expenses x JOIN payments p ON p.expense_id = x.id AND p.status = 'unpaid'
    WHERE x.event_id = e.id
  ) fee`;

export const listEvents = (db, userId, { from, to }) => {
  // OVERLAPS cannot use an index, which leaves each branch one bounded index scan.
  const overlapsRange = sql`(starts_at, ends_at) OVERLAPS (${from}, ${to}::timestamptz)`;
  const overlappingEvents = sql`
    SELECT * FROM events
    WHERE calendar_id = c.id AND ends_at - starts_at <= ${LONG_EVENT_DURATION} AND ${overlapsRange}
      AND starts_at BETWEEN ${from}::timestamptz - ${LONG_EVENT_DURATION} AND ${to}
    UNION ALL
    SELECT * FROM events
    WHERE calendar_id = c.id AND ends_at - starts_at > ${LONG_EVENT_DURATION} AND ${overlapsRange}
      AND ends_at > ${from}`;
  return db.queryRows(sql`${selectEvents(userId, overlappingEvents)} ORDER BY e.starts_at, e.id`);
};

export const findEvent = (db, userId, eventId) =>
  db.queryRow(
    selectEvents(userId, sql`SELECT * FROM events WHERE calendar_id = c.id AND id = ${eventId}`),
  );

export const findCalendarId = async (db, eventId) => {
  const event = await db.queryRow(sql`SELECT calendar_id FROM events WHERE id = ${eventId}`);
  return event?.calendar_id;
};

export const countEventsStartingIn = async (db, calendarId, { from, to }) => {
  const { count } = await db.queryRow(sql`
    SELECT count(*) FROM events
    WHERE calendar_id = ${calendarId} AND starts_at >= ${from} AND starts_at < ${to}`);
  return count;
};

export const upsertEvent = (db, event) =>
  db.execute(sql`
    INSERT INTO events (id, calendar_id, title, starts_at, ends_at, start_date, end_date, place,
      note, is_practice, attendance_enabled, response_deadline, answers_close_at, created_by,
      updated_at)
    VALUES (${event.id}, ${event.calendarId}, ${event.title}, ${event.startsAt}, ${event.endsAt},
      ${event.allDay ? event.start : null}, ${event.allDay ? event.end : null}, ${event.place},
      ${event.note}, ${event.isPractice}, ${event.attendanceEnabled}, ${event.responseDeadline},
      ${event.answersCloseAt}, ${event.createdBy}, ${event.updatedAt})
    ON CONFLICT (id) DO UPDATE
    SET title = excluded.title, starts_at = excluded.starts_at, ends_at = excluded.ends_at,
      start_date = excluded.start_date, end_date = excluded.end_date, place = excluded.place,
      note = excluded.note, attendance_enabled = excluded.attendance_enabled,
      response_deadline = excluded.response_deadline, answers_close_at = excluded.answers_close_at,
      is_practice = excluded.is_practice, updated_at = excluded.updated_at`);

export const deleteEvent = (db, eventId) =>
  db.execute(sql`DELETE FROM events WHERE id = ${eventId}`);
