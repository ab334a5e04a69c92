/** A player is a member, `{userId}`, or a guest, `{guestName, playStyle}`. */
import { normalizeWidth, removeWhitespace } from '../common/text.js';

export const SIDE_SIZES = { singles: 1, doubles: 2 };
export const MATCH_FORMATS = Object.keys(SIDE_SIZES);
export const SIDES = ['A', 'B'];
export const SIDE_FIELDS = { A: 'sideA', B: 'sideB' };
export const OPPOSITE_SIDES = { A: 'B', B: 'A' };

export const isGuest = (player) => !player.userId;

export const listPlayers = ({ sideA, sideB }) => [...sideA, ...sideB];

/** Folds width, case and spacing, so that `山田 太郎` equals `山田太郎`. */
export const normalizePlayerName = (name) => removeWhitespace(normalizeWidth(name)).toLowerCase();

export const getPlayerKey = ({ userId, guestName }) =>
  userId ?? `guest:${normalizePlayerName(guestName)}`;

/** Keeps the first occurrence of each player. */
export const removeDuplicatePlayers = (players) => {
  const playersByKey = new Map();
  for (const player of players) {
    const key = getPlayerKey(player);
    if (!playersByKey.has(key)) playersByKey.set(key, player);
  }
  return Array.from(playersByKey.values());
};
