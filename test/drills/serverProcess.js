import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { startTcpProxy } from '../support/tcpProxy.js';
import { waitForServerUrl } from '../support/waitForServerUrl.js';

const MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));
const HOST = '127.0.0.1';

/**
 * A restartable server process behind two proxies: `clientUrl` takes the faults of `clientProxy`,
 * and `url` takes none. Neither connects to a signalled process, whose port another may take.
 */
export const startServerProcess = async (settings) => {
  let child;
  let exited;
  let target;
  const clientProxy = await startTcpProxy(() => target);
  const controlProxy = await startTcpProxy(() => target);
  const url = `http://${HOST}:${controlProxy.port}`;
  const clientUrl = `http://${HOST}:${clientProxy.port}`;

  const start = async () => {
    const env = { ...process.env, ...settings, HOST, PORT: 0, LOG_LEVEL: 'info' };
    child = spawn(process.execPath, [MAIN_PATH], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    exited = once(child, 'exit');
    target = { host: HOST, port: new URL(await waitForServerUrl(child)).port };
    child.stdout.resume();
  };

  /** Resolves to the exit code. */
  const sendSignal = async (signal) => {
    target = undefined;
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  };

  const stop = () => Promise.all([sendSignal('SIGKILL'), clientProxy.stop(), controlProxy.stop()]);

  /** Resolves to null if the connection fails. */
  const getHealthStatus = () =>
    fetch(`${url}/health`).then(
      ({ status }) => status,
      () => null,
    );

  await start().catch(async (error) => {
    await stop();
    throw error;
  });
  return { url, clientUrl, clientProxy, getHealthStatus, sendSignal, start, stop };
};
