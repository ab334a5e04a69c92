import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { startMailCatcher } from '../../../dev/mailCatcher.js';
import { parseMailedCode, takeMail } from '../../../test/support/mail.js';
import { startTestServer } from '../../../test/support/server.js';
import { startTcpProxy } from '../../../test/support/tcpProxy.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

test('a code requested during an SMTP outage is delivered afterwards', async (t) => {
  const inbox = [];
  const catcher = await startMailCatcher((mail) => inbox.push(mail));
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: new URL(catcher.url).port });
  const settings = { SMTP_URL: `smtp://127.0.0.1:${proxy.port}`, LOG_LEVEL: 'silent' };
  const server = await startTestServer({ settings });
  t.after(async () => {
    await server.stop();
    await Promise.all([proxy.stop(), catcher.stop()]);
  });

  proxy.disable();
  const { email, password } = await server.signUp();
  await server.anonymous.post('/auth/reset-code', { email });
  const selectFailedJobs = sql`SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL`;
  await waitUntil(() => server.context.db.execute(selectFailedJobs));
  proxy.enable();

  const code = parseMailedCode(await takeMail(inbox, email));
  await assert.doesNotReject(server.anonymous.post('/auth/reset', { email, code, password }));
});
