import sql from 'sql-template-tag';

export const listVisitors = (db, eventId) =>
  db.queryRows(sql`
    SELECT u.id AS "userId", u.display_name AS "displayName", v.added_by AS "addedBy"
    FROM visitors v JOIN users u ON u.id = v.user_id
    WHERE v.event_id = ${eventId}
    ORDER BY u.created_at, u.display_name, u.id`);

export const insertVisitor = (db, eventId, displayName, actor) =>
  db.execute(sql`
    WITH new_user AS (
      INSERT INTO users (id, display_name, created_at)
      VALUES (gen_random_uuid(), ${displayName}, ${actor.now})
      RETURNING id
    )
    INSERT INTO visitors (event_id, user_id, added_by)
    SELECT ${eventId}, id, ${actor.userId} FROM new_user`);

export const deleteVisitor = (db, eventId, userId) =>
  db.execute(sql`DELETE FROM visitors WHERE event_id = ${eventId} AND user_id = ${userId}`);
