import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import { hermesRules } from './dev/lint/hermesRules.js';
import { productZones, toolingZones } from './dev/lint/importZones.js';

const TEST_FILES = ['**/*.test.js'];
const REACT_NATIVE_FILES = ['mobile/**/*.js', 'dev/preview/client/**/*.js', 'test/screens/**/*.js'];
const CONFIG_FILES = ['mobile/*.config.js'];
const TOOL_ENTRY_FILES = ['**/*.config.js', 'test/journeys/support/globalSetup.js'];

const [, reactNativeBase] = reactNativeConfig;

const restrictImports = (zones) => ({
  'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
});

export default [
  { ignores: ['.cache/', 'test-results/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  { ignores: REACT_NATIVE_FILES, languageOptions: { globals: globals.nodeBuiltin } },
  { ...reactNativeBase, files: REACT_NATIVE_FILES },
  {
    files: REACT_NATIVE_FILES,
    rules: { curly: 'off', 'react-native/no-color-literals': 'error', 'react/jsx-key': 'error' },
  },
  { files: CONFIG_FILES, languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**/*.test.js', 'test/screens/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['dev/preview/client/**/*.js', 'test/journeys/**/*.js', 'bench/screens/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    plugins: { import: importPlugin },
    settings: {
      // Dependencies ship Flow and TypeScript sources, which the plugin cannot parse for exports.
      'import/ignore': ['node_modules'],
      // Resolves @takkyu/core to core/, so that its importers count as users of its exports.
      'import/resolver': { node: { preserveSymlinks: false } },
    },
    languageOptions: {
      // import/no-unused-modules parses every file with the options of the first linted one.
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      // The resolver does not read package "exports", so only project paths are checked.
      'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@takkyu)'] }],
      'import/no-unused-modules': [
        'error',
        { unusedExports: true, ignoreExports: TOOL_ENTRY_FILES },
      ],
    },
  },
  { rules: restrictImports(toolingZones) },
  {
    files: ['{core,server,mobile}/**/*.js'],
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    rules: restrictImports(productZones),
  },
  {
    files: ['core/**/*.js', 'mobile/**/*.js'],
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    rules: hermesRules,
  },
];
