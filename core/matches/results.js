/** A result is what one match adds to one player's statistics. Every statistic sums results. */
import { countGamesWon, hasDecidingGame, isDeuceGame } from './games.js';
import { isGuest, OPPOSITE_SIDES, SIDE_FIELDS, SIDES } from './players.js';

const countOutcomes = (games, side) => {
  const opposite = OPPOSITE_SIDES[side];
  const gamesWon = countGamesWon(games);
  const deuceGamesWon = countGamesWon(games.filter(isDeuceGame));
  const gameDifference = gamesWon[side] - gamesWon[opposite];
  const wins = gameDifference > 0 ? 1 : 0;
  const losses = 1 - wins;
  return {
    wins,
    losses,
    gameDifference,
    deuceWins: deuceGamesWon[side],
    deuceLosses: deuceGamesWon[opposite],
    decidingWins: hasDecidingGame(games) ? wins : 0,
    decidingLosses: hasDecidingGame(games) ? losses : 0,
  };
};

/** Returns the part of the team's analysis that a side counts in, or null for a mixed line-up. */
const getBreakdown = (players, opponents) => {
  if (opponents.every(isGuest)) return 'outsiders';
  if ([...players, ...opponents].some(isGuest)) return null;
  return players.length === 1 ? 'styles' : 'pairs';
};

const getGuestStyle = (player) => (player && isGuest(player) ? player.playStyle : null);

/** Returns one result per player. A side counts once, so only its first member has a `breakdown`. */
export const listPlayerResults = (match) =>
  SIDES.flatMap((side) => {
    const players = match[SIDE_FIELDS[side]];
    const opponents = match[SIDE_FIELDS[OPPOSITE_SIDES[side]]];
    const singlesOpponent = match.format === 'singles' ? opponents[0] : null;
    const firstMember = players.find((player) => !isGuest(player));
    return players.map((player, sideIndex) => ({
      matchId: match.id,
      side,
      sideIndex,
      userId: player.userId,
      guestName: player.guestName,
      guestStyle: getGuestStyle(player),
      teamId: match.teamId,
      date: match.date,
      format: match.format,
      breakdown: player === firstMember ? getBreakdown(players, opponents) : null,
      partnerId: players.find((other) => other !== player)?.userId ?? null,
      opponentId: singlesOpponent?.userId ?? null,
      opponentGuestStyle: getGuestStyle(singlesOpponent),
      ...countOutcomes(match.games, side),
    }));
  });
