import multipart from '@fastify/multipart';
import { ids } from '@takkyu/core/common/fields.js';
import { PHOTO_LIMITS, profileErrors } from '@takkyu/core/profile/errors.js';
import { profileRequestSchema } from '@takkyu/core/profile/schemas.js';
import * as service from './service.js';

const readUpload = async (request) => {
  try {
    return await (await request.file()).toBuffer();
  } catch ({ code }) {
    const isTooLarge = code === 'FST_REQ_FILE_TOO_LARGE';
    throw isTooLarge ? profileErrors.photoTooLarge() : profileErrors.notAPhoto();
  }
};

export const routes = (app, context) => {
  app.register(multipart, { limits: { parts: 1, fileSize: PHOTO_LIMITS.megabytes * 1024 ** 2 } });

  app.get('/me', ({ userId }) => service.getMe(context, userId));

  app.patch('/me', { schema: { body: profileRequestSchema } }, ({ userId, body }) =>
    service.updateProfile(context, userId, body),
  );

  app.put('/me/photo', async (request) =>
    service.setPhoto(context, request.userId, await readUpload(request)),
  );

  app.delete('/me/photo', ({ userId }) => service.removePhoto(context, userId));

  // The address is the secret, since an image view sends no bearer token.
  app.get(
    '/photos/:id',
    { config: { public: true }, schema: { params: ids('id') } },
    async ({ params }, reply) => {
      const jpeg = await service.getPhoto(context, params.id);
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=604800').send(jpeg);
    },
  );
};
