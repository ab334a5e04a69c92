import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toCsv } from './csv.js';

const serializeCell = (value) => toCsv([[value]]).slice(1, -2);

test('the file starts with a byte-order mark and ends rows with CRLF', () => {
  assert.equal(toCsv([[1], [2]]), '\uFEFF1\r\n2\r\n');
});

test('a negative amount stays a number', () => {
  assert.equal(serializeCell(-500), '-500');
});

for (const formula of ['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1']) {
  test(`the string ${formula} stays text`, () => {
    assert.equal(serializeCell(formula), `"'${formula}"`);
  });
}

test('commas, quotes and line breaks stay inside one cell', () => {
  assert.equal(serializeCell('a,"b"\n=1'), '"a,""b""\n=1"');
});
