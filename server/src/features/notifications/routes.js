import { noticeKeysSchema, settingsChangesSchema } from '@takkyu/core/notifications/schemas.js';
import { getReminders } from './reminders.js';
import * as service from './service.js';

export const routes = (app, context) => {
  app.get('/notices', ({ userId }) => service.listNotices(context, userId));

  app.post(
    '/notices/read',
    { schema: { body: noticeKeysSchema } },
    async ({ userId, body }, reply) => {
      await service.markNoticesRead(context, userId, body);
      return reply.code(204).send();
    },
  );

  app.get('/me/reminders', ({ userId }) => getReminders(context, userId));

  app.get('/me/notification-settings', ({ userId }) => service.getSettings(context, userId));

  app.patch(
    '/me/notification-settings',
    { schema: { body: settingsChangesSchema } },
    ({ userId, body }) => service.updateSettings(context, userId, body),
  );
};
