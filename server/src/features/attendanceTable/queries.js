import sql from 'sql-template-tag';
import { EVENT_START } from '../notifications/eventColumns.js';

/** The events that start in the half-open range and accept answers. */
export const listEvents = (db, teamId, { from, to }) =>
  db.queryRows(sql`
    SELECT e.id, e.title, e.start_date IS NOT NULL AS "allDay", ${EVENT_START} AS start,
      e.ends_at AS "endsAt"
    FROM events e JOIN calendars c ON c.id = e.calendar_id
    WHERE c.team_id = ${teamId} AND e.starts_at >= ${from} AND e.starts_at < ${to}
      AND e.attendance_enabled AND e.cancelled_at IS NULL
    ORDER BY e.starts_at, e.id`);

export const listAnswers = (db, eventIds) =>
  db.queryRows(sql`
    SELECT user_id AS "userId", json_object_agg(event_id, answer) AS "answersByEventId"
    FROM attendance WHERE event_id = ANY (${eventIds}) GROUP BY user_id`);
