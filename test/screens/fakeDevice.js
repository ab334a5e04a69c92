import { View } from 'react-native';
import { createEmitter } from '../../mobile/src/utils/createEmitter';
import { createFakePushGateway } from '../fakes/pushGateway.js';

/** Pick a value with `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`. */
const FakePicker = ({ onChange }) => <View testID="date-time-picker" onChange={onChange} />;

export const createFakeDevice = ({ token = null, locale = 'en-US', notificationPermission }) => {
  const openedLinks = createEmitter();
  let storedToken = token;
  let isScreenKeptAwake = false;
  return {
    keychain: {
      getToken: async () => storedToken,
      setToken: async (newToken) => {
        storedToken = newToken;
      },
      clearToken: async () => {
        storedToken = null;
      },
    },
    pickPhoto: jest.fn(async () => ({ status: 'cancelled' })),
    dateTimePicker: { presentation: 'dialog', Picker: FakePicker },
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    reportError: jest.fn(),
    pushGateway: createFakePushGateway(notificationPermission),
    getLocale: () => locale,
    setAppearance: jest.fn(),
    keepScreenAwake: () => {
      isScreenKeptAwake = true;
      return () => {
        isScreenKeptAwake = false;
      };
    },
    isScreenKeptAwake: () => isScreenKeptAwake,
    links: {
      getInitialUrl: async () => null,
      subscribe: openedLinks.subscribe,
      emitUrl: openedLinks.emit,
    },
  };
};
