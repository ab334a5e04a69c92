/** A player is a member, `{userId}`, or a guest, `{guestName, playStyle}`. */
import { foldName } from '../common/text.js';

export const SIDE_SIZES = { singles: 1, doubles: 2 };
export const MATCH_FORMATS = Object.keys(SIDE_SIZES);
export const SIDES = ['A', 'B'];
export const SIDE_FIELDS = { A: 'sideA', B: 'sideB' };
export const OPPOSITE_SIDES = { A: 'B', B: 'A' };

export const isGuest = (player) => !player.userId;

export const listPlayers = ({ sideA, sideB }) => [...sideA, ...sideB];

export const getPlayerKey = ({ userId, guestName }) => userId ?? `guest:${foldName(guestName)}`;

/** Keeps the first occurrence of each player. */
export const removeDuplicatePlayers = (players) => {
  const playersByKey = new Map();
  for (const player of players) {
    const key = getPlayerKey(player);
    if (!playersByKey.has(key)) playersByKey.set(key, player);
  }
  return Array.from(playersByKey.values());
};
