import { startServerProcess } from '../support/serverProcess.js';
import { startTcpProxy } from '../support/tcpProxy.js';

const HOST = '127.0.0.1';

/**
 * A restartable server process behind two proxies: `clientUrl` takes the faults of `clientProxy`,
 * and `url` takes none. Neither connects to a signalled process, whose port another may take.
 */
export const startProxiedServer = async (settings) => {
  let serverProcess;
  let target;

  const start = async () => {
    serverProcess = await startServerProcess(settings);
    serverProcess.child.stderr.pipe(process.stderr);
    target = { host: HOST, port: new URL(serverProcess.url).port };
  };

  /** Resolves to the exit code. */
  const sendSignal = (signal) => {
    target = undefined;
    return serverProcess.sendSignal(signal);
  };

  await start();
  const clientProxy = await startTcpProxy(() => target);
  const controlProxy = await startTcpProxy(() => target);
  const url = `http://${HOST}:${controlProxy.port}`;
  const clientUrl = `http://${HOST}:${clientProxy.port}`;

  /** Resolves to null if the connection fails. */
  const getHealthStatus = () =>
    fetch(`${url}/health`).then(
      ({ status }) => status,
      () => null,
    );

  const stop = () => Promise.all([sendSignal('SIGKILL'), clientProxy.stop(), controlProxy.stop()]);
  return { url, clientUrl, clientProxy, getHealthStatus, sendSignal, start, stop };
};
