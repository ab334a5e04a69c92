import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startTestServer } from '../../../test/support/server.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { serve } from '../serve.js';

const server = await startTestServer();
const otherInstance = await server.addInstance();
const { db } = server.context;
after(server.stop);

const countListeners = () => db.execute(sql`SELECT FROM broadcast_listeners`);

test('an instance that stops cleanly unregisters its listener', async () => {
  const stoppingInstance = await serve(server.environment, server.clock);
  await waitUntil(async () => (await countListeners()) === 3);
  await stoppingInstance.stop();
  assert.equal(await countListeners(), 2);
});

test("a killed process's listener row makes the sockets of every instance reconnect", async () => {
  const user = await server.signUp();
  const sockets = [await server.connect(user), await otherInstance.connect(user)];
  const reasons = [];
  for (const socket of sockets) socket.on('disconnect', (reason) => reasons.push(reason));
  await db.execute(sql`INSERT INTO broadcast_listeners DEFAULT VALUES`);
  await waitUntil(() => reasons.length === 2);
  assert.deepEqual(reasons, ['transport close', 'transport close']);
});
