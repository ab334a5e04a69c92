import { buildApp } from './app.js';
import { systemClock } from './platform/clock.js';
import { openDatabase } from './platform/database.js';
import { createMailer } from './platform/mail.js';
import { migrate } from './platform/migrate.js';
import { readSettings } from './platform/settings.js';

const blame = (setting) => (cause) => {
  throw new Error(`${setting}: ${cause.message || cause.code}`, { cause });
};

/** Reads the settings in `environment`, migrates and listens. */
export const serve = async (environment, clock = systemClock) => {
  const settings = readSettings(environment);
  const db = openDatabase(settings.DATABASE_URL);
  let app;
  const stop = async () => {
    await app?.close();
    await db.close();
  };
  try {
    await migrate(db).catch(blame('DATABASE_URL'));
    app = buildApp({ db, mailer: createMailer(settings), clock, settings });
    await app.ready();
    const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch(blame('PORT'));
    return { url, context: app.context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
};
