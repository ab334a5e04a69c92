import sql, { empty } from 'sql-template-tag';
import { selectPhotoUrl } from '../auth/queries.js';

const MESSAGE_COLUMNS = sql`
  id, conversation_id AS "conversationId", seq, sender_id AS "senderId",
  recipient_id AS "recipientId", text, sent_at AS "sentAt"`;

// Describes the `conversation_members` row aliased `cm`.
const UNREAD_COUNT = sql`(
  SELECT count(*) FROM messages
  WHERE conversation_id = cm.conversation_id AND sender_id = cm.other_user_id AND seq > cm.read_seq)`;

const selectConversations = (userId) => sql`
  SELECT c.id, json_build_array(cm.user_id, u.id) AS "memberIds",
    json_build_object('id', u.id, 'displayName', u.display_name, 'photoUrl', ${selectPhotoUrl('u')})
      AS player,
    c.revision, c.last_seq AS "lastSeq", cm.read_seq AS "readSeq", ${UNREAD_COUNT} AS unread,
    c.last_message_at AS "lastMessageAt", latest.text AS "lastMessageText",
    latest.sender_id AS "lastSenderId"
  FROM conversation_members cm
  JOIN conversations c ON c.id = cm.conversation_id
  JOIN users u ON u.id = cm.other_user_id
  LEFT JOIN LATERAL (
    SELECT text, sender_id FROM messages WHERE conversation_id = c.id ORDER BY seq DESC LIMIT 1
  ) latest ON true
  WHERE cm.user_id = ${userId}`;

export const listConversations = (db, userId, { sortKey, limit }) =>
  db.queryRows(sql`
    ${selectConversations(userId)}
    ${sortKey ? sql`AND (c.last_message_at, c.id) < (${sortKey.lastMessageAt}, ${sortKey.id})` : empty}
    ORDER BY c.last_message_at DESC, c.id DESC LIMIT ${limit + 1}`);

export const findConversationWith = (db, userId, playerId) =>
  db.queryRow(sql`${selectConversations(userId)} AND cm.other_user_id = ${playerId}`);

export const countUnread = async (db, userId) => {
  const { total } = await db.queryRow(sql`
    SELECT coalesce(sum(${UNREAD_COUNT}), 0) AS total
    FROM conversation_members cm WHERE cm.user_id = ${userId}`);
  return total;
};

export const findConversationMember = (db, userId, conversationId) =>
  db.queryRow(sql`
    SELECT user_id FROM conversation_members
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);

/** Resolves to the new conversation's id. */
export const insertConversation = async (db, { senderId, recipientId, sentAt }, isTeammate) => {
  const { id } = await db.queryRow(sql`
    WITH conversation AS (
      INSERT INTO conversations (started_by, started_at, started_as_teammates, last_message_at)
      VALUES (${senderId}, ${sentAt}, ${isTeammate}, ${sentAt}) RETURNING id
    )
    INSERT INTO conversation_members (user_id, other_user_id, conversation_id)
    VALUES (${senderId}, ${recipientId}, (SELECT id FROM conversation)),
      (${recipientId}, ${senderId}, (SELECT id FROM conversation))
    RETURNING conversation_id AS id`);
  return id;
};

export const insertMessage = (db, conversationId, { id, senderId, recipientId, text, sentAt }) =>
  db.queryRow(sql`
    WITH conversation AS (
      UPDATE conversations SET last_seq = last_seq + 1, last_message_at = ${sentAt}
      WHERE id = ${conversationId} RETURNING last_seq
    )
    INSERT INTO messages (id, conversation_id, seq, sender_id, recipient_id, text, sent_at)
    VALUES (${id}, ${conversationId}, (SELECT last_seq FROM conversation), ${senderId},
      ${recipientId}, ${text}, ${sentAt})
    RETURNING ${MESSAGE_COLUMNS}`);

export const findSentMessage = (db, senderId, id) =>
  db.queryRow(
    sql`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = ${id} AND sender_id = ${senderId}`,
  );

/** Oldest first. */
export const listMessagesAfter = (db, conversationId, seq, rowCount) =>
  db.queryRows(sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages
    WHERE conversation_id = ${conversationId} AND seq > ${seq}
    ORDER BY seq LIMIT ${rowCount}`);

/** Newest first. An undefined `seq` starts from the newest message. */
export const listMessagesBefore = (db, conversationId, seq, rowCount) =>
  db.queryRows(sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages
    WHERE conversation_id = ${conversationId} ${seq === undefined ? empty : sql`AND seq < ${seq}`}
    ORDER BY seq DESC LIMIT ${rowCount}`);

/** The marker never moves back, nor past the last message. */
export const advanceReadMarker = (db, userId, conversationId, seq) =>
  db.queryRow(sql`
    UPDATE conversation_members cm SET read_seq = greatest(cm.read_seq, least(${seq}, c.last_seq))
    FROM conversations c
    WHERE c.id = ${conversationId} AND cm.conversation_id = c.id AND cm.user_id = ${userId}
    RETURNING c.id AS "conversationId", cm.read_seq AS seq`);
