import {
  emailConfirmationSchema,
  passwordChangeSchema,
  resetCodeSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@takkyu/core/auth/schemas.js';
import * as service from './service.js';

export const routes = (app, context) => {
  app.post(
    '/auth/sign-up',
    { config: { public: true }, schema: { body: signUpSchema } },
    async ({ ip, body }, reply) => reply.code(201).send(await service.signUp(context, ip, body)),
  );

  app.post(
    '/auth/sign-in',
    { config: { public: true }, schema: { body: signInSchema } },
    ({ body }) => service.signIn(context, body),
  );

  app.post('/auth/sign-out', async ({ sessionId }, reply) => {
    await service.signOut(context, sessionId);
    return reply.code(204).send();
  });

  app.post(
    '/auth/reset-code',
    { config: { public: true }, schema: { body: resetCodeSchema } },
    async ({ body }, reply) => {
      await service.requestResetCode(context, body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset',
    { config: { public: true }, schema: { body: resetSchema } },
    async ({ body }, reply) => {
      await service.resetPassword(context, body);
      return reply.code(204).send();
    },
  );

  app.post('/auth/confirm-code', async ({ userId }, reply) => {
    await service.requestConfirmationCode(context, userId);
    return reply.code(204).send();
  });

  app.post(
    '/auth/confirm',
    { schema: { body: emailConfirmationSchema } },
    async ({ userId, body }, reply) => {
      await service.confirmEmail(context, userId, body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password',
    { schema: { body: passwordChangeSchema } },
    async ({ userId, sessionId, body }, reply) => {
      await service.changePassword(context, userId, sessionId, body);
      return reply.code(204).send();
    },
  );
};
