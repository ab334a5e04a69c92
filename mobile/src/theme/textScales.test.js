import { getTextScales, isLargeText } from './textScales';

test('all text follows a moderate system scale', () => {
  expect(getTextScales({ width: 430, fontScale: 1.2 })).toEqual({
    body: 1.2,
    compact: 1.2,
    grid: 1.2,
  });
});

test('body text stops at twice its size', () => {
  expect(getTextScales({ width: 430, fontScale: 3.5 }).body).toBe(2);
});

test('the narrowest phone lowers every limit', () => {
  expect(getTextScales({ width: 320, fontScale: 2 })).toEqual({
    body: 1.6,
    compact: 1.28,
    grid: 1,
  });
});

test('a scale is at least 1, the minimum of maxFontSizeMultiplier', () => {
  expect(getTextScales({ width: 390, fontScale: 0.85 })).toEqual({ body: 1, compact: 1, grid: 1 });
});

test.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 320, fontScale: 1.3, expected: true },
  { width: 430, fontScale: 1.3, expected: false },
  { width: 430, fontScale: 2, expected: true },
])(
  'large text is $expected at width $width and scale $fontScale',
  ({ expected, ...dimensions }) => {
    expect(isLargeText(dimensions)).toBe(expected);
  },
);
