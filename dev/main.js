import { once } from 'node:events';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';
import { serve } from '../server/src/serve.js';
import { startMailCatcher } from './mailCatcher.js';
import { dropDatabase, getDatabaseUrl, hasDatabase } from './postgres.js';
import { startDevPreview } from './preview/server.js';
import { createSampleDatabase } from './sample/database.js';
import { getEmail, PASSWORD, PROFILES } from './sample/people.js';
import { runScript } from './script.js';

const DATABASE_NAME = 'takkyu_biyori_dev';
const PORT = Number(process.env.PORT || 4000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 5173);
const PRINTED_LOGINS = ['organiser', 'treasurer', 'member', 'solo'];

const printMail = ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`);

const formatLogin = (login) => `  ${getEmail(login).padEnd(24)}${PROFILES[login].displayName}`;

const printInstructions = (previewUrl) =>
  console.log(`
Takkyu Biyori is running at ${previewUrl}
A second phone, with its own storage: ${previewUrl}?phone=2

Sample logins (password: ${PASSWORD})
${PRINTED_LOGINS.map(formatLogin).join('\n')}

Mail is printed here. Ctrl-C stops everything.`);

const assertPortAvailable = async (settingName, port) => {
  const probe = createServer();
  try {
    await once(probe.listen(port, '127.0.0.1'), 'listening');
  } catch (cause) {
    const reason = cause.code === 'EADDRINUSE' ? 'in use' : `unavailable (${cause.code})`;
    throw new Error(`Port ${port} is ${reason}. Set ${settingName} to a free port.`, { cause });
  }
  await once(probe.close(), 'close');
};

await runScript(async ({ signal, addCleanup }) => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  // Checked first, so that --reset does not drop the database of an instance on the same ports.
  await assertPortAvailable('PORT', PORT);
  await assertPortAvailable('PREVIEW_PORT', PREVIEW_PORT);

  const mailCatcher = await startMailCatcher(printMail);
  addCleanup(mailCatcher.stop);
  const environment = {
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Takkyu Biyori <hello@example.com>',
    LOG_LEVEL: 'warn',
  };

  if (values.reset) await dropDatabase(DATABASE_NAME);
  if (!(await hasDatabase(DATABASE_NAME))) {
    console.log(`Seeding the sample club in ${DATABASE_NAME}…`);
    await createSampleDatabase(DATABASE_NAME, { environment, signal });
  }

  const server = await serve({ ...environment, DATABASE_URL: getDatabaseUrl(DATABASE_NAME), PORT });
  addCleanup(server.stop);
  const preview = await startDevPreview({ port: PREVIEW_PORT, serverUrl: server.url });
  addCleanup(preview.stop);
  signal.throwIfAborted();
  printInstructions(preview.url);
  await once(signal, 'abort');
});
