import sql, { empty } from 'sql-template-tag';
import { PROFILE_COLUMNS } from '../auth/queries.js';

// These fragments describe the `users` row aliased `u`.
const HAS_ACCOUNT = sql`EXISTS (SELECT FROM accounts WHERE user_id = u.id)`;

const isTeammateOf = (userId) => sql`EXISTS (
  SELECT FROM active_memberships own JOIN active_memberships other USING (team_id)
  WHERE own.user_id = ${userId} AND other.user_id = u.id)`;

const hasBlockWith = (userId) => sql`u.id IN (
  SELECT blocked_user_id FROM blocks WHERE user_id = ${userId}
  UNION ALL SELECT user_id FROM blocks WHERE blocked_user_id = ${userId})`;

const isVisibleTo = (userId) => sql`(
  u.discoverable OR u.id = ${userId} OR ${isTeammateOf(userId)}
  OR EXISTS (SELECT FROM conversation_members WHERE user_id = ${userId} AND other_user_id = u.id))`;

const paginateByName = ({ sortKey, limit }) => sql`
  ${sortKey ? sql`AND (u.display_name, u.id) > (${sortKey.displayName}, ${sortKey.id})` : empty}
  ORDER BY u.display_name, u.id LIMIT ${limit + 1}`;

const toSubstringPattern = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

export const searchPlayers = (db, userId, { region, playStyle, searchText }, page) =>
  db.queryRows(sql`
    SELECT ${PROFILE_COLUMNS} FROM users u
    WHERE u.discoverable AND u.display_name <> '' AND u.id <> ${userId}
      AND NOT ${hasBlockWith(userId)}
      ${region ? sql`AND u.region = ${region}` : empty}
      ${playStyle ? sql`AND u.play_style = ${playStyle}` : empty}
      ${searchText ? sql`AND u.search_text LIKE ${toSubstringPattern(searchText)}` : empty}
    ${paginateByName(page)}`);

export const findPlayer = (db, userId, playerId) =>
  db.queryRow(sql`
    SELECT ${PROFILE_COLUMNS}, ${HAS_ACCOUNT} AS "hasAccount",
      EXISTS (SELECT FROM blocks WHERE user_id = ${userId} AND blocked_user_id = u.id) AS blocked
    FROM users u WHERE u.id = ${playerId} AND ${isVisibleTo(userId)}`);

/** Resolves to the argument of `assertCanSend`, or undefined if the recipient is not visible. */
export const findRelation = (db, senderId, recipientId, windowStart) =>
  db.queryRow(sql`
    SELECT cm.conversation_id AS "conversationId", ${HAS_ACCOUNT} AS "hasAccount",
      ${hasBlockWith(senderId)} AS "isBlocked", ${isTeammateOf(senderId)} AS "isTeammate",
      reply.seq IS NOT NULL AS "hasReplied",
      (SELECT count(*) FROM messages
        WHERE reply.seq IS NULL AND conversation_id = cm.conversation_id
          AND sent_at > ${windowStart}) AS "recentMessageCount",
      (SELECT count(*) FROM conversations
        WHERE started_by = ${senderId} AND started_at > ${windowStart}
          AND NOT started_as_teammates) AS "recentContactCount"
    FROM users u
    LEFT JOIN conversation_members cm ON cm.user_id = ${senderId} AND cm.other_user_id = u.id
    CROSS JOIN LATERAL (
      SELECT max(seq) AS seq FROM messages
      WHERE conversation_id = cm.conversation_id AND sender_id = u.id
    ) reply
    WHERE u.id = ${recipientId} AND ${isVisibleTo(senderId)}`);

/** Locks in id order, so that two users writing to each other cannot deadlock. */
export const lockUserPair = (db, userId, otherUserId) =>
  db.execute(sql`
    SELECT FROM users WHERE id IN (${userId}, ${otherUserId}) ORDER BY id FOR NO KEY UPDATE`);

/** Returns names only, since a blocked player's profile may no longer be visible. */
export const listBlockedPlayers = (db, userId, page) =>
  db.queryRows(sql`
    SELECT u.id, u.display_name AS "displayName"
    FROM blocks b JOIN users u ON u.id = b.blocked_user_id
    WHERE b.user_id = ${userId} ${paginateByName(page)}`);

/** Does nothing after a concurrent deletion of the account of `userId`. */
export const insertBlock = (db, userId, playerId) =>
  db.execute(sql`
    INSERT INTO blocks (user_id, blocked_user_id)
    SELECT user_id, ${playerId} FROM accounts WHERE user_id = ${userId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);

export const deleteBlock = (db, userId, playerId) =>
  db.execute(sql`DELETE FROM blocks WHERE user_id = ${userId} AND blocked_user_id = ${playerId}`);
