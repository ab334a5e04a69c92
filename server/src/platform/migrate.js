import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { openDatabase } from './database.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const quiet = () => {};

const applyMigrations = async (pool) => {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('takkyu_biyori_migrations'))");
    await runMigrations({ pgPool: pool, logger: new Logger(() => quiet) });
    await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: quiet,
    });
  } finally {
    // Ending the connection is what frees the lock.
    client.release(true);
  }
};

/** Applies pending migrations, ours and the job queue's, under an advisory lock. */
export const migrate = (databaseUrl) => {
  const { pool, close } = openDatabase(databaseUrl);
  return applyMigrations(pool).finally(close);
};
