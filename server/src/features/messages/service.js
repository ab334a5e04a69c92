import { requireFound } from '@takkyu/core/common/errors.js';
import { id, instant, record, required } from '@takkyu/core/common/fields.js';
import { assertCanSend, assertNotSelf, getLimitWindowStart } from '@takkyu/core/messages/rules.js';
import { seqSchema } from '@takkyu/core/messages/schemas.js';
import { createOnce } from '../../platform/createOnce.js';
import { decodeCursor, toPage, toSinglePage } from '../../platform/pagination.js';
import { requireAccount } from '../auth/service.js';
import { findPlayer, findRelation, lockUserPair } from './playerQueries.js';
import * as queries from './queries.js';

const sortKeySchema = record({ lastMessageAt: required(instant()), id: required(id()) });

const storeMessage = async (tx, clock, senderId, input) => {
  const recipientId = input.to;
  // Serializes the pair's first messages, and all sends that count against the sender's limits.
  await lockUserPair(tx, senderId, recipientId);
  await requireAccount(tx, senderId);
  const sentAt = clock.now();
  const relation = await findRelation(tx, senderId, recipientId, getLimitWindowStart(sentAt));
  assertCanSend(requireFound(relation));
  const message = { id: input.id, senderId, recipientId, text: input.text, sentAt };
  const conversationId =
    relation.conversationId ?? (await queries.insertConversation(tx, message, relation.isTeammate));
  return queries.insertMessage(tx, conversationId, message);
};

export const sendMessage = async ({ db, clock, live }, userId, input) => {
  assertNotSelf(userId, input.to);
  let message;
  await createOnce(db, input.id, async (tx) => {
    message = await storeMessage(tx, clock, userId, input);
  });
  const isRepeat = !message;
  if (isRepeat) {
    return { message: requireFound(await queries.findSentMessage(db, userId, input.id)) };
  }
  live.emitToUser(message.recipientId, 'message:new', message);
  live.emitToUser(message.senderId, 'message:new', message);
  return { message };
};

export const listConversations = async ({ db }, userId, { cursor, limit }) => {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const [rows, unreadTotal] = await Promise.all([
    queries.listConversations(db, userId, { sortKey, limit }),
    queries.countUnread(db, userId),
  ]);
  return { ...toPage(rows, limit, sortKeySchema), unreadTotal };
};

const getMessagePage = async (db, conversationId, { after, before, cursor, limit }) => {
  const cursorSeq = decodeCursor(cursor, seqSchema)?.seq;
  if (after !== undefined) {
    const rows = await queries.listMessagesAfter(db, conversationId, cursorSeq ?? after, limit + 1);
    return toPage(rows, limit, seqSchema);
  }
  const rows = await queries.listMessagesBefore(db, conversationId, cursorSeq ?? before, limit + 1);
  const { items, next } = toPage(rows, limit, seqSchema);
  return { items: items.toReversed(), next };
};

export const listMessages = async ({ db }, userId, conversationId, query) => {
  requireFound(await queries.findConversationMember(db, userId, conversationId));
  return getMessagePage(db, conversationId, query);
};

/** The messages are read after the conversation, so they reach at least its `lastSeq`. */
export const getThread = async ({ db }, userId, playerId, query) => {
  const player = requireFound(await findPlayer(db, userId, playerId));
  const conversation = await queries.findConversationWith(db, userId, playerId);
  if (!conversation) return { player, conversation: null, messages: toSinglePage([]) };
  return { player, conversation, messages: await getMessagePage(db, conversation.id, query) };
};

export const markRead = async ({ db, live }, userId, conversationId, { seq }) => {
  const marker = requireFound(await queries.advanceReadMarker(db, userId, conversationId, seq));
  live.emitToUser(userId, 'read:update', marker);
  return marker;
};
