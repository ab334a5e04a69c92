import sql from 'sql-template-tag';
import { IS_READ, VISIBLE_NOTICES } from './queries.js';

const ACCEPTS_MAIL = sql`a.email_confirmed AND a.email_enabled AND a.push_enabled`;

const selectUnmailedNotices = (from) => sql`
  SELECT n.*, t.name AS team_name FROM ${VISIBLE_NOTICES}
  WHERE n.created_at > ${from} AND NOT ${IS_READ} AND NOT n.is_mailed`;

// A conversation is not mailed again until the announced messages have been read.
const selectUnmailedMessages = (from) => sql`
  SELECT g.* FROM messages g
  JOIN conversation_members c ON c.user_id = g.recipient_id AND c.other_user_id = g.sender_id
  WHERE g.sent_at > ${from} AND g.seq > c.read_seq AND c.mailed_seq <= c.read_seq
    AND NOT EXISTS (
      SELECT FROM blocks WHERE user_id = g.recipient_id AND blocked_user_id = g.sender_id)`;

export const listDueRecipients = (db, { from, to }) =>
  db.queryRows(sql`
    SELECT a.user_id AS "userId" FROM accounts a
    WHERE ${ACCEPTS_MAIL} AND a.user_id IN (
      SELECT user_id FROM (${selectUnmailedNotices(from)}) n WHERE created_at <= ${to}
      UNION
      SELECT recipient_id FROM (${selectUnmailedMessages(from)}) g WHERE sent_at <= ${to})`);

export const findRecipient = (db, userId) =>
  db.queryRow(sql`
    SELECT a.email, u.language FROM accounts a JOIN users u ON u.id = a.user_id
    WHERE a.user_id = ${userId} AND ${ACCEPTS_MAIL}`);

export const listUnmailedNotices = (db, userId, from) =>
  db.queryRows(sql`
    SELECT key, kind, data, team_name AS "teamName" FROM (${selectUnmailedNotices(from)}) n
    WHERE user_id = ${userId} ORDER BY seq`);

export const listUnmailedConversations = (db, userId, from) =>
  db.queryRows(sql`
    SELECT u.id AS "senderId", u.display_name AS "senderName", count(*) AS "messageCount",
      max(g.seq) AS "lastSeq"
    FROM (${selectUnmailedMessages(from)}) g JOIN users u ON u.id = g.sender_id
    WHERE g.recipient_id = ${userId}
    GROUP BY u.id ORDER BY min(g.sent_at)`);

export const markMailed = (db, userId, { notices, conversations }) =>
  db.execute(sql`
    WITH mailed_notices AS (
      UPDATE notices SET is_mailed = true
      WHERE user_id = ${userId} AND key = ANY(${notices.map(({ key }) => key)})
    )
    UPDATE conversation_members SET mailed_seq = mailed."lastSeq"
    FROM json_to_recordset(${JSON.stringify(conversations)}) mailed("senderId" uuid, "lastSeq" integer)
    WHERE user_id = ${userId} AND other_user_id = mailed."senderId"`);
