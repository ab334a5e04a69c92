import { requireFound } from '@takkyu/core/common/errors.js';
import { teamErrors } from '@takkyu/core/teams/errors.js';
import { isAdmin } from '@takkyu/core/teams/roles.js';
import { isSameTeamName } from '@takkyu/core/teams/schemas.js';
import { createOnce } from '../../platform/createOnce.js';
import { toSinglePage } from '../../platform/pagination.js';
import { lockUser } from '../profile/queries.js';
import { runTeamWrite } from './access.js';
import { admitMember, notifyMemberJoined } from './members.js';
import * as queries from './queries.js';

export const listTeams = async ({ db, clock }, userId) =>
  toSinglePage(await queries.listTeams(db, userId, clock.now()));

export const getTeam = async ({ db, clock }, userId, teamId) =>
  requireFound(await queries.findTeam(db, userId, teamId, clock.now()));

export const createTeam = async (context, userId, input) => {
  const now = context.clock.now();
  const teamId = await createOnce(context.db, input.id, async (tx, id) => {
    // Before the insert: once its foreign key locks the row, lockUser would bypass the lock queue.
    await lockUser(tx, userId);
    await queries.insertTeam(tx, { ...input, id }, userId, now);
    await admitMember(tx, { teamId: id, userId, role: 'admin' }, now);
  });
  const team = await getTeam(context, userId, teamId);
  notifyMemberJoined(context, userId, teamId);
  return team;
};

export const updateTeam = async (context, userId, teamId, changes) => {
  const { db, clock, live } = context;
  await runTeamWrite(db, userId, teamId, isAdmin, async (tx) => {
    const team = await queries.findTeam(tx, userId, teamId, clock.now());
    await queries.updateTeam(tx, { ...team, ...changes });
  });
  live.notifyTeam(teamId, 'teams', teamId);
  return getTeam(context, userId, teamId);
};

export const deleteTeam = async ({ db, clock, live }, userId, teamId, { name }) => {
  await runTeamWrite(db, userId, teamId, isAdmin, async (tx) => {
    const team = await queries.findTeam(tx, userId, teamId, clock.now());
    if (!isSameTeamName(name, team.name)) throw teamErrors.wrongTeamName();
    await queries.deleteTeams(tx, [teamId]);
  });
  live.notifyTeam(teamId, 'teams', teamId);
};
