import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { createThrowawayDatabase } from '../../../dev/postgres.js';
import { requestResetCode } from '../../../test/support/mail.js';
import { flushChanges, startTestServer } from '../../../test/support/server.js';
import { startTcpProxy } from '../../../test/support/tcpProxy.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const UNAVAILABLE = { status: 503, code: 'unavailable' };

const startServerBehindProxy = async (t) => {
  const database = await createThrowawayDatabase();
  const { host, port } = new pg.Client(database.url);
  const isUnixSocket = host.startsWith('/');
  const proxy = await startTcpProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const proxyUrl = Object.assign(new URL(database.url), { host: `127.0.0.1:${proxy.port}` });
  proxyUrl.searchParams.delete('host');
  const settings = { DATABASE_URL: proxyUrl.href, LOG_LEVEL: 'silent' };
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
