import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('reachability is checked against the app’s own server', () => {
  createNetworkMonitor('https://club.example.com');
  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://club.example.com/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j sets isOnline to %s', (state, expected) => {
  const network = createNetworkMonitor('https://club.example.com');
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(state);
  expect(network.isOnline()).toBe(expected);
});
