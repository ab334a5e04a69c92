import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  arrayOf,
  boolean,
  color,
  day,
  id,
  instant,
  integer,
  oneOf,
  pageFields,
  periodFields,
  record,
  required,
  text,
} from './fields.js';
import { validateInput } from './validation.js';

const validateValue = (field, value) => validateInput(record({ value: field }), { value }).value;

const assertFieldError = (field, value, expectedError) =>
  assert.throws(() => validateValue(field, value), { fields: { value: expectedError } });

test('text length counts code points', () => {
  assert.equal(validateValue(text(2), '🏓𠮷'), '🏓𠮷');
  assertFieldError(text(2), '🏓🏓🏓', { code: 'tooLong', max: 2 });
});

test('text of spaces and zero-width characters is empty', () => {
  assertFieldError(required(text(9)), ' \u3000\u200B\n', { code: 'required' });
});

test('values are not coerced between types', () => {
  assertFieldError(text(9), 1, { code: 'invalid' });
  assertFieldError(integer(0, 9), '1', { code: 'invalid' });
  assertFieldError(boolean(), 'true', { code: 'invalid' });
});

test('an instant is normalized to UTC', () => {
  assert.equal(validateValue(instant(), '2027-01-07T08:00+09:00'), '2027-01-06T23:00:00.000Z');
});

test('an instant requires an offset', () => {
  assertFieldError(instant(), '2027-01-07T08:00:00', { code: 'invalid' });
});

test('the page size defaults to 50', () => {
  assert.equal(validateValue(pageFields.limit, undefined), 50);
});

test('the page size is at most 200', () => {
  assertFieldError(pageFields.limit, '201', { code: 'outOfRange', min: 1, max: 200 });
});

test('an inverted period is rejected', () => {
  const period = { from: '2027-02-02', to: '2027-02-01' };
  const fields = { to: { code: 'rangeInverted' } };
  assert.throws(() => validateInput(record(periodFields), period), { fields });
});

test('unknown keys are dropped, including the names of Object.prototype members', () => {
  const input = { name: 'Aoi', extra: 1, constructor: 1, toString: 1 };
  assert.deepEqual(validateValue(record({ name: text(9) }), input), { name: 'Aoi' });
});

test("a rule does not fail on a sibling's invalid value", () => {
  const period = { from: { toString: 1 }, to: '2027-02-01' };
  assert.throws(() => validateInput(record(periodFields), period), { code: 'invalidInput' });
});

test('any JSON value is either accepted or rejected as invalidInput', () => {
  const scalarFields = [text(9), boolean(), integer(0, 9), id(), color(), day(), instant()];
  const fields = [...scalarFields, oneOf(['a']), arrayOf(id(), 1, 2), record(periodFields)];
  const property = fc.property(fc.constantFrom(...fields), fc.json(), (field, json) => {
    try {
      validateValue(field, JSON.parse(json));
    } catch (error) {
      assert.equal(error.code, 'invalidInput');
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
