import { randomInt, randomUUID } from 'node:crypto';
import { requireFound } from '@takkyu/core/common/errors.js';
import { teamErrors } from '@takkyu/core/teams/errors.js';
import { newInvite } from '@takkyu/core/teams/invites.js';
import { assertMembershipLimits } from '@takkyu/core/teams/limits.js';
import { assertAnotherAdmin, isAdmin, isMember } from '@takkyu/core/teams/roles.js';
import {
  isSameTeamName,
  joinSchema,
  newTeamSchema,
  roleChangeSchema,
  teamChangesSchema,
  teamDeletionSchema,
} from '@takkyu/core/teams/schemas.js';
import { toSinglePage } from '../../../server/src/platform/pagination.js';
import { findRole, listMembers, listTeams, requireTeam } from './memberships.js';
import { createOnce, listRows } from './store.js';

const NO_INVITE = { inviteCode: null, inviteExpiresAt: null };

const getValidInvite = ({ invite }, clock) =>
  Date.parse(invite.inviteExpiresAt) > clock.now() ? invite : NO_INVITE;

const serializeTeam = ({ store, clock }, userId, teamId) => {
  const team = requireTeam(store, userId, teamId, isMember);
  const { id, name, region, calendarId, createdBy, createdAt } = team;
  const role = findRole(store, userId, id);
  return {
    id,
    name,
    color: store.calendars.get(calendarId).color,
    region,
    calendarId,
    role,
    createdBy,
    createdAt,
    ...(isAdmin(role) ? getValidInvite(team, clock) : NO_INVITE),
    memberCount: listMembers(store, id).length,
  };
};

const admitMember = ({ store, clock }, team, userId, role) => {
  const previous = team.memberships.get(userId);
  if (previous?.isActive) return;
  assertMembershipLimits({
    memberCount: listRows(team.memberships).filter(({ isActive }) => isActive).length + 1,
    teamCount: listTeams(store, userId).length + 1,
  });
  const joinedAt = previous?.joinedAt ?? clock.now().toISOString();
  team.memberships.set(userId, { userId, role, joinedAt, isActive: true });
};

const listOwnTeams = (context, { userId }) => {
  const teams = listTeams(context.store, userId);
  return toSinglePage(teams.map(({ id }) => serializeTeam(context, userId, id)));
};

const getTeam = (context, { userId, params }) => serializeTeam(context, userId, params.id);

const createTeam = (context, { userId, body }) => {
  const { store, clock, live } = context;
  const teamId = createOnce(store, body.id, (id) => {
    const calendar = { id: randomUUID(), userId: null, teamId: id, color: body.color };
    const team = {
      id,
      name: body.name,
      region: body.region,
      calendarId: calendar.id,
      createdBy: userId,
      createdAt: clock.now().toISOString(),
      invite: NO_INVITE,
      memberships: new Map(),
    };
    admitMember(context, team, userId, 'admin');
    store.teams.set(id, team);
    store.calendars.set(calendar.id, calendar);
    live.notifyTeam(id, 'teams', id);
  });
  return serializeTeam(context, userId, teamId);
};

const updateTeam = (context, { userId, params, body: { color, ...changes } }) => {
  const team = Object.assign(requireTeam(context.store, userId, params.id, isAdmin), changes);
  if (color) context.store.calendars.get(team.calendarId).color = color;
  context.live.notifyTeam(team.id, 'teams', team.id);
  return serializeTeam(context, userId, team.id);
};

const deleteTeam = ({ store, live }, { userId, params, body }) => {
  const team = requireTeam(store, userId, params.id, isAdmin);
  if (!isSameTeamName(body.name, team.name)) throw teamErrors.wrongTeamName();
  const members = listMembers(store, team.id);
  store.teams.delete(team.id);
  store.calendars.delete(team.calendarId);
  for (const member of members) live.notifyUser(member.userId, 'teams', team.id);
};

const replaceInvite = ({ store, live }, { userId, params }, invite) => {
  requireTeam(store, userId, params.id, isAdmin).invite = invite;
  live.notifyTeam(params.id, 'teams', params.id);
};

const createInvite = (context, request) => {
  const invite = newInvite(randomInt, context.clock.now());
  replaceInvite(context, request, invite);
  return invite;
};

const revokeInvite = (context, request) => replaceInvite(context, request, NO_INVITE);

const joinTeam = (context, { userId, body: { code } }) => {
  const { store, clock, live } = context;
  const team = listRows(store.teams).find((row) => getValidInvite(row, clock).inviteCode === code);
  if (!team || team.memberships.get(userId)?.barredInviteCode === code) {
    throw teamErrors.inviteInvalid();
  }
  admitMember(context, team, userId, 'member');
  live.notifyTeam(team.id, 'teams', team.id);
  return serializeTeam(context, userId, team.id);
};

const listTeamMembers = ({ store }, { userId, params }) =>
  toSinglePage(listMembers(store, requireTeam(store, userId, params.id, isMember).id));

const changeRole = ({ store, live }, { userId, params, body: { role } }) => {
  const team = requireTeam(store, userId, params.id, isAdmin);
  const members = listMembers(store, team.id);
  const member = requireFound(members.find((row) => row.userId === params.userId));
  if (!isAdmin(role)) assertAnotherAdmin(members, member.userId);
  team.memberships.get(member.userId).role = role;
  live.notifyTeam(team.id, 'teams', team.id);
  return { ...member, role };
};

const removeMember = ({ store, live }, { userId, params }) => {
  const isLeaving = params.userId === userId;
  const team = requireTeam(store, userId, params.id, isLeaving ? isMember : isAdmin);
  assertAnotherAdmin(listMembers(store, team.id), params.userId);
  requireFound(findRole(store, params.userId, team.id));
  Object.assign(team.memberships.get(params.userId), {
    isActive: false,
    barredInviteCode: isLeaving ? null : team.invite.inviteCode,
  });
  live.notifyUser(params.userId, 'teams', team.id);
  live.notifyTeam(team.id, 'teams', team.id);
};

export const teamsRoutes = {
  'GET /teams': { handle: listOwnTeams },
  'POST /teams': { handle: createTeam, bodySchema: newTeamSchema, status: 201 },
  'POST /teams/join': { handle: joinTeam, bodySchema: joinSchema },
  'GET /teams/:id': { handle: getTeam },
  'PATCH /teams/:id': { handle: updateTeam, bodySchema: teamChangesSchema },
  'DELETE /teams/:id': { handle: deleteTeam, bodySchema: teamDeletionSchema },
  'POST /teams/:id/invite': { handle: createInvite, status: 201 },
  'DELETE /teams/:id/invite': { handle: revokeInvite },
  'GET /teams/:id/members': { handle: listTeamMembers },
  'PATCH /teams/:id/members/:userId': { handle: changeRole, bodySchema: roleChangeSchema },
  'DELETE /teams/:id/members/:userId': { handle: removeMember },
};
