import { AppState, NativeModules } from 'react-native';

const SERVER_URL = 'https://club.example.com';
const PROBE_TIMEOUT_MS = 15_000;

let nativeState;

// NetInfo's JavaScript runs unmocked, because the monitor depends on how it schedules probes.
NativeModules.RNCNetInfo = {
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
  getCurrentState: async () => nativeState,
};
const { createNetworkMonitor } = require('./networkMonitor');

const startMonitor = async () => {
  const network = createNetworkMonitor(SERVER_URL);
  await jest.advanceTimersByTimeAsync(0);
  return network;
};

const dropResponses = () => fetch.mockReturnValue(new Promise(() => {}));

beforeEach(() => {
  jest.clearAllTimers();
  nativeState = { isConnected: true };
  global.fetch = jest.fn(async () => ({ status: 204 }));
});

test('reachability is probed on the app’s own server', async () => {
  await startMonitor();
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set([`${SERVER_URL}/health`]));
});

test('a phone without a network is offline', async () => {
  nativeState = { isConnected: false };
  expect((await startMonitor()).isOnline()).toBe(false);
});

test('a network that returned in the background is noticed in the foreground', async () => {
  nativeState = { isConnected: false };
  const network = await startMonitor();
  nativeState = { isConnected: true };
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  handleAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(network.isOnline()).toBe(true);
});

test('a probe in progress does not count as offline', async () => {
  dropResponses();
  expect((await startMonitor()).isOnline()).toBe(true);
});

test('a captive portal’s response counts as offline', async () => {
  fetch.mockResolvedValue({ status: 200 });
  expect((await startMonitor()).isOnline()).toBe(false);
});

test('a reachable server counts as online on a network that Android has not validated', async () => {
  nativeState = { isConnected: true, isInternetReachable: false };
  const network = await startMonitor();
  network.checkReachability();
  await jest.advanceTimersByTimeAsync(0);
  expect(network.isOnline()).toBe(true);
});

test('repeated checks do not postpone the timeout of a probe', async () => {
  const network = await startMonitor();
  dropResponses();
  for (let count = 0; count < 3; count += 1) {
    network.checkReachability();
    await jest.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS / 2);
  }
  expect(network.isOnline()).toBe(false);
});

test('a check after a completed one probes again', async () => {
  const network = await startMonitor();
  network.checkReachability();
  await jest.advanceTimersByTimeAsync(0);
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  network.checkReachability();
  await jest.advanceTimersByTimeAsync(0);
  expect(network.isOnline()).toBe(false);
});
