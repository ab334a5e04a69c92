import { fork } from 'node:child_process';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { createThrowawayDatabase } from '../../../dev/postgres.js';
import { createUserFactory } from '../../support/users.js';
import { waitUntil } from '../../support/waitUntil.js';

const MAIN_URL = new URL('../../../server/src/main.js', import.meta.url);
const PRELOAD_URL = new URL('reportPeakMemory.js', import.meta.url);
const HEAP_LIMIT_MEGABYTES = 128;

/** Runs the production entry point with a capped heap, on a database of its own. */
export const startServerProcess = async (smtpUrl) => {
  const database = await createThrowawayDatabase();
  const child = fork(MAIN_URL, {
    execArgv: [`--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`, `--import=${PRELOAD_URL}`],
    silent: true,
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'hello@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
  });
  const exit = once(child, 'exit');
  let log = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (chunk) => (log += chunk));

  const stop = async () => {
    child.kill('SIGKILL');
    await exit;
    await database.drop();
  };

  const url = await waitUntil(() => /listening at (http:[^"]+)/.exec(log)?.[1]).catch(
    async (cause) => {
      await stop();
      throw new Error(`The server did not start listening: ${log}`, { cause });
    },
  );

  return {
    ...createUserFactory({ baseURL: url }),
    databaseUrl: database.url,
    openSocket: ({ token }) =>
      io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true }),
    getLog: () => log,
    getPeakMegabytes: async () => {
      child.send('peakMemory');
      const [kilobytes] = await once(child, 'message');
      return kilobytes / 1024;
    },
    stop,
  };
};
