import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createStrangers, listPayloads, sendMessage } from '../../../../test/support/messages.js';
import { startTestServer } from '../../../../test/support/server.js';
import { startServerProcess } from '../../../../test/support/serverProcess.js';
import { connectSocket } from '../../../../test/support/sockets.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

test('2,000 emoji arrive whole through a second server process', async (t) => {
  // The child process validates sessions with the system clock.
  server.clock.set(new Date().toISOString());
  const [aoi, mei] = await createStrangers(server);
  const secondProcess = await startServerProcess(server.environment);
  t.after(secondProcess.stop);
  const text = '🏓'.repeat(2000);

  await sendMessage(await connectSocket(secondProcess.url, aoi.token), mei, text);

  assert.equal((await waitUntil(() => listPayloads(mei.socket, 'message:new')[0])).text, text);
});
