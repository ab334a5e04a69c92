import { getLocale } from './locale';

afterEach(() => jest.restoreAllMocks());

test('returns the default locale of the JavaScript engine', () => {
  const japaneseFormat = new Intl.DateTimeFormat('ja-JP');
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(japaneseFormat);

  expect(getLocale()).toBe('ja-JP');
});
