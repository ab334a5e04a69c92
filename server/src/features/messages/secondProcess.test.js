import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { io } from 'socket.io-client';
import { startServerProcess } from '../../../../bench/serverProcess.js';
import { createStrangers, listPayloads, sendMessage } from '../../../../test/support/messages.js';
import { startTestServer } from '../../../../test/support/server.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';

const ENTRY_FILE = path.join(import.meta.dirname, '../../main.js');

const server = await startTestServer();
after(server.stop);

test('2,000 emoji arrive whole through a second server process', async (testContext) => {
  // The child process validates sessions with the system clock.
  server.clock.set(new Date().toISOString());
  const [aoi, mei] = await createStrangers(server);
  const addCleanup = (cleanup) => testContext.after(cleanup);
  const { url } = await startServerProcess(ENTRY_FILE, server.environment, { addCleanup });
  const socket = io(url, {
    auth: { token: aoi.token },
    transports: ['websocket'],
    reconnection: false,
  });
  const text = '🏓'.repeat(2000);

  await sendMessage(socket, mei, text);

  assert.equal((await waitUntil(() => listPayloads(mei.socket, 'message:new')[0])).text, text);
});
