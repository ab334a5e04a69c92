import BrowserDateTimePicker from './BrowserDateTimePicker';
import { createBrowserPushGateway } from './browserPushGateway';
import { showSystemBanner } from './systemBanner';

const createKeychain = (storageKey) => ({
  getToken: async () => localStorage.getItem(storageKey),
  setToken: async (token) => localStorage.setItem(storageKey, token),
  clearToken: async () => localStorage.removeItem(storageKey),
});

const pickPhoto = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ status: 'picked', uri: URL.createObjectURL(file), file });
    });
    input.click();
  });

const shareFile = async ({ fileName, mimeType, text }) => {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
};

const keepScreenAwake = () => {
  // The browser refuses the lock in a hidden tab or on a low battery.
  const lockRequest = navigator.wakeLock.request('screen').catch(() => null);
  return () => {
    lockRequest.then((lock) => lock?.release());
  };
};

/** The browser's implementation of the interface in mobile/src/device. */
export const createBrowserDevice = ({ phoneName, initialUrl, notificationPermission }) => ({
  keychain: createKeychain(`${phoneName}/token`),
  pickPhoto,
  dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
  shareText: async (text) => showSystemBanner(text),
  shareFile,
  pushGateway: createBrowserPushGateway(notificationPermission),
  reportError: (error) => window.reportError(error),
  getLocale: () => navigator.language,
  setAppearance: (appearance) => {
    document.body.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
  keepScreenAwake,
  links: { getInitialUrl: async () => initialUrl, subscribe: () => () => {} },
});
