import { once } from 'node:events';
import { startMailCatcher } from '../../../dev/mailCatcher.js';
import { createThrowawayDatabase } from '../../../dev/postgres.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { connectSocket } from '../../support/sockets.js';
import { createUserFactory } from '../../support/users.js';

const PRELOAD_URL = new URL('reportPeakMemory.js', import.meta.url);
const HEAP_LIMIT_MEGABYTES = 128;

/** A server process with a capped heap and a database of its own, which exposes its log and memory. */
export const startMonitoredServer = async (onMail = () => {}) => {
  const database = await createThrowawayDatabase();
  const catcher = await startMailCatcher(onMail);
  const stopDependencies = () => Promise.all([catcher.stop(), database.drop()]);
  const { url, child, output, stop } = await startServerProcess(
    { DATABASE_URL: database.url, SMTP_URL: catcher.url, LOG_LEVEL: 'info' },
    { nodeFlags: [`--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`, `--import=${PRELOAD_URL}`] },
  ).catch(async (error) => {
    await stopDependencies();
    throw error;
  });

  return {
    ...createUserFactory({ baseURL: url }),
    databaseUrl: database.url,
    connect: ({ token }) => connectSocket(url, token),
    getLog: () => output.stdout + output.stderr,
    getPeakMegabytes: async () => {
      child.send('peakMemory');
      const [kilobytes] = await once(child, 'message');
      return kilobytes / 1024;
    },
    stop: async () => {
      await stop();
      await stopDependencies();
    },
  };
};
