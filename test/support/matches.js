/** Parses scores such as "11-7 9-11" into games. */
export const parseGames = (scores) =>
  scores.split(' ').map((score) => {
    const [a, b] = score.split('-').map(Number);
    return { a, b };
  });

export const CHOPPER = { guestName: 'Jun Hara', playStyle: 'shakehand_cut' };

const toPlayer = (player) => (player.id ? { userId: player.id } : player);

/** Builds the body of POST /matches, which side A wins 3–0. A player is a test user or a guest. */
export const buildMatchInput = (sideA, sideB, overrides) => ({
  date: '2027-01-07',
  format: sideA.length === 1 ? 'singles' : 'doubles',
  sideA: sideA.map(toPlayer),
  sideB: sideB.map(toPlayer),
  games: parseGames('11-7 11-9 11-5'),
  ...overrides,
});

/** Creates a club whose `recordMatch(sideA, sideB, overrides)` posts as its plain member. */
export const createMatchClub = async (server) => {
  const club = await server.createClub();
  const teamId = club.team.id;
  return {
    ...club,
    rankingsPath: `/teams/${teamId}/rankings`,
    matchesPath: `/matches?teamId=${teamId}`,
    recordMatch: (sideA, sideB, overrides) =>
      club.member.post('/matches', buildMatchInput(sideA, sideB, { teamId, ...overrides })),
  };
};
