import BrowserDateTimePicker from './BrowserDateTimePicker';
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

/** The browser's implementation of the interface in mobile/src/device. */
export const createBrowserDevice = ({ phoneName, initialUrl }) => ({
  keychain: createKeychain(`${phoneName}/token`),
  pickPhoto,
  dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
  shareText: async (text) => showSystemBanner(text),
  getLocale: () => navigator.language,
  setAppearance: (appearance) => {
    document.body.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
  links: { getInitialUrl: async () => initialUrl, subscribe: () => () => {} },
});
