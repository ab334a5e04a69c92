import { requireFound } from '@takkyu/core/common/errors.js';
import { assertNotSelf } from '@takkyu/core/messages/rules.js';
import { pageQuerySchema, playerQuerySchema } from '@takkyu/core/messages/schemas.js';
import { buildSearchText, foldSearchText } from '@takkyu/core/profile/search.js';
import { findRole, listTeams } from './memberships.js';
import { listRows, paginateRows, sortRows } from './store.js';

const getBlockKey = (userId, playerId) => `${userId}/${playerId}`;

const hasBlocked = (store, userId, playerId) => store.blockKeys.has(getBlockKey(userId, playerId));

export const hasBlockBetween = (store, userId, playerId) =>
  hasBlocked(store, userId, playerId) || hasBlocked(store, playerId, userId);

export const areTeammates = (store, userId, playerId) =>
  listTeams(store, userId).some((team) => findRole(store, playerId, team.id));

export const findConversation = (store, userId, playerId) =>
  listRows(store.conversations).find(
    ({ readSeqs }) => userId !== playerId && userId in readSeqs && playerId in readSeqs,
  );

const toProfile = ({
  id,
  displayName,
  photoUrl,
  playStyle,
  equipment,
  racket,
  rubber,
  region,
  regionDetail,
}) => ({ id, displayName, photoUrl, playStyle, equipment, racket, rubber, region, regionDetail });

export const requirePlayer = (store, userId, playerId) => {
  const user = requireFound(store.users.get(playerId));
  requireFound(
    user.discoverable ||
      userId === playerId ||
      areTeammates(store, userId, playerId) ||
      findConversation(store, userId, playerId),
  );
  return {
    ...toProfile(user),
    hasAccount: store.passwordsByUserId.has(playerId),
    blocked: hasBlocked(store, userId, playerId),
  };
};

const listUsers = (store) => sortRows(listRows(store.users), 'displayName', 'id');

const searchPlayers = ({ store }, { userId, query }) => {
  const users = listUsers(store)
    .filter((user) => user.discoverable && user.displayName && user.id !== userId)
    .filter((user) => !hasBlockBetween(store, userId, user.id))
    .filter((user) =>
      ['region', 'playStyle'].every((key) => !query[key] || user[key] === query[key]),
    )
    .filter((user) => buildSearchText(user).includes(foldSearchText(query.q)));
  return paginateRows(users.map(toProfile), query);
};

const getPlayer = ({ store }, { userId, params }) => requirePlayer(store, userId, params.userId);

const listBlockedPlayers = ({ store }, { userId, query }) => {
  const players = listUsers(store)
    .filter(({ id }) => hasBlocked(store, userId, id))
    .map(({ id, displayName }) => ({ id, displayName }));
  return paginateRows(players, query);
};

const blockPlayer = ({ store, live }, { userId, params }) => {
  assertNotSelf(userId, params.userId);
  requirePlayer(store, userId, params.userId);
  store.blockKeys.add(getBlockKey(userId, params.userId));
  live.notifyUser(userId, 'blocks', params.userId);
};

const unblockPlayer = ({ store, live }, { userId, params }) => {
  store.blockKeys.delete(getBlockKey(userId, params.userId));
  live.notifyUser(userId, 'blocks', params.userId);
};

export const playerRoutes = {
  'GET /players': { handle: searchPlayers, querySchema: playerQuerySchema },
  'GET /players/:userId': { handle: getPlayer },
  'GET /blocks': { handle: listBlockedPlayers, querySchema: pageQuerySchema },
  'PUT /blocks/:userId': { handle: blockPlayer },
  'DELETE /blocks/:userId': { handle: unblockPlayer },
};
