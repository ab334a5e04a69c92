/** The faults of the drill, injected in this order while the workload runs. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { waitUntil } from '../support/waitUntil.js';
import { blockWorkersOnMail, expireJobLocks } from './jobs.js';
import { retryUntilSuccess } from './retryUntilSuccess.js';

const COUNT_WRITES = sql`
  SELECT (SELECT count(*) FROM messages) AS "messageCount",
    (SELECT count(*) FROM matches) AS "matchCount",
    (SELECT count(*) FROM payment_log) AS "paymentCount"`;

const SELECT_BLOCKED_LOCKS = sql`
  SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;

/** Adds the address of each mail that must be delivered to `mailRecipients`. */
export const defineFaultTests = (
  { cluster, clubs, clients, workload, mailRecipients },
  { waitsForTimeouts },
) => {
  const { servers, db, databaseProxy, mailProxy } = cluster;
  const listHealthStatuses = () => Promise.all(servers.map((server) => server.getHealthStatus()));

  const waitForRecovery = () =>
    retryUntilSuccess(async () => assert.deepEqual(await listHealthStatuses(), [204, 204]));

  const waitForConnectedClients = () =>
    retryUntilSuccess(() => assert.ok(clients.every((client) => client.isConnected())));

  const resetProxy = (proxy) => {
    proxy.disable();
    proxy.enable();
  };

  test('writes commit while their acknowledgements are discarded', async () => {
    await waitForConnectedClients();
    const initialCounts = await db.queryRow(COUNT_WRITES);
    for (const { clientProxy } of servers) clientProxy.discardResponses();
    // Started earlier, a client could keep repeating a write that `initialCounts` includes.
    workload.start();
    await retryUntilSuccess(async () => {
      const counts = await db.queryRow(COUNT_WRITES);
      for (const name of Object.keys(counts)) assert.ok(counts[name] > initialCounts[name], name);
    });
    for (const { clientProxy } of servers) resetProxy(clientProxy);
  });

  test('one process keeps serving when the other gets SIGKILL during jobs', async () => {
    mailRecipients.push(...(await blockWorkersOnMail(cluster, clubs[0])));
    await servers[1].sendSignal('SIGKILL');
    assert.deepEqual(await listHealthStatuses(), [204, null]);
    resetProxy(mailProxy);
  });

  test('SIGTERM finishes a running request and exits with code 0', async () => {
    const [server] = servers;
    const [{ idleUser }] = clubs;
    const [client] = clients;
    await retryUntilSuccess(() => assert.ok(client.isConnected()));
    // The row lock keeps the request running until the shutdown has closed the sockets.
    const [response, exitCode] = await db.runTransaction(async (tx) => {
      await tx.execute(sql`SELECT FROM users WHERE id = ${idleUser.id} FOR NO KEY UPDATE`);
      const pendingResponse = idleUser.patch('/me', { racket: 'Carbon' });
      await waitUntil(() => tx.execute(SELECT_BLOCKED_LOCKS));
      const pendingExitCode = server.sendSignal('SIGTERM');
      await waitUntil(() => !client.isConnected());
      return [pendingResponse, pendingExitCode];
    });
    assert.equal((await response).racket, 'Carbon');
    assert.equal(await exitCode, 0);
  });

  test('both processes restart together', async () => {
    await Promise.all(servers.map((server) => server.start()));
    assert.deepEqual(await listHealthStatuses(), [204, 204]);
  });

  test('without database and mail connections, both processes respond 503 and recover', async () => {
    mailRecipients.push(...(await blockWorkersOnMail(cluster, clubs[1])));
    // In this order, the running jobs fail while their failure cannot be recorded.
    databaseProxy.disable();
    mailProxy.disable();
    assert.deepEqual(await listHealthStatuses(), [503, 503]);
    for (const { api } of clients) await assert.rejects(api.get('/me'), { status: 503 });
    if (!waitsForTimeouts) await expireJobLocks(cluster);
    databaseProxy.enable();
    mailProxy.enable();
    await waitForRecovery();
  });

  if (waitsForTimeouts) {
    test('with an unresponsive database, both processes respond 503 and recover', async () => {
      await waitForConnectedClients();
      databaseProxy.freeze();
      assert.deepEqual(await listHealthStatuses(), [503, 503]);
      databaseProxy.enable();
      await waitForRecovery();
    });
  }
};
