import { getMatchWinner } from '@takkyu/core/matches/games.js';

/** Adds the derived fields to a stored match, and omits `seq`, which only cursors carry. */
export const serializeMatch = ({ seq, ...match }) => ({
  ...match,
  ownerId: match.recordedBy,
  winner: getMatchWinner(match.games),
});
