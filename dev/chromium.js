import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findExecutable = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));

/** Playwright launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export const getLaunchOptions = () => {
  const executablePath = process.env.CHROMIUM_PATH || findExecutable();
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  // Chromium resolves only loopback, so neither it nor the app can reach an outside host.
  return { executablePath, args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'] };
};
