import { accountDeletionSchema } from '@takkyu/core/account/schemas.js';
import { exportAccount } from './dataExport.js';
import { deleteAccount } from './deletion.js';

export const routes = (app, context) => {
  app.delete(
    '/me',
    { schema: { body: accountDeletionSchema } },
    async ({ userId, body }, reply) => {
      await deleteAccount(context, userId, body);
      return reply.code(204).send();
    },
  );

  app.get('/me/export', ({ userId }) => exportAccount(context, userId));
};
