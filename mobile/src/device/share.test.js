import Share from 'react-native-share';
import { shareFile, shareText } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('passes the text as the message', async () => {
  Share.open.mockResolvedValue({ success: true, message: 'jp.naver.line.Share' });
  await shareText('招待コード ABCD-1234');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ message: '招待コード ABCD-1234' }),
  );
});

test('resolves when the user cancels', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });

  await expect(shareText('text')).resolves.toBeUndefined();
});

test('rejects when the share sheet fails to open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(shareText('text')).rejects.toThrow('not_available');
});

describe('shareFile', () => {
  const shareCsv = async (overrides) => {
    Share.open.mockResolvedValue({ success: true, message: '' });
    await shareFile({ fileName: 'fees.csv', mimeType: 'text/csv', text: 'a', ...overrides });
    return Share.open.mock.lastCall[0];
  };

  test('encodes the text as UTF-8 and keeps its byte-order mark', async () => {
    const { urls } = await shareCsv({ text: '\uFEFF卓球🏓' });

    expect(urls).toEqual(['data:text/csv;base64,77u/5Y2T55CD8J+Pkw==']);
  });

  test('replaces path separators in the file name', async () => {
    const { filenames } = await shareCsv({ fileName: '3/6 会費.csv' });

    expect(filenames).toEqual(['3_6 会費.csv']);
  });
});
