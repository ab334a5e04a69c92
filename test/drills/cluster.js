import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { createThrowawayDatabase } from '../../dev/postgres.js';
import { openDatabase } from '../../server/src/platform/database.js';
import { startDatabaseProxy, startTcpProxy } from '../support/tcpProxy.js';
import { waitUntil } from '../support/waitUntil.js';

const MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));
const HOST = '127.0.0.1';

const findFreePort = async () => {
  const listener = createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
};

/** A server process that can be restarted on its port. Clients connect through `proxy`. */
export const startServerProcess = async (settings) => {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const proxy = await startTcpProxy({ host: HOST, port });
  let child;
  let exited;

  /** Resolves to null if the connection fails. */
  const getHealthStatus = () =>
    fetch(`${url}/health`).then(
      ({ status }) => status,
      () => null,
    );

  /** Resolves to the exit code. */
  const sendSignal = async (signal) => {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  };

  const stop = () => Promise.all([sendSignal('SIGKILL'), proxy.stop()]);

  const start = async () => {
    const env = { ...process.env, ...settings, HOST, PORT: port };
    child = spawn(process.execPath, [MAIN_PATH], { env, stdio: ['ignore', 'ignore', 'inherit'] });
    exited = once(child, 'exit');
    await waitUntil(async () => (await getHealthStatus()) === 204);
  };

  await start().catch(async (error) => {
    await stop();
    throw error;
  });
  const proxyUrl = `http://${HOST}:${proxy.port}`;
  return { url, proxy, proxyUrl, getHealthStatus, sendSignal, start, stop };
};

/** Two server processes, which reach a throwaway database and a mail catcher through proxies. */
export const startCluster = async (addCleanup) => {
  const database = await createThrowawayDatabase();
  addCleanup(database.drop);
  const db = openDatabase(database.url, { poolSize: 2 });
  addCleanup(db.close);
  const databaseProxy = await startDatabaseProxy(database.url);
  addCleanup(databaseProxy.stop);
  const inbox = [];
  const mailCatcher = await startMailCatcher((mail) => inbox.push(mail));
  addCleanup(mailCatcher.stop);
  const mailProxy = await startTcpProxy({ host: HOST, port: new URL(mailCatcher.url).port });
  addCleanup(mailProxy.stop);

  const settings = {
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: `smtp://${HOST}:${mailProxy.port}`,
    MAIL_FROM: 'hello@example.com',
    PUBLIC_URL: 'https://takkyu.example.com',
    SIGN_UPS_PER_HOUR: 1000,
    LOG_LEVEL: 'silent',
  };
  const addServer = async () => {
    const server = await startServerProcess(settings);
    addCleanup(server.stop);
    return server;
  };
  const servers = await Promise.all([addServer(), addServer()]);
  return { servers, settings, db, databaseUrl: database.url, databaseProxy, mailProxy, inbox };
};
