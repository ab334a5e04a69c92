import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateInput } from '../common/validation.js';
import { resetSchema } from './schemas.js';

const VALID_INPUT = { email: 'aoi@example.com', code: '12345678', password: 'forehand-drive' };

const validateField = (name, value) =>
  validateInput(resetSchema, { ...VALID_INPUT, [name]: value })[name];

for (const [name, description, typed, expected] of [
  ['email', 'ignores case and width', 'Ａｏｉ＠Example.COM', 'aoi@example.com'],
  ['email', 'ignores surrounding spaces', '\u3000aoi@example.com\n', 'aoi@example.com'],
  ['email', 'ignores zero-width characters', '\u202A aoi@example.com\u200B', 'aoi@example.com'],
  ['email', 'allows the dots of a carrier address', 'a..oi.@example.jp', 'a..oi.@example.jp'],
  ['password', 'allows 128 code points', '🏓'.repeat(128), '🏓'.repeat(128)],
  ['password', 'ignores width', 'Ｆｏｒｅｈａｎｄ１２', 'Forehand12'],
  ['code', 'ignores width and spaces', '１２３４ ５６７８', '12345678'],
]) {
  test(`${name} ${description}`, () => assert.equal(validateField(name, typed), expected));
}

for (const [name, description, typed, expectedError] of [
  ['email', 'two addresses', 'a@example.com,b@example.com', { code: 'notAnEmail' }],
  ['email', 'a second header line', 'a@example.com\nBcc: b@example.com', { code: 'notAnEmail' }],
  ['password', '9 code points', '🏓'.repeat(9), { code: 'tooShort', min: 10 }],
  ['password', '129 code points', 'x'.repeat(129), { code: 'tooLong', max: 128 }],
  ['code', '7 digits', '1234567', { code: 'notACode', digits: 8 }],
]) {
  test(`${name} rejects ${description}`, () => {
    assert.throws(() => validateField(name, typed), { fields: { [name]: expectedError } });
  });
}
