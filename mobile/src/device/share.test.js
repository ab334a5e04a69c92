import Share from 'react-native-share';
import { shareText } from './share';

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
