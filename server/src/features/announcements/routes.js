import { newAnnouncementSchema } from '@takkyu/core/announcements/schemas.js';
import { ids } from '@takkyu/core/common/fields.js';
import * as service from './service.js';

const idParams = ids('id');

export const routes = (app, context) => {
  app.get('/me/announcements', ({ userId }) => service.listUnreadAnnouncements(context, userId));

  app.get('/teams/:id/announcements', { schema: { params: idParams } }, ({ userId, params }) =>
    service.listTeamAnnouncements(context, userId, params.id),
  );

  app.post(
    '/teams/:id/announcements',
    { schema: { params: idParams, body: newAnnouncementSchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await service.createAnnouncement(context, userId, params.id, body)),
  );

  app.delete(
    '/announcements/:id',
    { schema: { params: idParams } },
    async ({ userId, params }, reply) => {
      await service.deleteAnnouncement(context, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.put(
    '/announcements/:id/read',
    { schema: { params: idParams } },
    async ({ userId, params }, reply) => {
      await service.markAnnouncementRead(context, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.get('/announcements/:id/recipients', { schema: { params: idParams } }, ({ userId, params }) =>
    service.listRecipients(context, userId, params.id),
  );
};
