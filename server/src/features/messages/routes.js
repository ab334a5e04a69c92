import { ids } from '@takkyu/core/common/fields.js';
import {
  messageQuerySchema,
  newReportSchema,
  pageQuerySchema,
  playerQuerySchema,
  seqSchema,
} from '@takkyu/core/messages/schemas.js';
import * as players from './players.js';
import { createReport } from './reports.js';
import * as service from './service.js';

const idParams = ids('id');
const playerParams = ids('userId');

export const routes = (app, context) => {
  app.get('/conversations', { schema: { querystring: pageQuerySchema } }, ({ userId, query }) =>
    service.listConversations(context, userId, query),
  );

  app.get(
    '/conversations/:id/messages',
    { schema: { params: idParams, querystring: messageQuerySchema } },
    ({ userId, params, query }) => service.listMessages(context, userId, params.id, query),
  );

  app.put(
    '/conversations/:id/read',
    { schema: { params: idParams, body: seqSchema } },
    ({ userId, params, body }) => service.markRead(context, userId, params.id, body),
  );

  app.get('/players', { schema: { querystring: playerQuerySchema } }, ({ userId, query }) =>
    players.searchPlayers(context, userId, query),
  );

  app.get('/players/:userId', { schema: { params: playerParams } }, ({ userId, params }) =>
    players.getPlayer(context, userId, params.userId),
  );

  app.get(
    '/players/:userId/thread',
    { schema: { params: playerParams, querystring: pageQuerySchema } },
    ({ userId, params, query }) => service.getThread(context, userId, params.userId, query),
  );

  app.get('/blocks', { schema: { querystring: pageQuerySchema } }, ({ userId, query }) =>
    players.listBlockedPlayers(context, userId, query),
  );

  app.put(
    '/blocks/:userId',
    { schema: { params: playerParams } },
    async ({ userId, params }, reply) => {
      await players.blockPlayer(context, userId, params.userId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { params: playerParams } },
    async ({ userId, params }, reply) => {
      await players.unblockPlayer(context, userId, params.userId);
      return reply.code(204).send();
    },
  );

  app.post('/reports', { schema: { body: newReportSchema } }, async ({ userId, body }, reply) =>
    reply.code(201).send(await createReport(context, userId, body)),
  );
};
