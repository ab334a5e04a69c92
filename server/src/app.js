import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import { validateInput } from '@takkyu/core/common/validation.js';
import { commonErrors } from '@takkyu/core/common/errors.js';
import Fastify, { LogController } from 'fastify';
import sql from 'sql-template-tag';
import { features } from './features/index.js';
import { replyWithError } from './platform/errors.js';
import { startJobs } from './platform/jobs.js';
import { createLimits } from './platform/limits.js';
import { createLive } from './platform/live.js';
import { loggerOptions, logRequest } from './platform/logging.js';
import { requireSession } from './platform/sessions.js';
import { authenticateSockets, handleSocketEvents, openSockets } from './platform/sockets.js';

const MAX_BODY_BYTES = 256 * 1024;

const validateWithCore =
  ({ schema }) =>
  (input) => {
    try {
      return { value: validateInput(schema, input) };
    } catch (error) {
      return { error };
    }
  };

// Many clients send a default Content-Type without a body, which Fastify would reject.
const dropEmptyBodyContentType = async ({ raw: { headers } }) => {
  const hasBody = headers['transfer-encoding'] || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
};

// A phone's HTTP cache would keep responses on disk after sign-out. The app revalidates in memory.
const disableHttpCache = async (_request, reply) => {
  reply.header('cache-control', 'no-store');
};

/** Builds HTTP, sockets and jobs. They start with `listen` and stop with `close`. */
export const buildApp = ({ db, mailer, clock, settings }) => {
  const app = Fastify({
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.TRUST_PROXY,
    frameworkErrors: replyWithError,
    return503OnClosing: false,
  });
  const io = openSockets(app, db);
  const limits = createLimits(db, settings);
  const context = { db, mailer, clock, settings, limits, live: createLive(io), log: app.log };
  authenticateSockets(io, context, features);
  handleSocketEvents(io, context, features);

  app.decorate('context', context);
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');
  app.setValidatorCompiler(validateWithCore);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(async () => {
    throw commonErrors.notFound();
  });
  app.register(helmet);
  app.register(etag);
  app.addHook('onRequest', disableHttpCache);
  app.addHook('onRequest', dropEmptyBodyContentType);
  app.addHook('onRequest', requireSession(context));
  app.addHook('onResponse', logRequest);

  app.get('/health', { config: { public: true } }, async (_request, reply) => {
    await db.execute(sql`SELECT`);
    return reply.code(204).send();
  });
  for (const { routes } of features) app.register(async (scope) => routes(scope, context));

  let stopJobs;
  app.addHook('onReady', async () => {
    stopJobs = await startJobs(context, features);
  });
  // onClose hooks run in reverse order, so the fan-out is still open for the flush.
  app.addHook('onClose', async () => {
    await stopJobs?.();
    context.live.flushChanges();
  });

  return app;
};
