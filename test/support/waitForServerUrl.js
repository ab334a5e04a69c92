import { createInterface } from 'node:readline';

/** Resolves to the URL that the server process `child` logs at LOG_LEVEL=info. */
export const waitForServerUrl = async (child) => {
  for await (const line of createInterface(child.stdout)) {
    const match = /listening at (http:[^"]+)/.exec(line);
    if (match) return match[1];
  }
  throw new Error(`The server exited before listening. ${child.stderr?.read() ?? ''}`);
};
