import sql from 'sql-template-tag';

/** Resolves to the locked ids. The order prevents a deadlock between two deletions. */
export const lockOwnTeams = async (db, userId) => {
  const teams = await db.queryRows(sql`
    SELECT t.id FROM teams t JOIN active_memberships m ON m.team_id = t.id
    WHERE m.user_id = ${userId}
    ORDER BY t.id FOR NO KEY UPDATE OF t`);
  return teams.map(({ id }) => id);
};

export const lockAccount = (db, userId) =>
  db.execute(sql`SELECT FROM accounts WHERE user_id = ${userId} FOR UPDATE`);

export const listTeamsWithOtherRoles = (db, userId) =>
  db.queryRows(sql`
    SELECT t.id, t.name, ARRAY(
      SELECT DISTINCT other.role FROM active_memberships other JOIN accounts USING (user_id)
      WHERE other.team_id = t.id AND other.user_id <> m.user_id
    ) AS "otherRoles"
    FROM active_memberships m JOIN teams t ON t.id = m.team_id
    WHERE m.user_id = ${userId}
    ORDER BY m.joined_at, t.name, t.id`);

export const endMemberships = (db, userId) =>
  db.execute(sql`UPDATE memberships SET status = 'removed' WHERE user_id = ${userId}`);

/** Resolves to the ids of the other participants. */
export const incrementConversationRevisions = async (db, userId) => {
  const contacts = await db.queryRows(sql`
    UPDATE conversations c SET revision = revision + 1
    FROM conversation_members cm WHERE cm.conversation_id = c.id AND cm.user_id = ${userId}
    RETURNING cm.other_user_id AS id`);
  return contacts.map(({ id }) => id);
};

/** Private data cascades from `accounts`. The `users` row stays, blank, for the teams' records. */
export const deleteAccount = (db, userId) =>
  db.execute(sql`
    WITH deleted_account AS (DELETE FROM accounts WHERE user_id = ${userId}),
      deleted_blocks AS (DELETE FROM blocks WHERE blocked_user_id = ${userId}),
      deleted_answers AS (DELETE FROM attendance WHERE user_id = ${userId})
    UPDATE users SET display_name = DEFAULT, play_style = DEFAULT, racket = DEFAULT,
      rubber = DEFAULT, region = DEFAULT, region_detail = DEFAULT, search_text = DEFAULT,
      discoverable = DEFAULT, photo_id = DEFAULT, language = DEFAULT
    WHERE id = ${userId}`);

export const deleteEmptyConversations = (db, userId) =>
  db.execute(sql`
    DELETE FROM conversations c USING conversation_members cm
    WHERE cm.conversation_id = c.id AND cm.user_id = ${userId}
      AND NOT EXISTS (SELECT FROM messages WHERE conversation_id = c.id)`);
