import { build, createLogger, createServer, preview } from 'vite';
import { createViteConfig } from './viteConfig.js';

const toHandle = (server) => ({ url: server.resolvedUrls.local[0], stop: () => server.close() });

/** Logs errors, except the ECONNRESET that the proxy reports when a browser tab closes. */
const createErrorLogger = () => {
  const logger = createLogger('error', { allowClearScreen: false });
  return {
    ...logger,
    error: (message, options) => {
      if (options?.error?.code !== 'ECONNRESET') logger.error(message, options);
    },
  };
};

/** Serves the app from its sources and reloads it when they change. */
export const startDevPreview = async ({ port, serverUrl }) => {
  const config = createViteConfig({ mode: 'development', port, serverUrl });
  const server = await createServer({ ...config, customLogger: createErrorLogger() });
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
