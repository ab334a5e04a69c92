import { ids } from '@takkyu/core/common/fields.js';
import * as schemas from '@takkyu/core/matches/schemas.js';
import * as service from './service.js';
import * as statistics from './statistics.js';

const idParams = ids('id');

/** POST /matches takes a `leagueId`, so the leagues feature registers it. */
export const routes = (app, context) => {
  app.get('/matches', { schema: { querystring: schemas.matchQuerySchema } }, ({ userId, query }) =>
    service.listMatches(context, userId, query),
  );

  app.get('/matches/:id', { schema: { params: idParams } }, ({ userId, params }) =>
    service.getMatch(context, userId, params.id),
  );

  app.patch(
    '/matches/:id',
    { schema: { params: idParams, body: schemas.matchChangesSchema } },
    ({ userId, params, body }) => service.updateMatch(context, userId, params.id, body),
  );

  app.delete(
    '/matches/:id',
    { schema: { params: idParams } },
    async ({ userId, params }, reply) => {
      await service.deleteMatch(context, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/recent-players',
    { schema: { querystring: schemas.teamQuerySchema } },
    ({ userId, query }) => service.listRecentPlayers(context, userId, query),
  );

  app.get(
    '/teams/:id/rankings',
    { schema: { params: idParams, querystring: schemas.rankingQuerySchema } },
    ({ userId, params, query }) => statistics.getRankings(context, userId, params.id, query),
  );

  app.get(
    '/players/:userId/record',
    { schema: { params: ids('userId'), querystring: schemas.teamQuerySchema } },
    ({ userId, params, query }) => statistics.getRecord(context, userId, params.userId, query),
  );
};
