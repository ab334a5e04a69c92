import sql from 'sql-template-tag';
import { EVENT_SUMMARY_COLUMNS } from '../notifications/eventColumns.js';
import { selectTeamIds } from '../profile/queries.js';

export const findFeed = (db, userId) =>
  db.queryRow(sql`SELECT secret FROM feeds WHERE user_id = ${userId}`);

export const findFeedOwner = (db, secret) =>
  db.queryRow(sql`
    SELECT u.id, u.language FROM feeds f JOIN users u ON u.id = f.user_id
    WHERE f.secret = ${secret}`);

/** Resolves to undefined after a concurrent deletion of the account. */
export const saveFeed = (db, userId, secret) =>
  db.queryRow(sql`
    INSERT INTO feeds (user_id, secret)
    SELECT user_id, ${secret} FROM accounts WHERE user_id = ${userId} FOR KEY SHARE
    ON CONFLICT (user_id) DO UPDATE SET secret = excluded.secret
    RETURNING secret`);

export const listEvents = (db, userId, { from, to }) =>
  db.queryRows(sql`
    SELECT e.id, ${EVENT_SUMMARY_COLUMNS}, e.note, t.name AS "teamName",
      e.cancelled_at AS "cancelledAt", e.cancel_reason AS "cancelReason",
      e.updated_at AS "updatedAt"
    FROM calendars c
    JOIN events e ON e.calendar_id = c.id
    LEFT JOIN teams t ON t.id = c.team_id
    WHERE (c.user_id = ${userId} OR c.team_id = ANY(ARRAY(${selectTeamIds(userId)})))
      AND e.ends_at > ${from} AND e.starts_at < ${to}
    ORDER BY e.starts_at, e.id`);
