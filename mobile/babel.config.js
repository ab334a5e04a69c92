const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      {
        path: path.join(__dirname, '.env'),
        allowlist: ['SERVER_URL', 'OPERATOR_NAME', 'OPERATOR_CONTACT'],
        quiet: true,
      },
    ],
    'react-native-worklets/plugin',
  ],
  env: {
    // Rewrites Paper imports so that unused components stay out of the release bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Each test file then loads only the modules it uses, as Metro's inline requires do at launch.
    test: {
      presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
    },
  },
};
