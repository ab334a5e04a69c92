import sql from 'sql-template-tag';
import { selectIsoInstant } from '../../platform/database.js';
import { EVENT_SUMMARY_COLUMNS } from '../notifications/eventColumns.js';
import { selectTally } from './attendanceQueries.js';
import { selectCalendars } from './calendarQueries.js';

// Must equal the interval in the predicate of the partial index on events.
const LONG_EVENT_DURATION = sql`interval '168 hours'`;

const EVENT_COLUMNS = sql`
  e.id, ${EVENT_SUMMARY_COLUMNS}, e.calendar_id AS "calendarId", e.series_id AS "seriesId",
  e.note, e.is_practice AS "isPractice", e.attendance_enabled AS "attendanceEnabled",
  ${selectIsoInstant('e.response_deadline')} AS "responseDeadline",
  ${selectIsoInstant('e.answers_close_at')} AS "answersCloseAt",
  ${selectIsoInstant('e.cancelled_at')} AS "cancelledAt", e.cancel_reason AS "cancelReason",
  (SELECT count(*) FROM visitors WHERE event_id = e.id) AS "visitorCount",
  e.created_by AS "createdBy", ${selectIsoInstant('e.updated_at')} AS "updatedAt",
  e.team_id AS "teamId", e.name AS "calendarName", e.color AS "calendarColor", e.role,
  CASE WHEN e.attendance_enabled THEN (${selectTally(sql`a.answer`)}) END AS tally`;

/** `eventsOfCalendar` selects events rows of the calendar aliased `c`. */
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

/** Resolves to the response body as JSON text, which saves parsing and serializing each row. */
export const listEventsAsJson = async (db, userId, range) => {
  // Subqueries hide the values from the planner. It then keeps its generic plan instead of
  // planning each request, which costs a third of the statement's time.
  const from = sql`(SELECT ${range.from}::timestamptz)`;
  const to = sql`(SELECT ${range.to}::timestamptz)`;
  // OVERLAPS cannot use an index, which leaves each branch one bounded index scan.
  const overlapsRange = sql`(starts_at, ends_at) OVERLAPS (${from}, ${to})`;
  const overlappingEvents = sql`
    SELECT * FROM events
    WHERE calendar_id = c.id AND ends_at - starts_at <= ${LONG_EVENT_DURATION} AND ${overlapsRange}
      AND starts_at BETWEEN ${from} - ${LONG_EVENT_DURATION} AND ${to}
    UNION ALL
    SELECT * FROM events
    WHERE calendar_id = c.id AND ends_at - starts_at > ${LONG_EVENT_DURATION} AND ${overlapsRange}
      AND ends_at > ${from}`;
  const { json } = await db.queryRow(sql`
    SELECT '{"items":[' || array_to_string(ARRAY(
      SELECT row_to_json(item)
      FROM (${selectEvents(userId, overlappingEvents)} ORDER BY e.starts_at, e.id) item
    ), ',') || '],"next":null}' AS json`);
  return json;
};

export const findEvent = (db, userId, eventId) =>
  db.queryRow(
    selectEvents(userId, sql`SELECT * FROM events WHERE calendar_id = c.id AND id = ${eventId}`),
  );

export const findCalendarId = async (db, eventId) => {
  const event = await db.queryRow(sql`SELECT calendar_id FROM events WHERE id = ${eventId}`);
  return event?.calendar_id;
};

const selectLaterEvents = (eventId) => sql`
  SELECT later.* FROM events origin
  JOIN events later ON later.series_id = origin.series_id AND later.starts_at > origin.starts_at
  WHERE origin.id = ${eventId}`;

/** Lists the events of the same series that start after `eventId`. */
export const listLaterEvents = (db, userId, eventId) => {
  const laterEvents = sql`${selectLaterEvents(eventId)} AND later.calendar_id = c.id`;
  return db.queryRows(sql`${selectEvents(userId, laterEvents)} ORDER BY e.starts_at, e.id`);
};

export const countLaterEvents = async (db, eventId) => {
  const { count } = await db.queryRow(sql`SELECT count(*) FROM (${selectLaterEvents(eventId)}) e`);
  return count;
};

/** Resolves to a `{count}` of starting events for each of `ranges`, which are `{from, to}`. */
export const countEventsStartingIn = (db, calendarId, ranges) =>
  db.queryRows(sql`
    SELECT (
      SELECT count(*) FROM events
      WHERE calendar_id = ${calendarId} AND starts_at >= r."from" AND starts_at < r."to")
    FROM json_to_recordset(${JSON.stringify(ranges)}) r("from" timestamptz, "to" timestamptz)`);

/** An edit that leaves answers_close_at unchanged neither repeats nor drops the automatic request. */
export const upsertEvents = (db, events) =>
  db.execute(sql`
    INSERT INTO events AS stored (id, calendar_id, series_id, title, starts_at, ends_at, start_date,
      end_date, place, note, is_practice, attendance_enabled, response_deadline, answers_close_at,
      auto_request_at, cancelled_at, cancel_reason, created_by, updated_at)
    SELECT * FROM json_to_recordset(${JSON.stringify(events)}) e(id uuid, "calendarId" uuid,
      "seriesId" uuid, title text, "startsAt" timestamptz, "endsAt" timestamptz, "startDate" date,
      "endDate" date, place text, note text, "isPractice" boolean, "attendanceEnabled" boolean,
      "responseDeadline" timestamptz, "answersCloseAt" timestamptz, "autoRequestAt" timestamptz,
      "cancelledAt" timestamptz, "cancelReason" text, "createdBy" uuid, "updatedAt" timestamptz)
    ON CONFLICT (id) DO UPDATE
    SET title = excluded.title, starts_at = excluded.starts_at, ends_at = excluded.ends_at,
      start_date = excluded.start_date, end_date = excluded.end_date, place = excluded.place,
      note = excluded.note, attendance_enabled = excluded.attendance_enabled,
      response_deadline = excluded.response_deadline, answers_close_at = excluded.answers_close_at,
      auto_request_at = CASE WHEN excluded.answers_close_at = stored.answers_close_at
        THEN stored.auto_request_at ELSE excluded.auto_request_at END,
      cancelled_at = excluded.cancelled_at, cancel_reason = excluded.cancel_reason,
      is_practice = excluded.is_practice, updated_at = excluded.updated_at`);

export const deleteEvents = (db, events) =>
  db.execute(sql`DELETE FROM events WHERE id = ANY(${events.map(({ id }) => id)})`);
