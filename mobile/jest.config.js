const path = require('node:path');

// These packages publish ES modules, Flow or JSX, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  '@sayem314',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/../test/screens/setup.js'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.js') }],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  maxWorkers: 2,
  testTimeout: 60_000,
};
