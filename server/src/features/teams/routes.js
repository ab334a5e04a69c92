import { ids } from '@takkyu/core/common/fields.js';
import {
  joinSchema,
  memberNameSchema,
  newMembersSchema,
  newTeamSchema,
  roleChangeSchema,
  teamChangesSchema,
  teamDeletionSchema,
} from '@takkyu/core/teams/schemas.js';
import * as invites from './invites.js';
import * as members from './members.js';
import { addMembers, renameMember } from './membersWithoutAccounts.js';
import * as service from './service.js';

const idParams = ids('id');
const memberParams = ids('id', 'userId');

export const routes = (app, context) => {
  app.get('/teams', ({ userId }) => service.listTeams(context, userId));

  app.post('/teams', { schema: { body: newTeamSchema } }, async ({ userId, body }, reply) =>
    reply.code(201).send(await service.createTeam(context, userId, body)),
  );

  app.get('/teams/:id', { schema: { params: idParams } }, ({ userId, params }) =>
    service.getTeam(context, userId, params.id),
  );

  app.patch(
    '/teams/:id',
    { schema: { params: idParams, body: teamChangesSchema } },
    ({ userId, params, body }) => service.updateTeam(context, userId, params.id, body),
  );

  app.delete(
    '/teams/:id',
    { schema: { params: idParams, body: teamDeletionSchema } },
    async ({ userId, params, body }, reply) => {
      await service.deleteTeam(context, userId, params.id, body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/teams/:id/invite',
    { schema: { params: idParams } },
    async ({ userId, params }, reply) =>
      reply.code(201).send(await invites.createInvite(context, userId, params.id)),
  );

  app.delete(
    '/teams/:id/invite',
    { schema: { params: idParams } },
    async ({ userId, params }, reply) => {
      await invites.revokeInvite(context, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.post('/teams/join', { schema: { body: joinSchema } }, ({ userId, body }) =>
    invites.joinTeam(context, userId, body),
  );

  app.get('/teams/:id/members', { schema: { params: idParams } }, ({ userId, params }) =>
    members.listMembers(context, userId, params.id),
  );

  app.post(
    '/teams/:id/members',
    { schema: { params: idParams, body: newMembersSchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await addMembers(context, userId, params.id, body)),
  );

  app.put(
    '/teams/:id/members/:userId/name',
    { schema: { params: memberParams, body: memberNameSchema } },
    ({ userId, params, body }) => renameMember(context, userId, params.id, params.userId, body),
  );

  app.patch(
    '/teams/:id/members/:userId',
    { schema: { params: memberParams, body: roleChangeSchema } },
    ({ userId, params, body }) =>
      members.changeRole(context, userId, params.id, params.userId, body),
  );

  app.delete(
    '/teams/:id/members/:userId',
    { schema: { params: memberParams } },
    async ({ userId, params }, reply) => {
      await members.removeMember(context, userId, params.id, params.userId);
      return reply.code(204).send();
    },
  );
};
