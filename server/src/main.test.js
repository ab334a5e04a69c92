import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { createThrowawayDatabase } from '../../dev/postgres.js';
import { createUserFactory } from '../../test/support/users.js';
import { waitForServerUrl } from '../../test/support/waitForServerUrl.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const MAIN_PATH = fileURLToPath(new URL('main.js', import.meta.url));

const database = await createThrowawayDatabase();
const catcher = await startMailCatcher(() => {});
after(() => Promise.all([database.drop(), catcher.stop()]));

const spawnServer = (t, settings) => {
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    SMTP_URL: catcher.url,
    MAIL_FROM: 'hello@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...settings,
  };
  const child = spawn(process.execPath, [MAIN_PATH], { env });
  t.after(() => child.kill('SIGKILL'));
  return child;
};

test('two processes migrate an empty database concurrently', async (t) => {
  const emptyDatabase = await createThrowawayDatabase();
  const settings = { DATABASE_URL: emptyDatabase.url };
  const children = [spawnServer(t, settings), spawnServer(t, settings)];
  t.after(emptyDatabase.drop);
  for (const url of await Promise.all(children.map(waitForServerUrl))) {
    assert.equal((await fetch(`${url}/health`)).status, 204);
  }
});

test('SIGTERM stops the process with exit code 0', async (t) => {
  const child = spawnServer(t);
  await fetch(`${await waitForServerUrl(child)}/health`);
  child.kill('SIGTERM');
  assert.deepEqual(await once(child, 'exit'), [0, null]);
});

test("the log has a calendar feed's route and not its secret", async (t) => {
  const child = spawnServer(t);
  const { anonymous, signUp } = createUserFactory({ baseURL: await waitForServerUrl(child) });
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk)).resume();
  const { pathname } = new URL((await (await signUp()).post('/me/feed')).url);
  await anonymous.get(pathname);
  await waitUntil(() => log.includes('/feeds/:secret/calendar.ics'));
  assert.ok(!log.includes(pathname.split('/')[2]));
});

test('a failing SMTP server is reported in one line, and the API still serves', async (t) => {
  // The mail catcher does not support STARTTLS.
  const child = spawnServer(t, { SMTP_URL: `${catcher.url}?requireTLS=true` });
  const [[line], url] = await Promise.all([
    once(createInterface(child.stderr), 'line'),
    waitForServerUrl(child),
  ]);
  assert.match(line, /^SMTP_URL: /);
  assert.equal((await fetch(`${url}/health`)).status, 204);
});

for (const [description, name, value] of [
  ['a missing setting', 'MAIL_FROM', undefined],
  ['a missing database', 'DATABASE_URL', database.url.replace('_test_', '_missing_')],
  ['a port in use', 'PORT', new URL(catcher.url).port],
  ['an address of no local interface', 'HOST', '192.0.2.1'],
  ['a proxy that is not an address', 'TRUST_PROXY', 'true'],
]) {
  test(`${description} exits with one line that names ${name}`, async (t) => {
    const child = spawnServer(t, { [name]: value });
    const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
    assert.match(stderr, new RegExp(`^.*${name}.*\n$`));
    assert.equal(exitCode, 1);
  });
}
