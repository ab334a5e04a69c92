import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addHonorific } from './honorific.js';

test('a plain name gets さん', () => {
  assert.equal(addHonorific('松本 陽菜'), '松本 陽菜さん');
});

test('a name that ends in an honorific is unchanged', () => {
  const names = ['松本さん', 'みっちゃん', '田中先生'];
  assert.deepEqual(names.map(addHonorific), names);
});
