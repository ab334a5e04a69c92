import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createThrowawayDatabase } from '../../../dev/postgres.js';
import { requestResetCode } from '../../../test/support/mail.js';
import { flushChanges, startTestServer } from '../../../test/support/server.js';
import { startDatabaseProxy } from '../../../test/support/tcpProxy.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { isDatabaseUnavailable, openDatabase } from './database.js';

const UNAVAILABLE = { status: 503, code: 'unavailable' };

const startServerBehindProxy = async (t) => {
  const database = await createThrowawayDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const settings = { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' };
  const server = await startTestServer({ settings });
  t.after(async () => {
    await server.stop();
    await Promise.all([proxy.stop(), database.drop()]);
  });
  return { server, proxy, user: await server.signUp() };
};

test('requests get 503 while the database is unreachable', async (t) => {
  const { server, proxy, user } = await startServerBehindProxy(t);
  proxy.disable();
  await assert.rejects(server.anonymous.get('/health'), UNAVAILABLE);
  await assert.rejects(user.get('/me'), UNAVAILABLE);
  await assert.rejects(server.signIn(user), UNAVAILABLE);
  await assert.rejects(server.signUp(), UNAVAILABLE);
});

test('a socket is rejected as unavailable, not signed out, during an outage', async (t) => {
  const { server, proxy, user } = await startServerBehindProxy(t);
  proxy.disable();
  await assert.rejects(server.connect(user), ({ data }) => data.code === 'unavailable');
});

test('requests and jobs resume after an outage', async (t) => {
  const { server, proxy, user } = await startServerBehindProxy(t);
  proxy.disable();
  await assert.rejects(user.get('/me'), UNAVAILABLE);
  proxy.enable();
  assert.match(await requestResetCode(server, user.email), /^\d{8}$/);
});

test('sockets are dropped after an outage, so that clients refetch missed changes', async (t) => {
  const { server, proxy, user } = await startServerBehindProxy(t);
  const socket = await server.connect(user);
  // An outage during the second session check would close the socket for another reason.
  await flushChanges(server, socket, user);
  const disconnectReasons = [];
  socket.on('disconnect', (reason) => disconnectReasons.push(reason));
  proxy.disable();
  proxy.enable();
  // The client reconnects by itself after "transport close", but not after "io server disconnect".
  assert.equal(await waitUntil(() => disconnectReasons[0]), 'transport close');
});

const openDatabaseBehindProxy = async (t) => {
  const database = await createThrowawayDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const db = openDatabase(proxy.url, { poolSize: 1, timeoutMs: 500 });
  t.after(async () => {
    await db.close();
    await Promise.all([proxy.stop(), database.drop()]);
  });
  return { db, proxy };
};

test('a statement over timeoutMs is cancelled and counts as unavailable', async (t) => {
  const { db } = await openDatabaseBehindProxy(t);
  await assert.rejects(db.execute(sql`SELECT pg_sleep(60)`), isDatabaseUnavailable);
});

test('a transaction on an unresponsive connection fails and releases its locks', async (t) => {
  const { db, proxy } = await openDatabaseBehindProxy(t);
  const acquireLock = sql`SELECT pg_advisory_xact_lock(1)`;
  const transaction = db.runTransaction(async (tx) => {
    await tx.execute(acquireLock);
    proxy.freeze();
  });
  await assert.rejects(transaction, isDatabaseUnavailable);
  proxy.enable();
  assert.equal(await db.execute(acquireLock), 1);
});

test('a connection that timed out is not reused, even if released without an error', async (t) => {
  const { db, proxy } = await openDatabaseBehindProxy(t);
  const client = await db.pool.connect();
  proxy.freeze();
  await assert.rejects(client.query('SELECT'), isDatabaseUnavailable);
  client.release();
  proxy.enable();
  assert.equal(await db.execute(sql`SELECT`), 1);
});
