/**
 * The order of serving and receiving, by ITTF law 2.13. A slot is `{side, index}`. A rotation is
 * four slots, each of which serves to the next. In singles every index is 0.
 */
import { OPPOSITE_SIDES } from '../matches/players.js';
import { getScore } from './score.js';

const SERVES_PER_TURN = 2;
const DEUCE_RALLY_COUNT = 20;

const getPartner = ({ side, index }) => ({ side, index: 1 - index });

const buildRotation = (server, receiver) => [
  server,
  receiver,
  getPartner(server),
  getPartner(receiver),
];

const countServiceChanges = (rallyCount) =>
  Math.floor(Math.min(rallyCount, DEUCE_RALLY_COUNT) / SERVES_PER_TURN) +
  Math.max(0, rallyCount - DEUCE_RALLY_COUNT);

const getTurn = (rotation, rallyCount) => {
  const changeCount = countServiceChanges(rallyCount);
  return {
    server: rotation[changeCount % rotation.length],
    receiver: rotation[(changeCount + 1) % rotation.length],
  };
};

const getOpeningRotation = (board, gameIndex) => {
  const side =
    gameIndex % 2 === 0 ? board.firstServingSide : OPPOSITE_SIDES[board.firstServingSide];
  const server = { side, index: board.serverIndexes[gameIndex] ?? 0 };
  if (gameIndex === 0) {
    return buildRotation(server, { side: OPPOSITE_SIDES[side], index: board.receiverIndex });
  }
  const previous = getOpeningRotation(board, gameIndex - 1);
  const position = previous.findIndex((slot) => slot.side === side && slot.index === server.index);
  return buildRotation(server, previous.at(position - 1));
};

const swapReceivers = (rotation, rallyCount) => {
  const { receiver } = getTurn(rotation, rallyCount);
  return rotation.map((slot) => (slot.side === receiver.side ? getPartner(slot) : slot));
};

/** Returns the `server` and `receiver` slots of the next rally. */
export const getService = (board, format) => {
  const { gameIndex, points, endChangeRallyCount } = getScore(board);
  let rotation = getOpeningRotation(board, gameIndex);
  if (endChangeRallyCount !== null) rotation = swapReceivers(rotation, endChangeRallyCount);
  if (format === 'singles') rotation = rotation.map(({ side }) => ({ side, index: 0 }));
  return getTurn(rotation, points.a + points.b);
};

/** Sets the current game's first server. Only the first game's serving side is a choice. */
export const chooseServer = (board, { side, index }) => {
  const { gameIndex } = getScore(board);
  return {
    ...board,
    firstServingSide: gameIndex === 0 ? side : board.firstServingSide,
    serverIndexes: { ...board.serverIndexes, [gameIndex]: index },
  };
};
