import { randomUUID } from 'node:crypto';
import { requireFound } from '@takkyu/core/common/errors.js';
import { assertCanSend, assertNotSelf, getLimitWindowStart } from '@takkyu/core/messages/rules.js';
import { newMessageSchema } from '@takkyu/core/messages/schemas.js';
import { areTeammates, findConversation, hasBlockBetween, requirePlayer } from './players.js';
import { createOnce, listRows } from './store.js';

const getRelation = ({ store, clock }, senderId, recipientId) => {
  const windowStart = getLimitWindowStart(clock.now());
  const conversation = findConversation(store, senderId, recipientId);
  const messages = conversation?.messages ?? [];
  return {
    conversationId: conversation?.id,
    hasAccount: requirePlayer(store, senderId, recipientId).hasAccount,
    isBlocked: hasBlockBetween(store, senderId, recipientId),
    isTeammate: areTeammates(store, senderId, recipientId),
    hasReplied: messages.some((message) => message.senderId === recipientId),
    recentMessageCount: messages.filter(({ sentAt }) => sentAt > windowStart).length,
    recentContactCount: listRows(store.conversations).filter(
      ({ startedAsTeammates, messages: [first] }) =>
        !startedAsTeammates && first.senderId === senderId && first.sentAt > windowStart,
    ).length,
  };
};

const insertConversation = (store, senderId, recipientId, startedAsTeammates) => {
  const id = randomUUID();
  const readSeqs = { [senderId]: 0, [recipientId]: 0 };
  store.conversations.set(id, { id, startedAsTeammates, readSeqs, messages: [] });
  return id;
};

const sendMessage = (context, senderId, { id, to: recipientId, text }) => {
  const { store, clock, live } = context;
  assertNotSelf(senderId, recipientId);
  createOnce(store, id, () => {
    const relation = getRelation(context, senderId, recipientId);
    assertCanSend(relation);
    const conversationId =
      relation.conversationId ??
      insertConversation(store, senderId, recipientId, relation.isTeammate);
    const { messages } = store.conversations.get(conversationId);
    const seq = messages.length + 1;
    const sentAt = clock.now().toISOString();
    const message = { id, conversationId, seq, senderId, recipientId, text, sentAt };
    messages.push(message);
    live.emitToUser(recipientId, 'message:new', message);
    live.emitToUser(senderId, 'message:new', message);
  });
  const stored = listRows(store.conversations)
    .flatMap(({ messages }) => messages)
    .find((message) => message.id === id && message.senderId === senderId);
  return { message: requireFound(stored) };
};

export const socketHandlers = { 'message:send': { schema: newMessageSchema, handle: sendMessage } };
