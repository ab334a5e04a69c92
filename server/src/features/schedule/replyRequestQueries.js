import sql from 'sql-template-tag';
import { EVENT_SUMMARY_COLUMNS } from '../notifications/eventColumns.js';

/** A request that notified nobody does not count. */
export const countReplyRequests = async (db, eventId, day) => {
  const { count } = await db.queryRow(sql`
    SELECT count(*) FROM reply_requests
    WHERE event_id = ${eventId} AND requested_on = ${day} AND notified_count > 0`);
  return count;
};

export const insertReplyRequest = (db, { id, eventId, day, notifiedCount, unreachableCount }) =>
  db.execute(sql`
    INSERT INTO reply_requests (id, event_id, requested_on, notified_count, unreachable_count)
    VALUES (${id}, ${eventId}, ${day}, ${notifiedCount}, ${unreachableCount})`);

export const findReplyRequest = (db, eventId, id) =>
  db.queryRow(sql`
    SELECT notified_count AS "notifiedCount", unreachable_count AS "unreachableCount"
    FROM reply_requests WHERE id = ${id} AND event_id = ${eventId}`);

/**
 * Clears each auto_request_at that is due, and resolves to those events. It locks the team before
 * the event, as a team's deletion does, so that inserting the notices cannot deadlock with one.
 */
export const claimDueEvents = (db, now) =>
  db.queryRows(sql`
    UPDATE events e SET auto_request_at = NULL
    FROM calendars c
    WHERE c.id = e.calendar_id AND e.id IN (
      SELECT events.id FROM events
      JOIN calendars ON calendars.id = events.calendar_id
      JOIN teams ON teams.id = calendars.team_id
      WHERE events.auto_request_at <= ${now}
      FOR KEY SHARE OF teams SKIP LOCKED FOR NO KEY UPDATE OF events SKIP LOCKED)
    RETURNING e.id, ${EVENT_SUMMARY_COLUMNS}, c.team_id AS "teamId",
      e.cancelled_at AS "cancelledAt", e.answers_close_at AS "answersCloseAt"`);
