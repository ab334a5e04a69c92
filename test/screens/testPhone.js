import { act, render, screen } from '@testing-library/react-native';
import App from '../../mobile/App';
import { createApiClient } from '../../mobile/src/api/client';
import { createTokenStore } from '../../mobile/src/services/tokenStore';
import { createEmitter } from '../../mobile/src/utils/createEmitter';
import { createFakeApi } from '../fakes/api/index.js';
import { createFakeChat } from '../fakes/chat.js';
import { createFakeStorage } from '../fakes/storage.js';
import { createUserFactory } from '../support/users.js';
import { createFakeDevice } from './fakeDevice';

/** The API fake, with `signUp` and `createClub` from `createUserFactory`. */
export const createFakeServer = () => {
  const fakeApi = createFakeApi();
  return { ...fakeApi, ...createUserFactory({ adapter: fakeApi.adapter }) };
};

const createFakeNetwork = () => {
  const changes = createEmitter();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    checkReachability: () => {},
    setOnline: (value) => {
      isOnline = value;
      changes.emit(value);
    },
  };
};

const storeSession = (storage, userId) =>
  storage.setItem('persist:settings', JSON.stringify({ session: JSON.stringify({ userId }) }));

/** Renders the whole app against `server` from `createFakeServer`, signed in as `user` if given. */
export const launchApp = async (server, user, { operator = {}, ...deviceOptions } = {}) => {
  const storage = createFakeStorage();
  const network = createFakeNetwork();
  const device = createFakeDevice({ token: user?.token, ...deviceOptions });
  const tokenStore = createTokenStore(device.keychain);
  const api = createApiClient({ serverUrl: '', tokenStore, network, adapter: server.adapter });
  const chat = createFakeChat({ fakeApi: server, network, getUserId: () => user?.id });
  const services = { api, chat, device, network, operator, storage, tokenStore };

  const renderApp = async () => {
    render(<App services={services} />);
    await screen.findAllByRole('heading');
  };

  if (user) await storeSession(storage, user.id);
  await renderApp();

  return {
    ...services,
    /** Switches the network monitor and the API fake together. */
    setOnline: (isOnline) =>
      act(async () => {
        server.setMode(isOnline ? 'online' : 'offline');
        network.setOnline(isOnline);
      }),
    /** Resolves to every stored key and value as one string. */
    readStorage: async () => JSON.stringify(await storage.getMany(await storage.getAllKeys())),
    /** Closes and reopens the app, keeping only storage and the keychain. */
    restartApp: async (runWhileClosed) => {
      await act(() => jest.advanceTimersByTimeAsync(100));
      await screen.unmountAsync();
      await runWhileClosed?.();
      await renderApp();
    },
  };
};
