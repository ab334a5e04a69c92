/**
 * A pairing is `{indexA, indexB}`, two indexes into a league's players. Both sequences below fix
 * the last player and rotate the others, and keep each player's matches as far apart as possible.
 */

const listIndexes = (length) => Array.from({ length }, (_, index) => index);

/** The circle method, for an even `playerCount`. */
const listCirclePairs = (playerCount) => {
  const circleSize = playerCount - 1;
  return listIndexes(circleSize).flatMap((start) =>
    listIndexes(playerCount / 2).map((offset) => [
      offset === 0 ? circleSize : (start + offset) % circleSize,
      (start - offset + circleSize) % circleSize,
    ]),
  );
};

/** Every second edge of each of Walecki's Hamiltonian cycles, for an odd `playerCount`. */
const listWaleckiPairs = (playerCount) => {
  const circleSize = playerCount - 1;
  return listIndexes(circleSize / 2).flatMap((start) => {
    const offsets = listIndexes(circleSize).map((step) =>
      step % 2 === 1 ? (step + 1) / 2 : -step / 2,
    );
    const cycle = [
      circleSize,
      ...offsets.map((offset) => (start + offset + circleSize) % circleSize),
    ];
    return listIndexes(playerCount).map((step) => [
      cycle[(2 * step) % playerCount],
      cycle[(2 * step + 1) % playerCount],
    ]);
  });
};

export const countPairings = (playerCount) => (playerCount * (playerCount - 1)) / 2;

export const getMaxTableCount = (playerCount) => Math.floor(playerCount / 2);

/** Returns the rounds in order. A round lists one pairing per table in use. */
export const listRounds = (playerCount, tableCount) => {
  const pairs =
    playerCount % 2 === 0 ? listCirclePairs(playerCount) : listWaleckiPairs(playerCount);
  const pairings = pairs.map((pair) => ({ indexA: Math.min(...pair), indexB: Math.max(...pair) }));
  const roundSize = Math.min(tableCount, getMaxTableCount(playerCount));
  return listIndexes(Math.ceil(pairings.length / roundSize)).map((roundIndex) =>
    pairings.slice(roundIndex * roundSize, (roundIndex + 1) * roundSize),
  );
};
