import { getColumnWidth } from './columnWidth';

test('columns that fit share the viewport', () => {
  expect(getColumnWidth({ viewportWidth: 288, columnCount: 4, minWidth: 48 })).toBe(72);
});

test('columns that overflow end in half a column', () => {
  expect(getColumnWidth({ viewportWidth: 288, columnCount: 8, minWidth: 48 })).toBe(288 / 5.5);
});

test('columns have the minimum width before the viewport is measured', () => {
  expect(getColumnWidth({ viewportWidth: 0, columnCount: 8, minWidth: 48 })).toBe(48);
});
