import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import pg from 'pg';

const FORWARD_ALL = { forwardsRequests: true, forwardsResponses: true };

const createFilter = (shouldForward) =>
  new Transform({
    transform: (chunk, _encoding, callback) => callback(null, shouldForward() ? chunk : undefined),
    // The end of the stream is discarded like its data.
    flush: (callback) => shouldForward() && callback(),
  });

/**
 * A loopback proxy to `target`: options for `net.connect`, or a function that returns them, or
 * undefined to refuse. Each fault affects the open connections permanently, and new ones until `enable`:
 * - `disable` closes them.
 * - `freeze` keeps them open and discards all data, like an unreachable host.
 * - `discardResponses` forwards only the data sent to `target`.
 */
export const startTcpProxy = async (target) => {
  const connections = new Set();
  let isEnabled = true;
  let forwarding = FORWARD_ALL;

  const listener = createServer({ noDelay: true }, (socket) => {
    const connectOptions = typeof target === 'function' ? target() : target;
    if (!isEnabled || !connectOptions) {
      socket.destroy();
      return;
    }
    const connection = { socket, ...forwarding };
    const upstream = connect({ ...connectOptions, noDelay: true });
    connections.add(connection);
    socket.once('close', () => {
      connections.delete(connection);
      upstream.destroy();
    });
    pipeline(
      socket,
      createFilter(() => connection.forwardsRequests),
      upstream,
      createFilter(() => connection.forwardsResponses),
      socket,
      () => socket.destroy(),
    );
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const setForwarding = (directions) => {
    forwarding = directions;
    for (const connection of connections) Object.assign(connection, directions);
  };
  const disable = () => {
    isEnabled = false;
    for (const { socket } of connections) socket.destroy();
  };
  return {
    port: listener.address().port,
    countConnections: () => connections.size,
    enable: () => {
      isEnabled = true;
      forwarding = FORWARD_ALL;
    },
    disable,
    freeze: () => setForwarding({ forwardsRequests: false, forwardsResponses: false }),
    discardResponses: () => setForwarding({ forwardsRequests: true, forwardsResponses: false }),
    stop: () => {
      disable();
      return once(listener.close(), 'close');
    },
  };
};

/** A proxy to the PostgreSQL server of `databaseUrl`. Its `url` names the same database. */
export const startDatabaseProxy = async (databaseUrl) => {
  const { host, port } = new pg.Client(databaseUrl);
  const isUnixSocket = host.startsWith('/');
  const proxy = await startTcpProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.port}` });
  url.searchParams.delete('host');
  return { ...proxy, url: url.href };
};
