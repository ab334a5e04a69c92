const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// core/ and the hoisted node_modules are outside this workspace.
const repositoryRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [repositoryRoot] });
