import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createI18n, resources } from './createI18n';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
const KEY_SUFFIX = /_(one|other|withYear)$/;

const readSources = (directory) =>
  readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map((file) => readFileSync(path.join(REPOSITORY_ROOT, directory, file), 'utf8'))
    .join('\n');

const listCaptures = (text, pattern) =>
  Array.from(text.matchAll(pattern), ([, capture]) => capture);

const listLeafPaths = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listLeafPaths(value, `${prefix}${name}.`),
  );

const listKeys = (language) => {
  const paths = listLeafPaths(resources[language].translation);
  return Array.from(new Set(paths.map((key) => key.replace(KEY_SUFFIX, '')))).sort();
};

const keys = listKeys('en');
const appSource = readSources('mobile/src');
const coreSource = readSources('core');
const areaNames = Object.keys(resources.en.translation).join('|');
const literalKeys = listCaptures(
  appSource,
  new RegExp(`['"]((?:${areaNames})\\.[\\w.]+)['"]`, 'g'),
);

// The source may name a group of keys, which a component then completes.
const isKeyWithin = (key, groupKey) => `${key}.`.startsWith(`${groupKey}.`);

const listMissingKeys = (expectedKeys) =>
  expectedKeys.filter((expectedKey) => !keys.some((key) => isKeyWithin(key, expectedKey)));

test('Japanese and English have the same keys', () => {
  expect(listKeys('ja')).toEqual(keys);
});

test('every key in the source has a text', () => {
  expect(listMissingKeys(literalKeys)).toEqual([]);
});

test('every error code has a text', () => {
  const codes = listCaptures(coreSource, /(\w+): \[\s*(?:0|[45]\d\d),\s*['"`]/g);
  expect(codes).toContain('inviteInvalid');
  expect(listMissingKeys(codes.map((code) => `errors.${code}`))).toEqual([]);
});

test('every field error code has a text', () => {
  const codes = listCaptures(coreSource, /(?:defineRule\(\s*|\bcode: )'(\w+)'/g);
  expect(codes).toContain('tooLong');
  expect(listMissingKeys(codes.map((code) => `fieldErrors.${code}`))).toEqual([]);
});

test('no Japanese text appends さん to a name by itself', () => {
  expect(JSON.stringify(resources.ja)).not.toContain('}}さん');
});

test('the honorific format applies to a name in a text', () => {
  expect(createI18n('ja').t('notifications.messageFrom', { name: '松本' })).toBe(
    '松本さんからのメッセージ',
  );
});

test('every text is used', () => {
  const templatePatterns = listCaptures(
    appSource,
    new RegExp(`\`((?:${areaNames})\\.[^\`]+)\``, 'g'),
  ).map((template) => new RegExp(`^${template.replace(/\$\{.+?\}/g, '[\\w-]+')}$`));
  const isUsed = (key) =>
    /^\w+\.(errors|fieldErrors)\./.test(key) ||
    literalKeys.some((literalKey) => isKeyWithin(key, literalKey)) ||
    templatePatterns.some((pattern) => pattern.test(key));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});
