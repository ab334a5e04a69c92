import { launchImageLibrary } from 'react-native-image-picker';
import { pickPhoto } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const ASSET = {
  uri: 'file:///cache/a.jpg',
  fileName: 'a.jpg',
  type: 'image/jpeg',
  fileSize: 81920,
};

test('returns the picked photo as a FormData part', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });

  expect(await pickPhoto()).toEqual({
    status: 'picked',
    uri: 'file:///cache/a.jpg',
    file: { uri: 'file:///cache/a.jpg', name: 'a.jpg', type: 'image/jpeg' },
  });
});

test('requests a resized, re-encoded photo so that HEIC is converted', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
  await pickPhoto();

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 1024, maxHeight: 1024, quality: 0.8 }),
  );
});

test.each([
  ['a cancellation', 'cancelled', { didCancel: true }],
  ['a permission error', 'denied', { errorCode: 'permission' }],
  ['any other error', 'failed', { errorCode: 'others', errorMessage: 'Activity error' }],
  ['an empty asset list', 'failed', { assets: [] }],
  ['an asset without data', 'failed', { assets: [{ ...ASSET, fileSize: undefined }] }],
])('reports %s as "%s"', async (_description, status, reply) => {
  launchImageLibrary.mockResolvedValue(reply);

  expect(await pickPhoto()).toEqual({ status });
});
