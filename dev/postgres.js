/** Creates and drops databases on the server that DATABASE_URL names, or else on the local one. */
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// Debian allows peer authentication, which needs no password, only on its Unix socket.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

const getLocalServerUrl = () => {
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? encodeURIComponent(DEBIAN_SOCKET_DIRECTORY)
    : 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${host}/postgres`;
};

const serverUrl = process.env.DATABASE_URL || getLocalServerUrl();

export const getDatabaseUrl = (name) => serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

const runStatement = async (statement, values) => {
  const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 5000 });
  await client.connect().catch((cause) => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot reach PostgreSQL (${reason}). Start it, or set DATABASE_URL.`);
  });
  return client.query(statement, values).finally(() => client.end());
};

export const dropDatabase = (name) =>
  runStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);

export const hasDatabase = async (name) => {
  const { rowCount } = await runStatement('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount > 0;
};

export const createDatabase = async (name) => {
  await runStatement(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
};

export const renameDatabase = (name, newName) =>
  runStatement(
    `ALTER DATABASE ${pg.escapeIdentifier(name)} RENAME TO ${pg.escapeIdentifier(newName)}`,
  );

export const createThrowawayDatabase = () =>
  createDatabase(`takkyu_biyori_test_${randomBytes(6).toString('hex')}`);
