import sql from 'sql-template-tag';

export const listVisitors = (db, eventId) =>
  db.queryRows(sql`
    SELECT u.id AS "userId", u.display_name AS "displayName", v.added_by AS "addedBy"
    FROM visitors v JOIN users u ON u.id = v.user_id
    WHERE v.event_id = ${eventId}
    ORDER BY u.created_at, u.display_name, u.id`);
