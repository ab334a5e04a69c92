import { AppState } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { subscribeToAppState } from '../utils/subscribeToAppState';

const SERVICE = 'jp.takkyubiyori.app.session';
const USERNAME = 'token';
const INSTALL_MARKER_KEY = 'keychain:initialized';

const waitUntilAppIsActive = async () => {
  if (AppState.currentState === 'active') return;
  await new Promise((resolve) => {
    const unsubscribe = subscribeToAppState((appState) => {
      if (appState !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
};

/**
 * Stores the session token. iOS keeps keychain entries after an uninstall but erases `storage`,
 * so an entry without the marker in `storage` belongs to a previous installation.
 */
export const createKeychain = (storage) => {
  const clearToken = async () => {
    await resetGenericPassword({ service: SERVICE });
  };

  const readToken = async () => {
    const isFirstRun = (await storage.getItem(INSTALL_MARKER_KEY)) === null;
    if (isFirstRun) {
      await clearToken();
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  };

  const getToken = async () => {
    try {
      return await readToken();
    } catch {
      // A read can fail while the phone is locked. An active app implies an unlocked phone.
      await waitUntilAppIsActive();
      // Android can invalidate the Keystore key that encrypts the entry; signing in replaces it.
      return readToken().catch(() => null);
    }
  };

  const setToken = async (token) => {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`setGenericPassword returned false for service ${SERVICE}`);
    await storage.setItem(INSTALL_MARKER_KEY, 'true');
  };

  return { getToken, setToken, clearToken };
};
