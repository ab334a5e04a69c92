import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDuesInput, getDueDay, getDuesDate } from './monthlyDues.js';

for (const [dueDay, monthStart, expected] of [
  [1, '2027-12-01', '2027-12-01'],
  [29, '2027-02-01', '2027-02-28'],
  [31, '2028-02-01', '2028-02-29'],
  [31, '2027-04-01', '2027-04-30'],
]) {
  test(`dues for day ${dueDay} fall on ${expected}`, () => {
    assert.equal(getDuesDate(monthStart, dueDay), expected);
  });
}

test('a Japanese label names the year and month', () => {
  const { label } = buildDuesInput({ label: '会費', language: 'ja', dueDay: 1 }, '2027-12-01');
  assert.equal(label, '会費（2027年12月分）');
});

for (const [dueDate, expected] of [
  ['2027-02-28', 31],
  ['2027-03-28', 28],
]) {
  test(`the due day of ${dueDate} is ${expected}`, () => {
    assert.equal(getDueDay(dueDate), expected);
  });
}
