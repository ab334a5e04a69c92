/** Bans APIs that V8 provides in tests but Hermes lacks or implements only partly. */

const message = 'Missing or incomplete in Hermes.';

export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'structuredClone',
      'TextDecoder',
      'crypto',
      'Iterator',
      'URL',
      'URLSearchParams',
      'Buffer',
      'window',
      'document',
    ].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
    ].map((restriction) => ({ ...restriction, message })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
      message: 'Hermes has no iterator helpers. Use Array.from first.',
    },
    {
      selector: 'Property[key.name="fontWeight"]',
      message: 'Android ignores a custom font family when fontWeight is set. Use theme.fonts.',
    },
    {
      selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
      message: 'The app has no web branches. The preview injects a browser device instead.',
    },
  ],
};
