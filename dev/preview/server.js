import { build, createServer, preview } from 'vite';
import { createViteConfig } from './viteConfig.js';

const toHandle = (server) => ({ url: server.resolvedUrls.local[0], stop: () => server.close() });

/** Serves the app from its sources and reloads it when they change. */
export const startDevPreview = async ({ port, serverUrl }) => {
  const server = await createServer(createViteConfig({ mode: 'development', port, serverUrl }));
  try {
    return toHandle(await server.listen());
  } catch (error) {
    await server.close();
    throw error;
  }
};

export const buildPreview = async () => {
  await build(createViteConfig({ mode: 'production' }));
};

/** Serves the output of `buildPreview` on a free port. */
export const startBuiltPreview = async (serverUrl) => {
  const config = createViteConfig({ mode: 'production', port: 0, serverUrl });
  // The proxy logs an error for each socket that a closing browser context resets.
  return toHandle(await preview({ ...config, logLevel: 'silent' }));
};
