import { accountDeletionSchema, memberLinkSchema } from '@takkyu/core/account/schemas.js';
import { ids } from '@takkyu/core/common/fields.js';
import { exportAccount } from './dataExport.js';
import { deleteAccount } from './deletion.js';
import { linkMember } from './linking.js';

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

  app.post(
    '/teams/:id/members/:userId/link',
    { schema: { params: ids('id', 'userId'), body: memberLinkSchema } },
    async ({ userId, params, body }, reply) => {
      await linkMember(context, userId, params.id, params.userId, body);
      return reply.code(204).send();
    },
  );
};
