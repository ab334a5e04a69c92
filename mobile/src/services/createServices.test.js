import { createServices } from './createServices';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([undefined, '', 'club.example.com'])(
  'the server URL %j is rejected by name',
  (serverUrl) => {
    expect(() => createServices({ serverUrl, device: {} })).toThrow('SERVER_URL');
  },
);
