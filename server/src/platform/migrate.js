import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { openDatabase } from './database.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const quiet = () => {};

// In another encoding, length constraints count bytes or some characters cannot be stored.
const assertUtf8Encoding = async (client) => {
  const { rows } = await client.query("SELECT current_setting('server_encoding') AS encoding");
  const [{ encoding }] = rows;
  if (encoding !== 'UTF8') throw new Error(`the database encoding must be UTF8, not ${encoding}`);
};

const applyMigrations = async (pool) => {
  const client = await pool.connect();
  try {
    await assertUtf8Encoding(client);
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
