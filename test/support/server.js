import { startMailCatcher } from '../../dev/mailCatcher.js';
import { createThrowawayDatabase } from '../../dev/postgres.js';
import { serve } from '../../server/src/serve.js';
import { createTestClock } from './clock.js';
import { takeMail } from './mail.js';
import { connectSocket } from './sockets.js';
import { createUserFactory } from './users.js';
import { waitUntil } from './waitUntil.js';

const startInstance = async (environment, clock) => {
  const server = await serve(environment, clock);
  const sockets = [];

  const connect = async ({ token }) => {
    const socket = await connectSocket(server.url, token);
    sockets.push(socket);
    return socket;
  };

  const stop = () => {
    for (const socket of sockets) socket.close();
    return server.stop();
  };
  return { ...server, ...createUserFactory({ baseURL: server.url }), connect, stop };
};

/** The real server on loopback, with a database and a mail server of its own. */
export const startTestServer = async ({ settings, clock = createTestClock() } = {}) => {
  const database = await createThrowawayDatabase();
  const inbox = [];
  const catcher = await startMailCatcher((mail) => inbox.push(mail));
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: catcher.url,
    MAIL_FROM: 'Takkyu Biyori <hello@example.com>',
    PORT: 0,
    LOG_LEVEL: 'error',
    SIGN_UPS_PER_HOUR: 100_000,
    REQUESTS_PER_MINUTE: 100_000_000,
    ...settings,
  };
  const instances = [];
  const stop = async () => {
    await Promise.all(instances.map((instance) => instance.stop()));
    await Promise.all([catcher.stop(), database.drop()]);
  };

  /** Starts another server on the same database, sharing nothing else. */
  const addInstance = async () => {
    const instance = await startInstance(environment, clock);
    instances.push(instance);
    return instance;
  };

  try {
    return {
      ...(await addInstance()),
      environment,
      clock,
      inbox,
      takeMail: (address) => takeMail(inbox, address),
      addInstance,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
};

/** Waits until a socket from `connect` has received "changed" for `area` and `id`. */
export const waitForChange = (socket, area, id) =>
  waitUntil(() =>
    socket.receivedEvents.some(
      ([event, change]) => event === 'changed' && change.area === area && change.id === id,
    ),
  );

/** Sends a marker after the pending changes of `server`, and waits until `socket` receives it. */
export const flushChanges = (server, socket, user) => {
  server.context.live.notifyUser(user.id, 'marker', user.id);
  return waitForChange(socket, 'marker', user.id);
};
