import { buildApp } from './app.js';
import { systemClock } from './platform/clock.js';
import { openDatabase } from './platform/database.js';
import { createMailer } from './platform/mail.js';
import { migrate } from './platform/migrate.js';
import { createSettingError, readSettings } from './platform/settings.js';

// Below the phone's 10-second acknowledgement timeout, so that a message stays pending.
const STATEMENT_TIMEOUT_MS = 8000;
const IDLE_CONNECTION_CHECK_MS = 100;
const PORT_ERROR_CODES = ['EADDRINUSE', 'EACCES'];

const closeApp = (app) => {
  // A keep-alive connection that becomes idle after close() would delay it until its timeout.
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
  return app.close().finally(() => clearInterval(timer));
};

/** Reads the settings in `environment`, migrates and listens. */
export const serve = async (environment, clock = systemClock) => {
  const settings = readSettings(environment);
  const db = openDatabase(settings.DATABASE_URL, { timeoutMs: STATEMENT_TIMEOUT_MS });
  let app;
  const stop = async () => {
    if (app) await closeApp(app);
    await db.close();
  };
  try {
    await migrate(settings.DATABASE_URL).catch((cause) => {
      throw createSettingError('DATABASE_URL', cause);
    });
    app = buildApp({ db, mailer: createMailer(settings), clock, settings });
    await app.ready();
    const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch((cause) => {
      throw createSettingError(PORT_ERROR_CODES.includes(cause.code) ? 'PORT' : 'HOST', cause);
    });
    // With PORT=0, the port is known only after listening.
    settings.PUBLIC_URL ??= url;
    return { url, context: app.context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
};
