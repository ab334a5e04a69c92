export const MIN_PLAYER_COUNT = 3;
export const MAX_PLAYER_COUNT = 12;
export const GROUP_LABELS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');
export const SPLIT_METHODS = ['level', 'mixed'];

/** Returns each number of leagues that `playerCount` players can form, ascending. */
export const listGroupCounts = (playerCount) =>
  GROUP_LABELS.map((_, index) => index + 1).filter(
    (count) => playerCount >= count * MIN_PLAYER_COUNT && playerCount <= count * MAX_PLAYER_COUNT,
  );

/**
 * Splits `players`, each with a `rating`, into groups whose sizes differ by at most one. "level"
 * puts the strongest together, and "mixed" seeds them in snake order (A, B, B, A, ...).
 */
export const splitPlayers = (players, groupCount, method) => {
  const getGroupIndex = (seed) => {
    if (method === 'level') return Math.floor((seed * groupCount) / players.length);
    const position = seed % (2 * groupCount);
    return Math.min(position, 2 * groupCount - 1 - position);
  };
  const seeded = [...players].sort((left, right) => right.rating - left.rating);
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    seeded.filter((_player, seed) => getGroupIndex(seed) === groupIndex),
  );
};
