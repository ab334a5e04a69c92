import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFeeContacts } from './contacts.js';

const [ADMIN, TREASURER, MEMBER] = ['admin', 'treasurer', 'member'].map((role) => ({ role }));

test('the fee contacts are the treasurers', () => {
  assert.deepEqual(listFeeContacts([ADMIN, TREASURER, MEMBER]), [TREASURER]);
});

test('without a treasurer the fee contacts are the admins', () => {
  assert.deepEqual(listFeeContacts([ADMIN, MEMBER]), [ADMIN]);
});
