import { defineErrors } from '../common/ApiError.js';

export const accountErrors = defineErrors({
  handOverTeams: [409, 'The caller is the last admin of the teams in details.teams.'],
  sharedMatch: [409, 'Both members are players of the match details.matchId.'],
  sharedLeague: [409, 'Both members are players of the league details.leagueId.'],
});
