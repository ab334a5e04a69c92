import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSearchText, foldSearchText } from './search.js';

const isFound = (query, displayName, regionDetail = '') =>
  buildSearchText({ displayName, regionDetail }).includes(foldSearchText(query));

for (const [description, query, displayName] of [
  ['the glyph variant of a kanji', '葛城', '葛\u{E0100}城 太郎'],
  ['the colour form of an emoji', 'Mei❤\uFE0F', 'Mei❤'],
  ['a decomposed voicing mark', 'やまた\u3099', 'ヤマダ'],
  ['a hyphen typed for a long vowel', 'るーし-', 'ﾙｰｼｰ'],
]) {
  test(`search ignores ${description}`, () => assert.equal(isFound(query, displayName), true));
}

test('a query does not match across the name and the area', () => {
  assert.equal(isFound('太郎 浦和', '山田 太郎', '浦和'), false);
});
