import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * A loopback proxy to `target` (options for `net.connect`). `disable` simulates an outage: it
 * drops open connections and every new one until `enable`.
 */
export const startTcpProxy = async (target) => {
  const sockets = new Set();
  let isEnabled = true;

  const listener = createServer((socket) => {
    if (!isEnabled) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const enable = () => {
    isEnabled = true;
  };
  const disable = () => {
    isEnabled = false;
    for (const socket of sockets) socket.destroy();
  };
  const stop = () => {
    disable();
    return once(listener.close(), 'close');
  };
  return { port: listener.address().port, enable, disable, stop };
};
