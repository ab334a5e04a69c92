import { requireFound } from '@takkyu/core/common/errors.js';
import { id, record, required, text } from '@takkyu/core/common/fields.js';
import { assertNotSelf } from '@takkyu/core/messages/rules.js';
import { MAX_DISPLAY_NAME_LENGTH } from '@takkyu/core/profile/schemas.js';
import { foldSearchText } from '@takkyu/core/profile/search.js';
import { decodeCursor, toPage } from '../../platform/pagination.js';
import * as queries from './playerQueries.js';

const sortKeySchema = record({
  displayName: text(MAX_DISPLAY_NAME_LENGTH).defined(),
  id: required(id()),
});

export const searchPlayers = async ({ db }, userId, { region, playStyle, q, cursor, limit }) => {
  const filters = { region, playStyle, searchText: foldSearchText(q) };
  const page = { sortKey: decodeCursor(cursor, sortKeySchema), limit };
  return toPage(await queries.searchPlayers(db, userId, filters, page), limit, sortKeySchema);
};

export const getPlayer = async ({ db }, userId, playerId) =>
  requireFound(await queries.findPlayer(db, userId, playerId));

export const listBlockedPlayers = async ({ db }, userId, { cursor, limit }) => {
  const page = { sortKey: decodeCursor(cursor, sortKeySchema), limit };
  return toPage(await queries.listBlockedPlayers(db, userId, page), limit, sortKeySchema);
};

export const blockPlayer = async ({ db, live }, userId, playerId) => {
  assertNotSelf(userId, playerId);
  requireFound(await queries.findPlayer(db, userId, playerId));
  await queries.insertBlock(db, userId, playerId);
  live.notifyUser(userId, 'blocks', playerId);
};

export const unblockPlayer = async ({ db, live }, userId, playerId) => {
  await queries.deleteBlock(db, userId, playerId);
  live.notifyUser(userId, 'blocks', playerId);
};
