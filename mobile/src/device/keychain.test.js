import { AppState } from 'react-native';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createFakeStorage } from '../../../test/fakes/storage.js';
import { createKeychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

let entries;

beforeEach(() => {
  AppState.currentState = 'active';
  entries = new Map();
  getGenericPassword.mockImplementation(async ({ service }) => entries.get(service) ?? false);
  resetGenericPassword.mockImplementation(async ({ service }) => {
    entries.delete(service);
    return true;
  });
  setGenericPassword.mockImplementation(async (username, password, { service }) => {
    entries.set(service, { username, password, service });
    return { service, storage: 'keychain' };
  });
});

test('returns the stored token after a restart', async () => {
  const storage = createFakeStorage();
  await createKeychain(storage).setToken('token-1');

  expect(await createKeychain(storage).getToken()).toBe('token-1');
});

test('returns null after clearToken', async () => {
  const keychain = createKeychain(createFakeStorage());
  await keychain.setToken('token-1');
  await keychain.clearToken();

  expect(await keychain.getToken()).toBeNull();
});

test('deletes the token of a previous installation', async () => {
  await createKeychain(createFakeStorage()).setToken('token-1');

  expect(await createKeychain(createFakeStorage()).getToken()).toBeNull();
  expect(entries.size).toBe(0);
});

test('ignores the token of a previous installation when deleting it fails', async () => {
  await createKeychain(createFakeStorage()).setToken('token-1');
  resetGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  expect(await createKeychain(createFakeStorage()).getToken()).toBeNull();
});

test('returns null when the entry cannot be decrypted', async () => {
  const keychain = createKeychain(createFakeStorage());
  await keychain.setToken('token-1');
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  expect(await keychain.getToken()).toBeNull();
});

test('returns the token after one transient read error', async () => {
  const keychain = createKeychain(createFakeStorage());
  await keychain.setToken('token-1');
  getGenericPassword.mockRejectedValueOnce(new Error('Keystore operation failed'));

  expect(await keychain.getToken()).toBe('token-1');
});

test('a launch on a locked phone returns the token once the app is active', async () => {
  const keychain = createKeychain(createFakeStorage());
  await keychain.setToken('token-1');
  AppState.currentState = 'background';
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));
  const tokenPromise = keychain.getToken();
  await jest.runAllTimersAsync();

  getGenericPassword.mockResolvedValue({ password: 'token-1' });
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');

  expect(await tokenPromise).toBe('token-1');
});

test('restricts the token to this device', async () => {
  await createKeychain(createFakeStorage()).setToken('token-1');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('rejects when the token was not stored', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(createKeychain(createFakeStorage()).setToken('token-1')).rejects.toThrow(
    'returned false',
  );
});
