import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { createThrowawayDatabase } from '../../dev/postgres.js';
import { startServerProcess } from '../../test/support/serverProcess.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const database = await createThrowawayDatabase();
const catcher = await startMailCatcher(() => {});
after(() => Promise.all([database.drop(), catcher.stop()]));

const startServer = async (t, overrides) => {
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: catcher.url,
    ...overrides,
  });
  t.after(server.stop);
  return server;
};

const getHealthStatus = async ({ url }) => (await fetch(`${url}/health`)).status;

test('two processes migrate an empty database concurrently', async (t) => {
  const emptyDatabase = await createThrowawayDatabase();
  const settings = { DATABASE_URL: emptyDatabase.url };
  // Waits for both, so that one is stopped even if the other fails to start.
  const results = await Promise.allSettled([startServer(t, settings), startServer(t, settings)]);
  t.after(emptyDatabase.drop);
  for (const { value: server, reason } of results) {
    assert.ifError(reason);
    assert.equal(await getHealthStatus(server), 204);
  }
});

test('SIGTERM stops the process with exit code 0', async (t) => {
  const server = await startServer(t);
  // Leaves a keep-alive connection open.
  await getHealthStatus(server);
  assert.equal(await server.sendSignal('SIGTERM'), 0);
});

test('a failing SMTP server is reported in one line, and the API still serves', async (t) => {
  // The mail catcher does not support STARTTLS.
  const server = await startServer(t, { SMTP_URL: `${catcher.url}?requireTLS=true` });
  await waitUntil(() => server.output.stderr.endsWith('\n'));
  assert.match(server.output.stderr, /^SMTP_URL: .*\n$/);
  assert.equal(await getHealthStatus(server), 204);
});

for (const [description, name, value] of [
  ['a missing setting', 'MAIL_FROM', undefined],
  ['a missing database', 'DATABASE_URL', database.url.replace('_test_', '_missing_')],
  ['a port in use', 'PORT', new URL(catcher.url).port],
  ['an address of no local interface', 'HOST', '192.0.2.1'],
  ['a proxy that is not an address', 'TRUST_PROXY', 'true'],
]) {
  test(`${description} exits with one line that names ${name}`, async (t) => {
    await assert.rejects(startServer(t, { [name]: value }), {
      exitCode: 1,
      stderr: new RegExp(`^.*${name}.*\n$`),
    });
  });
}
