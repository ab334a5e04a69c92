import { defineErrors } from '../common/ApiError.js';

export const MAX_MEMBERS = 500;
export const MAX_TEAMS = 50;

export const teamErrors = defineErrors({
  wrongTeamName: [400, 'Deleting a team takes its name.'],
  lastAdmin: [409, 'A team keeps at least one admin.'],
  memberHasAccount: [409, 'The operation applies only to a member without an account.'],
  memberHasNoAccount: [409, 'The operation applies only to a member with an account.'],
  memberNameTaken: [409, 'Another member of the team has this displayName.'],
  teamFull: [409, `A team has at most ${MAX_MEMBERS} members.`, { max: MAX_MEMBERS }],
  tooManyTeams: [409, `A person is in at most ${MAX_TEAMS} teams.`, { max: MAX_TEAMS }],
  inviteInvalid: [410, 'This invite is no longer valid'],
  tooManyInviteTries: [429, '10 wrong invite codes in 15 minutes. Try again later.'],
});
