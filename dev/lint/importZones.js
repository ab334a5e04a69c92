/** Zones for `import/no-restricted-paths`, which enforces the direction of imports. */

// An area may import only the areas listed before it.
const AREAS = [
  'auth',
  'profile',
  'notifications',
  'teams',
  'messages',
  'announcements',
  'fees',
  'books',
  'schedule',
  'attendanceTable',
  'feed',
  'matches',
  'scoreboard',
  'leagues',
  'account',
];

// A layer may import only the layers listed before it.
const MOBILE_LAYERS = [
  'utils',
  'i18n',
  'theme',
  'api',
  'services',
  'components',
  'features',
  'store',
  'navigation',
];

const restrictToEarlier = (parentDirectory, names) =>
  names.slice(0, -1).map((name, index) => ({
    target: `${parentDirectory}/${name}`,
    from: names.slice(index + 1).map((laterName) => `${parentDirectory}/${laterName}`),
  }));

/** For tests and tooling: test/ builds on dev/, and bench/ on both. */
export const toolingZones = [
  ...restrictToEarlier('.', ['dev', 'test', 'bench']),
  { target: ['core', 'server', 'mobile'], from: 'bench' },
];

/** For the code that ships. */
export const productZones = [
  ...restrictToEarlier('core', ['common', ...AREAS]),
  ...restrictToEarlier('server/src', ['platform', 'features']),
  ...restrictToEarlier('server/src/features', AREAS),
  ...restrictToEarlier('mobile/src', MOBILE_LAYERS),
  ...restrictToEarlier('mobile/src/features', AREAS),
  { target: ['core', 'server', 'mobile'], from: ['dev', 'test', 'bench'] },
  { target: ['core', 'server'], from: 'mobile' },
  { target: ['core', 'mobile'], from: 'server' },
  {
    target: ['mobile/App.js', ...MOBILE_LAYERS.map((layer) => `mobile/src/${layer}`)],
    from: 'mobile/src/device',
    message: 'Only mobile/index.js imports the device. Use useServices().device.',
  },
];
