import { startMailCatcher } from '../../dev/mailCatcher.js';
import { createThrowawayDatabase } from '../../dev/postgres.js';
import { openDatabase } from '../../server/src/platform/database.js';
import { startDatabaseProxy, startTcpProxy } from '../support/tcpProxy.js';
import { startProxiedServer } from './proxiedServer.js';

const HOST = '127.0.0.1';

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
    PUBLIC_URL: 'https://takkyu.example.com',
    SIGN_UPS_PER_HOUR: 1000,
    LOG_LEVEL: 'silent',
  };
  const addServer = async () => {
    const server = await startProxiedServer(settings);
    addCleanup(server.stop);
    return server;
  };
  const servers = await Promise.all([addServer(), addServer()]);
  return { servers, settings, db, databaseUrl: database.url, databaseProxy, mailProxy, inbox };
};
