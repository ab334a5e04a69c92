import { ids } from '@takkyu/core/common/fields.js';
import * as schemas from '@takkyu/core/leagues/schemas.js';
import { createMatch } from '../matches/service.js';
import * as service from './service.js';

const idParams = ids('id');

export const routes = (app, context) => {
  app.get('/leagues', { schema: { querystring: schemas.leagueQuerySchema } }, ({ userId, query }) =>
    service.listLeagues(context, userId, query),
  );

  app.post(
    '/leagues',
    { schema: { body: schemas.leagueRequestSchema } },
    async ({ userId, body }, reply) => {
      const create = body.players ? service.createLeague : service.createLeagues;
      return reply.code(201).send(await create(context, userId, body));
    },
  );

  app.get('/leagues/:id', { schema: { params: idParams } }, ({ userId, params }) =>
    service.getLeague(context, userId, params.id),
  );

  app.delete(
    '/leagues/:id',
    { schema: { params: idParams } },
    async ({ userId, params }, reply) => {
      await service.deleteLeague(context, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/matches',
    { schema: { body: schemas.matchRequestSchema } },
    async ({ userId, body }, reply) => {
      const create = body.leagueId ? service.createLeagueMatchFromSides : createMatch;
      return reply.code(201).send(await create(context, userId, body));
    },
  );

  app.post(
    '/leagues/:id/matches',
    { schema: { params: idParams, body: schemas.newLeagueMatchSchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await service.createLeagueMatch(context, userId, params.id, body)),
  );

  app.post(
    '/leagues/:id/forfeits',
    { schema: { params: idParams, body: schemas.newForfeitSchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await service.createForfeit(context, userId, params.id, body)),
  );

  app.delete(
    '/leagues/:id/forfeits/:forfeitId',
    { schema: { params: ids('id', 'forfeitId') } },
    async ({ userId, params }, reply) => {
      await service.deleteForfeit(context, userId, params.id, params.forfeitId);
      return reply.code(204).send();
    },
  );
};
