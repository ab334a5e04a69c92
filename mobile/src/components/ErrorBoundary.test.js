import { act, screen } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../test/screens/testPhone';

let phone;

/** Replaces each cached display name with an object, which React cannot render. */
const corruptCache = async (storage) => {
  for (const key of await storage.getAllKeys()) {
    const json = await storage.getItem(key);
    await storage.setItem(key, json.replaceAll('"Aoi Mori"', '{"invalid":true}'));
  }
};

beforeEach(async () => {
  const server = createFakeServer();
  phone = await launchApp(server, await server.signUp('Aoi Mori'));
  phone.device.reportError = jest.fn();
  await phone.setOnline(false);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await corruptCache(phone.storage);

  // React logs every error that a boundary catches.
  console.error.mockImplementation(() => {});
  await phone.restartApp();
  await pressRole('tab', 'Me');
  await screen.findByText('This screen could not be shown');
  console.error.mockClear();
});

test('reports the error', () => {
  expect(phone.device.reportError).toHaveBeenCalledWith(expect.any(Error));
});

test('restarts from the cache while offline', async () => {
  await pressButton('Back to start');

  expect(await screen.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
});

test('does not handle the launch URL again', async () => {
  const getInitialUrl = jest.spyOn(phone.device.links, 'getInitialUrl');
  await pressButton('Back to start');
  await screen.findByRole('tab', { name: 'Me' });

  expect(getInitialUrl).not.toHaveBeenCalled();
});

test('disables reloading while offline', () => {
  expect(screen.getByRole('button', { name: 'Reload data' })).toBeDisabled();
});

test('recovers from a corrupt cache by reloading', async () => {
  await phone.setOnline(true);
  await pressButton('Reload data');
  await pressRole('tab', 'Me');

  expect(await screen.findByText('Aoi Mori')).toBeOnTheScreen();
});

test('reloading deletes cache entries and nothing else', async () => {
  const cacheKeys = (await phone.storage.getAllKeys()).filter((key) => key.includes('/cache/'));
  const outboxKey = cacheKeys[0].replace(/cache\/.*/, 'outbox/item');
  jest.spyOn(phone.storage, 'getAllKeys').mockResolvedValueOnce([...cacheKeys, outboxKey]);
  const removeMany = jest.spyOn(phone.storage, 'removeMany');
  await phone.setOnline(true);
  await pressButton('Reload data');
  await screen.findByRole('tab', { name: 'Me' });

  expect(removeMany.mock.calls.flat(2)).toEqual(cacheKeys);
});
