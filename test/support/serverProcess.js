import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const MAIN_URL = new URL('../../server/src/main.js', import.meta.url);
const DEFAULT_SETTINGS = { HOST: '127.0.0.1', PORT: 0, MAIL_FROM: 'hello@example.com' };

const { scripts } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const START_FLAGS = scripts.start.split(' ').filter((argument) => argument.startsWith('--'));

/** Resolves to the URL that a server prints to `stdout`, or to undefined if the stream ends first. */
const readServerUrl = async (stdout) => {
  for await (const line of createInterface(stdout)) {
    const match = /listening at (http:[^"]+)/.exec(line);
    if (match) return match[1];
  }
  return undefined;
};

/**
 * Runs `entryUrl` with the Node flags of `npm start`, and resolves once it listens. If it exits
 * first, rejects with its `exitCode` and `stderr`.
 */
export const startServerProcess = async (
  settings,
  { entryUrl = MAIN_URL, nodeFlags = [] } = {},
) => {
  const child = fork(entryUrl, {
    execArgv: [...START_FLAGS, ...nodeFlags],
    env: { ...process.env, NODE_ENV: 'production', ...DEFAULT_SETTINGS, ...settings },
    silent: true,
  });
  const pendingExitCode = once(child, 'close').then(([exitCode]) => exitCode);
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (chunk) => (output.stdout += chunk));
  child.stderr.setEncoding('utf8').on('data', (chunk) => (output.stderr += chunk));

  const url = await readServerUrl(child.stdout);
  if (!url) {
    const exitCode = await pendingExitCode;
    const error = new Error(`The server exited with code ${exitCode}: ${output.stderr}`);
    throw Object.assign(error, { exitCode, stderr: output.stderr });
  }
  // Closing a readline interface pauses its input.
  child.stdout.resume();

  /** Resolves to the exit code. */
  const sendSignal = (signal) => {
    child.kill(signal);
    return pendingExitCode;
  };
  return { url, child, output, sendSignal, stop: () => sendSignal('SIGKILL') };
};
