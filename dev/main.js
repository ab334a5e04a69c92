import { parseArgs } from 'node:util';
import { serve } from '../server/src/serve.js';
import { startMailCatcher } from './mailCatcher.js';
import { dropDatabase, ensureDatabase } from './postgres.js';
import { startDevPreview } from './preview/server.js';

const DATABASE_NAME = 'takkyu_biyori_dev';
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

const printMail = ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`);

const waitForSignal = () =>
  new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });

const runningServices = [];

const trackService = (service) => {
  runningServices.unshift(service);
  return service;
};

try {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  if (values.reset) await dropDatabase(DATABASE_NAME);
  const database = await ensureDatabase(DATABASE_NAME);
  const mailCatcher = trackService(await startMailCatcher(printMail));
  const server = trackService(
    await serve({
      DATABASE_URL: database.url,
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: 'Takkyu Biyori <hello@example.com>',
      PORT: process.env.PORT,
      LOG_LEVEL: 'warn',
    }),
  );
  const preview = trackService(
    await startDevPreview({ port: PREVIEW_PORT, serverUrl: server.url }),
  );
  console.log(`Takkyu Biyori is running at ${preview.url}`);
  await waitForSignal();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  for (const service of runningServices) await service.stop();
}
