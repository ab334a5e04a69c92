import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listNameMatches } from './names.js';

const member = { displayName: '佐藤 和子', hasAccount: false };
const account = { displayName: '佐藤和子', hasAccount: true };

test('an account matches a member whose name differs only in spacing', () => {
  assert.deepEqual(listNameMatches([member, account]), [{ member, account }]);
});

test('a shared family name is not a match', () => {
  assert.deepEqual(listNameMatches([member, { ...account, displayName: '佐藤' }]), []);
});

test('two accounts with one name are not a match', () => {
  assert.deepEqual(listNameMatches([account, { ...account }]), []);
});
