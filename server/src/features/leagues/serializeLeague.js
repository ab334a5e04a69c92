import { listStandings } from '@takkyu/core/leagues/standings.js';

/** Omits `seq`, which only cursors carry. */
export const serializeLeague = ({ seq, ...league }) => league;

export const serializeLeagueWithStandings = (league) => ({
  ...serializeLeague(league),
  standings: listStandings(league).map((row) => ({
    ...row,
    player: league.players[row.playerIndex],
  })),
});
