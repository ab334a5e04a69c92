import { createMatchClub, parseGames } from './matches.js';

/** Builds the body of POST /leagues for one league of `users`. */
export const buildLeaguesInput = (team, users, overrides) => ({
  teamId: team.id,
  date: '2027-01-07',
  bestOf: 1,
  tableCount: 1,
  groups: [users.map(({ id }) => ({ userId: id }))],
  ...overrides,
});

/** Builds the body of POST /leagues/:id/matches. */
export const buildLeagueMatch = (indexA, indexB, scores = '11-7') => ({
  indexA,
  indexB,
  date: '2027-01-07',
  games: parseGames(scores),
});

/** Creates a club with a league of Aoi, Kenji and Mei, in that order, started by Mei. */
export const createLeagueClub = async (server, overrides) => {
  const club = await createMatchClub(server);
  const input = buildLeaguesInput(club.team, [club.admin, club.treasurer, club.member], overrides);
  const [league] = (await club.member.post('/leagues', input)).items;
  return { ...club, input, league, leaguePath: `/leagues/${league.id}` };
};
