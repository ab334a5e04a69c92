import { requireFound } from '@takkyu/core/common/errors.js';
import { assertNotSelf, REPORTED_MESSAGE_COUNT } from '@takkyu/core/messages/rules.js';
import {
  messageQuerySchema,
  newReportSchema,
  pageQuerySchema,
  seqSchema,
} from '@takkyu/core/messages/schemas.js';
import { findConversation, playerRoutes, requirePlayer } from './players.js';
import { createOnce, listRows, paginateRows, sortRows } from './store.js';

const toConversationRow = (store, userId, { id, readSeqs, messages }) => {
  const playerId = Object.keys(readSeqs).find((memberId) => memberId !== userId);
  const { displayName, photoUrl } = store.users.get(playerId);
  const readSeq = readSeqs[userId];
  const lastMessage = messages.at(-1);
  return {
    id,
    memberIds: [userId, playerId],
    player: { id: playerId, displayName, photoUrl },
    revision: 0,
    lastSeq: lastMessage.seq,
    readSeq,
    unread: messages.filter(({ senderId, seq }) => senderId === playerId && seq > readSeq).length,
    lastMessageAt: lastMessage.sentAt,
    lastMessageText: lastMessage.text,
    lastSenderId: lastMessage.senderId,
  };
};

const listOwnConversations = (store, userId) =>
  listRows(store.conversations).filter(({ readSeqs }) => userId in readSeqs);

const requireConversation = (store, userId, conversationId) =>
  requireFound(listOwnConversations(store, userId).find(({ id }) => id === conversationId));

const listConversations = ({ store }, { userId, query }) => {
  const rows = listOwnConversations(store, userId).map((row) =>
    toConversationRow(store, userId, row),
  );
  return {
    ...paginateRows(sortRows(rows, 'lastMessageAt', 'id').toReversed(), query),
    unreadTotal: rows.reduce((total, { unread }) => total + unread, 0),
  };
};

const paginateMessages = (messages, { after, before = Infinity, ...page }) => {
  if (after !== undefined)
    return paginateRows(
      messages.filter(({ seq }) => seq > after),
      page,
    );
  const { items, next } = paginateRows(
    messages.filter(({ seq }) => seq < before).toReversed(),
    page,
  );
  return { items: items.toReversed(), next };
};

const listMessages = ({ store }, { userId, params, query }) =>
  paginateMessages(requireConversation(store, userId, params.id).messages, query);

const getThread = ({ store }, { userId, params, query }) => {
  const conversation = findConversation(store, userId, params.userId);
  return {
    player: requirePlayer(store, userId, params.userId),
    conversation: conversation ? toConversationRow(store, userId, conversation) : null,
    messages: paginateMessages(conversation?.messages ?? [], query),
  };
};

const markRead = ({ store, live }, { userId, params, body }) => {
  const { readSeqs, messages } = requireConversation(store, userId, params.id);
  readSeqs[userId] = Math.max(readSeqs[userId], Math.min(body.seq, messages.at(-1).seq));
  const marker = { conversationId: params.id, seq: readSeqs[userId] };
  live.emitToUser(userId, 'read:update', marker);
  return marker;
};

const createReport = ({ store, clock }, { userId, body }) => {
  assertNotSelf(userId, body.userId);
  const profile = requirePlayer(store, userId, body.userId);
  const conversation = findConversation(store, userId, body.userId);
  const messages = conversation?.messages.slice(-REPORTED_MESSAGE_COUNT) ?? [];
  const createdAt = clock.now().toISOString();
  const reportId = createOnce(store, body.id, (id) =>
    store.reports.set(id, { ...body, id, reporterId: userId, profile, messages, createdAt }),
  );
  const { reporterId, ...report } = requireFound(store.reports.get(reportId));
  requireFound(reporterId === userId);
  return report;
};

export const messagesRoutes = {
  ...playerRoutes,
  'GET /players/:userId/thread': { handle: getThread, querySchema: pageQuerySchema },
  'GET /conversations': { handle: listConversations, querySchema: pageQuerySchema },
  'GET /conversations/:id/messages': { handle: listMessages, querySchema: messageQuerySchema },
  'PUT /conversations/:id/read': { handle: markRead, bodySchema: seqSchema },
  'POST /reports': { handle: createReport, bodySchema: newReportSchema, status: 201 },
};
