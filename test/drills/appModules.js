import { fileURLToPath } from 'node:url';
import { runnerImport } from 'vite';

// The preview's mapping. An alias would make Vite evaluate this CommonJS package as an ES module.
const reactNativeWebPlugin = {
  name: 'react-native-web',
  enforce: 'pre',
  transform: (code) => code.replace("from 'react-native'", "from 'react-native-web'"),
};

/** Imports a module of mobile/src through Vite, which resolves its extensionless imports. */
export const importAppModule = async (path) => {
  const filePath = fileURLToPath(new URL(`../../mobile/src/${path}.js`, import.meta.url));
  const { module } = await runnerImport(filePath, { plugins: [reactNativeWebPlugin] });
  return module;
};
