import { useQuery } from '@tanstack/react-query';
import * as teamsApi from '../../api/teams';
import { useApi } from '../../services/context';
import { matchAreas } from '../../services/invalidation';
import { useApiMutation } from '../../services/useApiMutation';

export const TEAMS_QUERY_KEY = ['teams'];

export const getTeamsQuery = (api) => ({
  queryKey: TEAMS_QUERY_KEY,
  queryFn: () => teamsApi.listTeams(api),
  meta: { isAffectedBy: matchAreas('teams') },
});

const getMembersKey = (teamId) => ['members', teamId];

export const getMembersQuery = (api, teamId) => ({
  queryKey: getMembersKey(teamId),
  queryFn: () => teamsApi.listMembers(api, teamId),
  meta: { isAffectedBy: matchAreas('teams', 'profile') },
});

export const useTeams = () => useQuery(getTeamsQuery(useApi()));

/** `data` is null if the user is not a member of `teamId`. */
export const useTeam = (teamId) =>
  useQuery({
    ...getTeamsQuery(useApi()),
    select: (teams) => teams.find(({ id }) => id === teamId) ?? null,
  });

export const useMembers = (teamId) =>
  useQuery({ ...getMembersQuery(useApi(), teamId), enabled: Boolean(teamId) });

/** `updateTeams(teams, result, input)` returns the cached team list after the mutation. */
const useTeamMutation = (request, updateTeams = (teams) => teams) =>
  useApiMutation(request, {
    updateCache: (queryClient, result, input) =>
      queryClient.setQueryData(
        TEAMS_QUERY_KEY,
        (teams) => teams && updateTeams(teams, result, input),
      ),
    getChange: () => ({ area: 'teams' }),
  });

const mergeTeam = (teams, teamId, changes) =>
  teams.map((team) => (team.id === teamId ? { ...team, ...changes } : team));

const omitTeam = (teams, teamId) => teams.filter(({ id }) => id !== teamId);

const appendTeam = (teams, team) => [...omitTeam(teams, team.id), team];

export const useCreateTeam = () => useTeamMutation(teamsApi.createTeam, appendTeam);

export const useJoinTeam = () => useTeamMutation(teamsApi.joinTeam, appendTeam);

export const useUpdateTeam = () =>
  useTeamMutation(teamsApi.updateTeam, (teams, team) => mergeTeam(teams, team.id, team));

export const useDeleteTeam = () =>
  useTeamMutation(teamsApi.deleteTeam, (teams, _result, { id }) => omitTeam(teams, id));

export const useLeaveTeam = () =>
  useTeamMutation(teamsApi.removeMember, (teams, _result, { teamId }) => omitTeam(teams, teamId));

export const useCreateInvite = () =>
  useTeamMutation(teamsApi.createInvite, (teams, invite, teamId) =>
    mergeTeam(teams, teamId, invite),
  );

export const useRevokeInvite = () =>
  useTeamMutation(teamsApi.revokeInvite, (teams, _result, teamId) =>
    mergeTeam(teams, teamId, { inviteCode: null, inviteExpiresAt: null }),
  );

/** `updateMembers(members, result, input)` returns the cached members of `input.teamId`. */
const useMemberMutation = (request, updateMembers) =>
  useApiMutation(request, {
    updateCache: (queryClient, result, input) =>
      queryClient.setQueryData(
        getMembersKey(input.teamId),
        (members) => members && updateMembers(members, result, input),
      ),
    getChange: () => ({ area: 'teams' }),
  });

const upsertMembers = (members, changedMembers) =>
  Array.from(
    new Map([...members, ...changedMembers].map((member) => [member.userId, member])).values(),
  );

const upsertMember = (members, member) => upsertMembers(members, [member]);

export const useAddMembers = () => useMemberMutation(teamsApi.addMembers, upsertMembers);

export const useRenameMember = () => useMemberMutation(teamsApi.renameMember, upsertMember);

export const useChangeRole = () => useMemberMutation(teamsApi.changeRole, upsertMember);

/** A mutation whose `request` takes `input.userId` out of `input.teamId`. */
export const useMemberRemoval = (request) =>
  useMemberMutation(request, (members, _result, input) =>
    members.filter(({ userId }) => userId !== input.userId),
  );

export const useRemoveMember = () => useMemberRemoval(teamsApi.removeMember);
