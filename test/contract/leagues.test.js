import { buildLeagueMatch, createLeagueClub } from '../support/leagues.js';
import { testParity } from './testContract.js';

testParity('POST /leagues with a name and players', async (backend) => {
  const { member, input } = await createLeagueClub(backend);
  const { groups, ...settings } = input;
  return member.post('/leagues', { ...settings, name: 'New Year Cup', players: groups[0] });
});

testParity('GET /leagues/:id with a match and a forfeit', async (backend) => {
  const { member, leaguePath } = await createLeagueClub(backend);
  await member.post(`${leaguePath}/matches`, buildLeagueMatch(0, 1));
  await member.post(`${leaguePath}/forfeits`, { indexA: 1, indexB: 2 });
  return member.get(leaguePath);
});

testParity('POST /matches with a leagueId', async (backend) => {
  const { admin, member, league, leaguePath, recordMatch } = await createLeagueClub(backend);
  await recordMatch([member], [admin], { leagueId: league.id });
  return member.get(leaguePath);
});
