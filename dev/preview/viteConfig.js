import path from 'node:path';
import babel from '@babel/core';
import { transformWithOxc } from 'vite';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const CLIENT_DIRECTORY = path.join(import.meta.dirname, 'client');
const JSX_DIRECTORIES = [path.join(REPOSITORY_ROOT, 'mobile'), CLIENT_DIRECTORY];

// The .web variants select the libraries' own browser files. The project has none.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

const transformWorklets = async (source, filename) => {
  if (!/react-native-(reanimated|gesture-handler)/.test(source)) return source;
  const { code } = await babel.transformAsync(source, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: ['jsx'] },
    plugins: ['react-native-worklets/plugin'],
  });
  return code;
};

const reactNativeSourcePlugin = {
  name: 'react-native-source',
  enforce: 'pre',
  transform: async (source, id) => {
    if (!id.endsWith('.js') || !JSX_DIRECTORIES.some((directory) => id.startsWith(directory))) {
      return null;
    }
    return transformWithOxc(await transformWorklets(source, id), id, { lang: 'jsx' });
  },
};

/** `mode` is "development" or "production". Requests to /api are proxied to `serverUrl`. */
export const createViteConfig = ({ mode, port, serverUrl }) => {
  const server = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': { target: serverUrl, ws: true, rewrite: (url) => url.replace(/^\/api/, '') },
    },
  };
  return {
    configFile: false,
    mode,
    root: CLIENT_DIRECTORY,
    cacheDir: path.join(REPOSITORY_ROOT, '.cache/vite'),
    logLevel: 'error',
    plugins: [reactNativeSourcePlugin],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes: { '.js': 'jsx', '.png': 'dataurl', '.ttf': 'dataurl' },
      },
    },
    build: {
      outDir: path.join(REPOSITORY_ROOT, '.cache/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
    server,
    preview: server,
  };
};
