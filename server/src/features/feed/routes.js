import { record, required, text } from '@takkyu/core/common/fields.js';
import * as service from './service.js';

const secretSchema = record({ secret: required(text(100)) });

export const routes = (app, context) => {
  app.get('/me/feed', ({ userId }) => service.getFeed(context, userId));

  app.post('/me/feed', async ({ userId }, reply) =>
    reply.code(201).send(await service.createFeed(context, userId)),
  );

  app.delete('/me/feed', async ({ userId }, reply) => {
    await service.revokeFeed(context, userId);
    return reply.code(204).send();
  });

  app.get(
    '/feeds/:secret/calendar.ics',
    { config: { public: true }, schema: { params: secretSchema } },
    async ({ params }, reply) => {
      const calendar = await service.renderFeed(context, params.secret);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('cache-control', 'private, no-cache')
        .send(calendar);
    },
  );
};
