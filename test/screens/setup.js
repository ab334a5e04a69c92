import { configure } from '@testing-library/react-native';
import { createTestClock } from '../support/clock.js';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With fake timers, findBy and waitFor advance the clock inside act() and never sleep.
jest.useFakeTimers({ now: createTestClock().now() });
configure({ asyncUtilTimeout: 5000 });

let consoleError;

beforeEach(() => {
  jest.setSystemTime(createTestClock().now());
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  const messages = consoleError.mock.calls.map(([message]) => message);
  consoleError.mockRestore();
  expect(messages).toEqual([]);
});
