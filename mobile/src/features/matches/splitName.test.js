import { splitName } from './splitName';

test.each([
  ['Mary Ann Lee', ['Mary', 'Ann Lee']],
  ['佐藤\u3000健一', ['佐藤', '健一']],
  ['佐藤健一', ['佐藤健一', '']],
])('splits %s after its first word', (name, expected) => {
  expect(splitName(name)).toEqual(expected);
});
